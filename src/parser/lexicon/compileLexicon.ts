import { removeAccents } from '../text';
import { addTag, addVerbTags, NO_TAGS, type Tag } from './tags';
import type {
  Lexicon,
  LexiconEntry,
  LexiconSource,
  PhraseNode,
  VerbIndex,
  Verbs,
  WordList,
} from './types';
import {
  createInflector,
  expandWordList,
  inflectPhrase,
  splitPhrase,
  type Inflector,
} from './wordLists';

const SECONDS_PER_TIME_UNIT = { second: 1, minute: 60, hour: 3600, day: 86_400 };
const IMPLIED_TAGS: Partial<Record<Tag, Tag>> = {
  of: 'preposition',
  for: 'preposition',
  with: 'preposition',
  into: 'preposition',
  causative: 'verb',
};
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

class PhraseIndex {
  readonly root: PhraseNode = { entry: null, children: null };
  readonly words = new Set<string>();

  /** Adds every form of every phrase of `list`, and returns their entries. */
  addList(list: WordList, tag: Tag, inflectWord?: Inflector): LexiconEntry[] {
    return expandWordList(list).flatMap((phrase) => {
      const words = splitPhrase(phrase);
      const key = removeAccents(words.join(' '));
      const forms = inflectWord ? inflectPhrase(words, inflectWord) : [];
      const inflected = forms.map((form) => this.addPhrase(form, key, tag));
      for (const entry of inflected) entry.tags = addTag(entry.tags, 'plural');
      return [this.addPhrase(words, key, tag), ...inflected];
    });
  }

  private addPhrase(words: string[], key: string, tag: Tag): LexiconEntry {
    let node = this.root;
    for (const word of words) {
      this.words.add(word);
      node.children ??= new Map();
      const child = node.children.get(word) ?? { entry: null, children: null };
      node.children.set(word, child);
      node = child;
    }
    node.entry ??= { key, tags: NO_TAGS, value: null, unit: null, groups: [] };
    // A word listed in both numbers ("oat", "oats") has one key.
    if (node.entry.tags[tag] && key.length < node.entry.key.length) node.entry.key = key;
    node.entry.tags = addTag(node.entry.tags, tag);
    return node.entry;
  }
}

/** Adds the number words and units of `source`, and returns those that compound numbers use. */
function addMeasures(index: PhraseIndex, source: LexiconSource, inflectNoun: Inflector): string[] {
  const { cardinals, fractions, multipliers, gramMultiples, timeUnits, units } = source.measures;
  const morphemes = expandWordList([source.grammar.and, timeUnits.hour, units.l, units.lb].join());
  const numberLists = {
    cardinal: cardinals,
    fraction: fractions,
    multiplier: multipliers,
    unit: gramMultiples,
  };
  for (const [tag, list] of listEntries(numberLists)) {
    for (const item of expandWordList(list)) {
      const phrase = item.slice(0, item.lastIndexOf(' '));
      const value = Number(item.slice(phrase.length));
      morphemes.push(phrase);
      for (const entry of index.addList(phrase, tag)) {
        entry.value = tag === 'fraction' ? 1 / value : value;
        if (tag === 'unit') entry.unit = 'g';
      }
    }
  }
  for (const [name, list] of listEntries(timeUnits)) {
    for (const entry of index.addList(list, 'timeUnit')) entry.value = SECONDS_PER_TIME_UNIT[name];
  }
  for (const [unit, list] of listEntries(units)) {
    for (const entry of index.addList(list, 'unit', inflectNoun)) entry.unit = unit;
  }
  return morphemes;
}

function indexVerbs(verbs: Verbs): VerbIndex {
  const infinitives = new Set(expandWordList(verbs.infinitives));
  const regularForms = [...infinitives].flatMap(createInflector(verbs.conjugation));
  const forms = new Map<string, boolean>();
  for (const form of [...regularForms, ...expandWordList(verbs.irregularForms), ...infinitives]) {
    forms.set(form, infinitives.has(form)).set(removeAccents(form), infinitives.has(form));
  }
  return {
    forms,
    prefixes: expandWordList(verbs.prefixes),
    suffixes: expandWordList(verbs.suffixes),
  };
}

/** Lets each word be typed without its accents, unless that spelling is another word. */
function addUnaccentedSpellings(node: PhraseNode, isWord: (spelling: string) => boolean): void {
  for (const [word, child] of [...(node.children ?? [])]) {
    const unaccented = removeAccents(word);
    if (!isWord(unaccented)) node.children?.set(unaccented, child);
    addUnaccentedSpellings(child, isWord);
  }
}

/** Builds the look-up tables for `source`. */
export function compileLexicon(source: LexiconSource): Lexicon {
  const inflectNoun = createInflector(source.nounInflection);
  const inflectAdjective = createInflector(source.adjectiveInflection);
  const index = new PhraseIndex();

  const groupsByHypernym = new Map<string, string[]>();
  for (const [name, { members, hypernyms }] of Object.entries(source.foodGroups)) {
    for (const entry of index.addList(members, 'food', inflectNoun)) {
      if (!entry.groups.includes(name)) entry.groups = [...entry.groups, name];
    }
    for (const { key } of index.addList(hypernyms, 'hypernym', inflectNoun)) {
      appendValue(groupsByHypernym, key, name);
    }
  }
  for (const [tag, list] of listEntries(source.nouns)) index.addList(list, tag, inflectNoun);
  for (const [tag, list] of listEntries(source.adjectives)) {
    index.addList(list, tag, inflectAdjective);
  }
  for (const [tag, list] of listEntries(source.grammar)) {
    index.addList(list, tag);
    const impliedTag = IMPLIED_TAGS[tag];
    if (impliedTag) index.addList(list, impliedTag);
  }
  index.addList(source.verbs.phrases, 'verb');
  const numberMorphemes = new Map<string, string[]>();
  for (const morpheme of sortLongestFirst(addMeasures(index, source, inflectNoun))) {
    appendValue(numberMorphemes, morpheme.charAt(0), morpheme);
  }
  const verbs = indexVerbs(source.verbs);
  for (const [word, { entry }] of index.root.children ?? []) {
    const isInfinitive = verbs.forms.get(word);
    if (!entry || isInfinitive === undefined) continue;
    entry.tags = addVerbTags(entry.tags, isInfinitive && source.syntax.hasFinalInfinitives);
  }
  addUnaccentedSpellings(index.root, (word) => index.words.has(word) || verbs.forms.has(word));
  const nounEndings = Object.entries(source.nounInflection)
    .flat(2)
    .filter((ending) => ending !== '' && ending.length <= MAX_NOUN_ENDING_LENGTH);
  return {
    syntax: source.syntax,
    labels: source.labels,
    phrases: index.root,

    verbs,
    unitSymbols: new Map(Object.entries(source.measures.unitSymbols ?? {})),
    numberMorphemes,
    nounEndings: sortLongestFirst(nounEndings.map(removeAccents)),

    groupsByHypernym,
  };
}
