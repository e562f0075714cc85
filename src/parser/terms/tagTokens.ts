import { addVerbTags, createTags, NO_TAGS, type Tags } from '../lexicon/tags';
import type { Lexicon, LexiconEntry, PhraseNode, VerbIndex } from '../lexicon/types';
import { removeAccents } from '../text';
import { findCompoundNounEntry } from './compounds';
import type { Term, TermMatch } from './term';
import type { Token } from './tokenize';

const UNKNOWN = createTags('unknown');
const INTEGER_OR_DECIMAL = createTags('digits', 'cardinal');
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

/** Returns whether `word` is an infinitive, or undefined if it is no verb with an affix. */
function findAffixedVerb(word: string, verbs: VerbIndex): boolean | undefined {
  const { forms, prefixes, suffixes } = verbs;
  const prefix = prefixes.find(
    (item) => word.startsWith(item) && forms.has(word.slice(item.length))
  );
  if (prefix) return forms.get(word.slice(prefix.length));
  const hasSuffix = suffixes.some(
    (item) => word.endsWith(item) && forms.has(removeAccents(word.slice(0, -item.length)))
  );
  return hasSuffix ? false : undefined;
}

function classifyUnlistedToken(token: Token, lexicon: Lexicon): LexiconEntry {
  const { kind, normalized, text } = token;
  if (kind === 'digits') return readDigits(normalized, lexicon.labels.decimalSeparator);
  if (kind === 'symbol') {
    return createEntry(text, SYMBOL_TAGS.find(([symbols]) => symbols.includes(text))?.[1] ?? PAUSE);
  }
  const key = removeAccents(normalized);
  const isInfinitive =
    lexicon.verbs.forms.get(normalized) ?? findAffixedVerb(normalized, lexicon.verbs);
  if (isInfinitive !== undefined) {
    return createEntry(
      key,
      addVerbTags(NO_TAGS, isInfinitive && lexicon.syntax.hasFinalInfinitives)
    );
  }
  const { adverbEnding } = lexicon.syntax;
  if (adverbEnding && text === normalized && text.endsWith(adverbEnding))
    return createEntry(key, ADVERB);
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
  let match: TermMatch | null = null;
  let node: PhraseNode | undefined = lexicon.phrases;
  let text = '';
  for (let index = from, token = tokens[index]; token; index += 1, token = tokens[index]) {
    node = node.children?.get(token.normalized);
    if (!node) break;
    text += index === from ? token.text : token.separator + token.text;
    if (!node.entry) continue;
    match = { term: createTerm(first, node.entry), to: index + 1 };
    match.term.text = text;
    match.term.end = token.end;
  }
  return match;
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
