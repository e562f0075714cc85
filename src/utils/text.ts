const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[^ -~]/g;

/** Characters that Unicode does not decompose, with what people type in their place. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '⁄': '/',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Removes case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Counts as the server does: an emoji outside the Basic Multilingual Plane is one character. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function removeSentenceEnd(text: string): string {
  return text.trimEnd().replace(/[.!。]$/, '');
}
