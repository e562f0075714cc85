import type { LexiconSource } from '../lexicon/types';
import { LEXICON_SOURCES } from './index';

const WORD = /\p{L}{2,}/gu;
const SAMPLE_LENGTH = 2000;
const MIN_KNOWN_WORD_COUNT = 2;
const MIN_KNOWN_WORD_SHARE = 0.4;

const vocabularies = new Map<LexiconSource, Set<string>>();

/** Returns the uninflected words of `source`, which is much cheaper than compiling it. */
function getVocabulary(source: LexiconSource): Set<string> {
  let vocabulary = vocabularies.get(source);
  if (!vocabulary) {
    const { grammar, nouns, adjectives, measures, foodGroups, verbs } = source;
    const tables = [grammar, nouns, adjectives, measures.units, measures.timeUnits];
    const lists = [...tables, ...Object.values(foodGroups)].flatMap((table) =>
      Object.values(table)
    );
    vocabulary = new Set([...lists, measures.cardinals, verbs.infinitives].join().match(WORD));
    vocabularies.set(source, vocabulary);
  }
  return vocabulary;
}

/** Returns the subtag ("en", "de") of the fully parsed language of `text`, or null if unsure. */
export function detectLanguage(text: string): string | null {
  const words = text.slice(0, SAMPLE_LENGTH).toLowerCase().normalize('NFC').match(WORD) ?? [];
  const [best, runnerUp] = Array.from(LEXICON_SOURCES, ([subtag, source]) => {
    const vocabulary = getVocabulary(source);
    return { subtag, knownCount: words.filter((word) => vocabulary.has(word)).length };
  }).sort((first, second) => second.knownCount - first.knownCount);
  const minKnownCount = Math.max(MIN_KNOWN_WORD_COUNT, words.length * MIN_KNOWN_WORD_SHARE);
  if (!best || best.knownCount < minKnownCount || best.knownCount === runnerUp?.knownCount) {
    return null;
  }
  return best.subtag;
}
