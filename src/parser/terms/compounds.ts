import { createTags, type Tag } from '../lexicon/tags';
import type { Lexicon, LexiconEntry } from '../lexicon/types';
import { removeAccents } from '../text';
import type { Token } from './tokenize';

const MAX_COMPOUND_LENGTH = 48;
const MIN_COMPONENT_LENGTH = 3;
const MAX_UNSPACED_WORD_LENGTH = 7;
const UNSPACED_SCRIPT = /^[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const INHERITED_TAGS: Tag[] = ['food', 'product', 'dish', 'equipment', 'shape', 'water', 'extract'];

function findWordEntry(word: string, lexicon: Lexicon): LexiconEntry | null {
  return lexicon.words.findPhrases(word)?.entry ?? null;
}

/** Returns the number words that `word` consists of: "zweihundert" is "zwei" and "hundert". */
function splitNumberWord(word: string, lexicon: Lexicon): string[] | null {
  if (word === '') return [];
  for (const morpheme of lexicon.numberMorphemes.get(word.charAt(0)) ?? []) {
    const rest = word.startsWith(morpheme) && splitNumberWord(word.slice(morpheme.length), lexicon);
    if (rest) return [morpheme, ...rest];
  }
  return null;
}

/** Separates the unit from the text after it in a script without spaces: "克面粉". */
function splitLeadingUnit(word: string, lexicon: Lexicon): string[] {
  for (let length = Math.min(word.length - 1, MAX_UNSPACED_WORD_LENGTH); length > 0; length -= 1) {
    const prefix = word.slice(0, length);
    if (findWordEntry(prefix, lexicon)) return [prefix, word.slice(length)];
  }
  return [word];
}

/** Separates a conjunction or a cue from the text before it in a script without spaces: "面粉和". */
function splitTrailingLink(word: string, lexicon: Lexicon): string[] {
  for (let length = Math.min(word.length - 1, MAX_UNSPACED_WORD_LENGTH); length > 0; length -= 1) {
    const tags = findWordEntry(word.slice(-length), lexicon)?.tags;
    if (tags?.and || tags?.listCue) return [word.slice(0, -length), word.slice(-length)];
  }
  return [word];
}

function findComponents(tokens: Token[], index: number, lexicon: Lexicon): string[] | null {
  const word = tokens[index]?.normalized ?? '';
  const followsDigits = index > 0 && tokens[index - 1]?.kind === 'digits';
  const precedesDigits = tokens.at(index + 1)?.kind === 'digits';
  const isUnspaced = (followsDigits || precedesDigits) && UNSPACED_SCRIPT.test(word);
  const canBeNumber = lexicon.syntax.hasCompoundNumbers && word.length <= MAX_COMPOUND_LENGTH;
  const numberWords = canBeNumber && splitNumberWord(word, lexicon);
  if (!(isUnspaced || numberWords) || lexicon.words.findPhrases(word)) return null;
  if (numberWords) return numberWords;
  const parts = followsDigits ? splitLeadingUnit(word, lexicon) : [word];
  return precedesDigits ? parts.flatMap((part) => splitTrailingLink(part, lexicon)) : parts;
}

/** Splits each word that joins numbers or units into one token for each component. */
export function splitCompounds(tokens: Token[], lexicon: Lexicon): Token[] {
  const result: Token[] = [];
  tokens.forEach((token, tokenIndex) => {
    const components = token.kind === 'word' && findComponents(tokens, tokenIndex, lexicon);
    if (!components) {
      result.push(token);
      return;
    }
    let { start, separator } = token;
    components.forEach((normalized, index) => {
      const end = index === components.length - 1 ? token.end : start + normalized.length;
      const text = token.text.slice(start - token.start, end - token.start);
      result.push({ kind: 'word', text, normalized, separator, start, end });
      start = end;
      separator = '';
    });
  });
  return result;
}

/** Returns the longest food that `word` starts with: "Lachs" in "Lachsfilet". */
function findLeadingFood(word: string, lexicon: Lexicon): LexiconEntry | null {
  for (let length = word.length; length >= MIN_COMPONENT_LENGTH; length -= 1) {
    const entry = findWordEntry(word.slice(0, length), lexicon);
    if (entry?.tags.food) return entry;
  }
  return null;
}

/** Classifies an unlisted compound noun by its last component: "Tellerlinsen" is a food. */
export function findCompoundNounEntry(token: Token, lexicon: Lexicon): LexiconEntry | null {
  const word = token.normalized;
  if (word.length > MAX_COMPOUND_LENGTH) return null;
  for (let offset = MIN_COMPONENT_LENGTH; offset < word.length - 1; offset += 1) {
    const component = word.slice(offset);
    const head = findWordEntry(component, lexicon);
    // A two-letter ending is too common to be evidence, unless it has an accent ("öl").
    if (!head || (component.length < MIN_COMPONENT_LENGTH && component === head.key)) continue;
    // Without a capital, an inflected ending is more likely that of a verb: "rausfischen".
    if (token.text === word && head.tags.plural) continue;
    const tags = INHERITED_TAGS.filter((tag) => head.tags[tag]);
    if (head.tags.foodPart || head.tags.extract) tags.push('food', 'foodPart');
    if (tags.length === 0) continue;
    const modifier = word.slice(0, offset);
    const food = head.tags.food ? null : findLeadingFood(modifier, lexicon);
    const { groups } = food ?? head;
    const key = food ? `${food.key} ${head.key}` : removeAccents(modifier) + head.key;
    return { key, tags: createTags(...tags), value: null, unit: null, groups };
  }
  return null;
}
