import { addVerbTags, createTags, NO_TAGS, type Tags } from '../lexicon/tags';
import type { Lexicon, LexiconEntry, Syntax, VerbForm } from '../lexicon/types';
import { removeAccents } from '../text';
import { findCompoundNounEntry } from './compounds';
import type { Term, TermMatch } from './term';
import type { Token } from './tokenize';

const UNKNOWN = createTags('unknown');
const INTEGER_OR_DECIMAL = createTags('digits', 'cardinal');
const COMMON = createTags('common');
const ADVERB = createTags('common', 'manner');
const FRACTION = createTags('digits', 'fraction');
const CLOCK_TIME = createTags('clockTime');
const PAUSE = createTags('punctuation');
const SYMBOL_TAGS: [string, Tags][] = [
  ['.!?;\n…。！？؟।', createTags('punctuation', 'sentenceEnd')],
  ['-–—~〜', createTags('punctuation', 'rangeLink')],
  ['°º%℃℉″', createTags('settingNoun')],
  ['&+', createTags('and')],
];
const MAX_CLITIC_LENGTH = 2;
const SINGLE_LETTER = /^[a-z]$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function createEntry(key: string, tags: Tags, value: number | null = null): LexiconEntry {
  return { key, tags, value, unit: null, groups: [] };
}

function readDigits(digits: string, decimalSeparator: string): LexiconEntry {
  if (digits.includes(':')) return createEntry(digits, CLOCK_TIME);
  if (digits.includes('/')) {
    const [numerator = 0, denominator = 0] = digits.split('/').map(Number);
    if (denominator === 0) return createEntry(digits, UNKNOWN);
    // "10/15 minutes" is a range; a cook's fraction has a one-digit numerator.
    return numerator < 10
      ? createEntry(digits, FRACTION, numerator / denominator)
      : createEntry(digits, INTEGER_OR_DECIMAL, numerator);
  }
  const isGrouped = !digits.includes(decimalSeparator) && GROUPED_THOUSANDS.test(digits);
  const value = Number(digits.replace(/[.,]/, isGrouped ? '' : '.'));
  return createEntry(digits, INTEGER_OR_DECIMAL, value);
}

/** Returns the form of `word` if it is a verb, alone or with a prefix or a suffix. */
function findVerbForm(word: string, lexicon: Lexicon): VerbForm | undefined {
  const { words, verbPrefixes, verbSuffixes } = lexicon;
  let form = words.findVerbForm(word);
  for (const prefix of verbPrefixes) {
    if (!form && word.startsWith(prefix)) form = words.findVerbForm(word.slice(prefix.length));
  }
  if (form) return form;
  const hasSuffix = verbSuffixes.some(
    (suffix) =>
      word.endsWith(suffix) && words.findVerbForm(removeAccents(word.slice(0, -suffix.length)))
  );
  return hasSuffix ? 'conjugated' : undefined;
}

function classifyEnding(word: string, { adverbEnding, narrativeEndings }: Syntax): Tags | null {
  if (adverbEnding && word.endsWith(adverbEnding)) return ADVERB;
  return narrativeEndings.some((ending) => word.endsWith(ending)) ? COMMON : null;
}

function classifyUnlistedToken(token: Token, lexicon: Lexicon): LexiconEntry {
  const { kind, normalized, text } = token;
  if (kind === 'digits') return readDigits(normalized, lexicon.labels.decimalSeparator);
  if (kind === 'symbol') {
    return createEntry(text, SYMBOL_TAGS.find(([symbols]) => symbols.includes(text))?.[1] ?? PAUSE);
  }
  const key = removeAccents(normalized);
  const verbForm = findVerbForm(normalized, lexicon);
  if (verbForm) {
    const isFinal = verbForm === 'infinitive' && lexicon.syntax.hasFinalInfinitives;
    return createEntry(key, addVerbTags(NO_TAGS, isFinal));
  }
  const endingTags = text === normalized && classifyEnding(text, lexicon.syntax);
  if (endingTags) return createEntry(key, endingTags);
  const compound = lexicon.syntax.hasCompoundNouns && findCompoundNounEntry(token, lexicon);
  return compound || createEntry(key, UNKNOWN);
}

function createTerm(token: Token, { key, tags, value, unit, groups }: LexiconEntry): Term {
  const { start, end, text, separator } = token;
  return { start, end, text, separator, key, tags, value, unit, groups, note: null };
}

/** Matches the longest phrase of `lexicon` that starts at the token `first`, at `from`. */
function matchPhrase(
  tokens: Token[],
  first: Token,
  from: number,
  lexicon: Lexicon
): TermMatch | null {
  let entry: LexiconEntry | null = null;
  let to = from;
  let node = lexicon.words.findPhrases(first.normalized);
  for (let index = from + 1; node; index += 1) {
    if (node.entry) {
      entry = node.entry;
      to = index;
    }
    node = node.children?.get(tokens[index]?.normalized ?? '');
  }
  if (!entry) return null;
  const term = createTerm(first, entry);
  if (to === from + 1) return { term, to };
  for (const token of tokens.slice(from + 1, to)) {
    term.text += token.separator + token.text;
    term.end = token.end;
  }
  return { term, to };
}

/** Whether `token` is the rest of the unlisted word before it: "shepherd's", "T65". */
function completesWord(previous: Term, token: Token): boolean {
  if (!previous.tags.unknown || token.separator !== '') return false;
  if (token.kind === 'digits') return SINGLE_LETTER.test(previous.key);
  return previous.key.endsWith("'") && token.text.length <= MAX_CLITIC_LENGTH;
}

/** Groups `tokens` into the longest phrases that `lexicon` lists, and tags each. */
export function tagTokens(tokens: Token[], lexicon: Lexicon): Term[] {
  const terms: Term[] = [];
  let previous: Term | undefined;
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    if (previous && completesWord(previous, token)) {
      previous.text += token.text;
      previous.key += token.normalized;
      previous.end = token.end;
      return;
    }
    const match = matchPhrase(tokens, token, index, lexicon);
    previous = match?.term ?? createTerm(token, classifyUnlistedToken(token, lexicon));
    terms.push(previous);
    nextIndex = match?.to ?? index + 1;
  });
  return terms;
}
