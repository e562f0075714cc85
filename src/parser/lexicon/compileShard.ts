import { removeAccents } from '../text';
import type { UnitId } from '../units';
import { addTag, addVerbTags, NO_TAGS, type Tag } from './tags';
import type { LexiconEntry, PhraseNode, VerbForm } from './types';
import { getPhraseKey, inflectPhrase, splitPhrase, type Inflector } from './wordLists';

/** What a word list says about each of its phrases. */
export interface Definition {
  tag: Tag;
  inflectWord?: Inflector;
  value?: number;
  unit?: UnitId;
  group?: string;
}

export interface ShardSource {
  phrases: { phrase: string; definition: Definition }[];
  infinitives: string[];
  irregularForms: string[];
}

interface Shard {
  root: PhraseNode;
  /** Each form, with and without its accents. */
  verbForms: Map<string, VerbForm>;
}

const IMPLIED_TAGS: Partial<Record<Tag, Tag>> = {
  of: 'preposition',
  for: 'preposition',
  with: 'preposition',
  into: 'preposition',
  causative: 'verb',
  additionCue: 'verb',
  namingCue: 'titleCue',
  nonFood: 'unknown',
};

function insertNode(root: PhraseNode, words: string[]): PhraseNode {
  let node = root;
  for (const word of words) {
    node.children ??= new Map();
    const child = node.children.get(word) ?? { entry: null, children: null };
    node.children.set(word, child);
    node = child;
  }
  return node;
}

function defineEntry(node: PhraseNode, key: string, definition: Definition): LexiconEntry {
  const { tag, value, unit, group } = definition;
  const entry = (node.entry ??= { key, tags: NO_TAGS, value: null, unit: null, groups: [] });
  // A word listed in both numbers ("oat", "oats") has one key.
  if (entry.tags[tag] && key.length < entry.key.length) entry.key = key;
  entry.tags = addTag(addTag(entry.tags, tag), IMPLIED_TAGS[tag] ?? tag);
  entry.value = value ?? entry.value;
  entry.unit = unit ?? entry.unit;
  if (group && !entry.groups.includes(group)) entry.groups = [...entry.groups, group];
  return entry;
}

function addPhrase(root: PhraseNode, phrase: string, definition: Definition): void {
  const words = splitPhrase(phrase);
  const key = getPhraseKey(words);
  for (const form of definition.inflectWord ? inflectPhrase(words, definition.inflectWord) : []) {
    const entry = defineEntry(insertNode(root, form), key, definition);
    entry.tags = addTag(entry.tags, 'plural');
  }
  defineEntry(insertNode(root, words), key, definition);
}

function indexVerbForms(source: ShardSource, conjugateVerb: Inflector): Map<string, VerbForm> {
  const verbForms = new Map<string, VerbForm>();
  for (const verb of [...source.infinitives.flatMap(conjugateVerb), ...source.irregularForms]) {
    verbForms.set(verb, 'conjugated').set(removeAccents(verb), 'conjugated');
  }
  for (const verb of source.infinitives) {
    verbForms.set(verb, 'infinitive').set(removeAccents(verb), 'infinitive');
  }
  return verbForms;
}

/** Lets each word be typed without its accents, unless that spelling is another word. */
function addUnaccentedSpellings({ children }: PhraseNode, verbForms: Shard['verbForms']): void {
  if (!children) return;
  for (const [word, child] of [...children]) {
    const unaccented = removeAccents(word);
    if (!children.has(unaccented) && !verbForms.has(unaccented)) children.set(unaccented, child);
    addUnaccentedSpellings(child, verbForms);
  }
}

/** Inflects the words of `source`, and builds their look-up tables. */
export function compileShard(
  source: ShardSource,
  conjugateVerb: Inflector,
  hasFinalInfinitives: boolean
): Shard {
  const root: PhraseNode = { entry: null, children: null };
  for (const { phrase, definition } of source.phrases) addPhrase(root, phrase, definition);
  const verbForms = indexVerbForms(source, conjugateVerb);
  verbForms.forEach((form, verb) => {
    const entry = root.children?.get(verb)?.entry;
    if (entry) entry.tags = addVerbTags(entry.tags, hasFinalInfinitives && form === 'infinitive');
  });
  addUnaccentedSpellings(root, verbForms);
  return { root, verbForms };
}
