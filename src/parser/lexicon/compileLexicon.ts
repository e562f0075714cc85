import { removeAccents } from '../text';
import type { Lexicon, LexiconSource, WordList } from './types';
import { WordIndex } from './wordIndex';
import { createInflector, expandWordList, getPhraseKey, splitPhrase } from './wordLists';

const SECONDS_PER_TIME_UNIT = { second: 1, minute: 60, hour: 3600, day: 86_400 };
const MAX_NOUN_ENDING_LENGTH = 3;

function listEntries<Key extends string>(lists: Partial<Record<Key, WordList>>): [Key, WordList][] {
  return Object.entries(lists) as [Key, WordList][];
}

function appendValue(map: Map<string, string[]>, key: string, value: string): void {
  const values = map.get(key) ?? [];
  if (!values.includes(value)) map.set(key, [...values, value]);
}

function sortLongestFirst(words: string[]): string[] {
  return [...new Set(words)].sort((first, second) => second.length - first.length);
}

/** Reads a list whose entries end with their value: "twelve 12". */
function readNumberWords(list: WordList): { phrase: string; value: number }[] {
  return expandWordList(list).map((item) => {
    const phrase = item.slice(0, item.lastIndexOf(' '));
    return { phrase, value: Number(item.slice(phrase.length)) };
  });
}

function addVocabulary(words: WordIndex, source: LexiconSource): void {
  const inflectWord = createInflector(source.nounInflection);
  for (const [group, { members, hypernyms }] of Object.entries(source.foodGroups)) {
    words.addList(members, { tag: 'food', inflectWord, group });
    words.addList(hypernyms, { tag: 'hypernym', inflectWord });
  }
  for (const [tag, list] of listEntries(source.nouns)) words.addList(list, { tag, inflectWord });
  for (const [tag, list] of listEntries(source.adjectives)) {
    words.addList(list, { tag, inflectWord: createInflector(source.adjectiveInflection) });
  }
  for (const [tag, list] of listEntries(source.grammar)) words.addList(list, { tag });
  words.addList(source.verbs.phrases, { tag: 'verb' });
}

function addMeasures(words: WordIndex, { measures, nounInflection }: LexiconSource): void {
  for (const { phrase, value } of readNumberWords(measures.cardinals)) {
    words.addList(phrase, { tag: 'cardinal', value });
  }
  for (const { phrase, value } of readNumberWords(measures.fractions)) {
    words.addList(phrase, { tag: 'fraction', value: 1 / value });
  }
  for (const { phrase, value } of readNumberWords(measures.multipliers)) {
    words.addList(phrase, { tag: 'multiplier', value });
  }
  for (const { phrase, value } of readNumberWords(measures.gramMultiples)) {
    words.addList(phrase, { tag: 'unit', value, unit: 'g' });
  }
  for (const [name, list] of listEntries(measures.timeUnits)) {
    words.addList(list, { tag: 'timeUnit', value: SECONDS_PER_TIME_UNIT[name] });
  }
  const inflectWord = createInflector(nounInflection);
  for (const [unit, list] of listEntries(measures.units)) {
    words.addList(list, { tag: 'unit', inflectWord, unit });
  }
}

function indexNumberMorphemes({ grammar, measures }: LexiconSource): Map<string, string[]> {
  const { cardinals, fractions, multipliers, gramMultiples, timeUnits, units } = measures;
  const numberWords = readNumberWords([cardinals, fractions, multipliers, gramMultiples].join());
  const morphemes = [
    ...expandWordList([grammar.and, timeUnits.hour, units.l, units.lb].join()),
    ...numberWords.map(({ phrase }) => phrase),
  ];
  const morphemesByInitial = new Map<string, string[]>();
  for (const morpheme of sortLongestFirst(morphemes)) {
    appendValue(morphemesByInitial, morpheme.charAt(0), morpheme);
  }
  return morphemesByInitial;
}

function indexHypernyms({ foodGroups }: LexiconSource): Map<string, string[]> {
  const groupsByHypernym = new Map<string, string[]>();
  for (const [group, { hypernyms }] of Object.entries(foodGroups)) {
    for (const hypernym of expandWordList(hypernyms)) {
      appendValue(groupsByHypernym, getPhraseKey(splitPhrase(hypernym)), group);
    }
  }
  return groupsByHypernym;
}

/** Builds the look-up tables for `source`. */
export function compileLexicon(source: LexiconSource): Lexicon {
  const words = new WordIndex(source);
  addVocabulary(words, source);
  addMeasures(words, source);
  const nounEndings = Object.entries(source.nounInflection)
    .flat(2)
    .filter((ending) => ending !== '' && ending.length <= MAX_NOUN_ENDING_LENGTH);
  return {
    syntax: source.syntax,
    labels: source.labels,
    words,
    verbPrefixes: expandWordList(source.verbs.prefixes),
    verbSuffixes: expandWordList(source.verbs.suffixes),
    unitSymbols: new Map(Object.entries(source.measures.unitSymbols ?? {})),
    numberMorphemes: indexNumberMorphemes(source),
    nounEndings: sortLongestFirst(nounEndings.map(removeAccents)),
    groupsByHypernym: indexHypernyms(source),
  };
}
