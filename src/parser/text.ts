import { foldText } from '../utils/text';

const NON_ASCII = /[^ -~]/;

/** Removes the accents and ligatures of a lower-case `word`. */
export function removeAccents(word: string): string {
  return NON_ASCII.test(word) ? foldText(word) : word;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `notes` with commas, or returns null if there are none. */
export function joinNotes(...notes: (string | null | undefined)[]): string | null {
  let joined: string | null = null;
  for (const note of notes) {
    if (note) joined = joined ? `${joined}, ${note}` : note;
  }
  return joined;
}

/** Splits `text` into chunks of at most `maxLength` code points, at sentence or word boundaries. */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const characters = Array.from(text);
  const chunks: string[] = [];
  for (let start = 0; start < characters.length;) {
    const candidate = characters.slice(start, start + maxLength);
    const isLast = start + maxLength >= characters.length;
    const length = isLast ? candidate.length : findChunkLength(candidate);
    chunks.push(candidate.slice(0, length).join('').trim());
    start += length;
  }
  return chunks.filter((chunk) => chunk !== '');
}

function findChunkLength(characters: string[]): number {
  const minLength = characters.length / 2;
  for (let index = characters.length - 2; index >= minLength; index -= 1) {
    const character = characters[index] ?? '';
    const isSentenceEnd = '.!?'.includes(character) && characters[index + 1] === ' ';
    if (isSentenceEnd || character === '。') return index + 1;
  }
  const spaceIndex = characters.lastIndexOf(' ');
  return spaceIndex >= minLength ? spaceIndex : characters.length;
}
