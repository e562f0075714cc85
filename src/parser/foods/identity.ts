import type { Lexicon } from '../lexicon/types';
import type { Term } from '../terms/term';

/** What decides whether two names mean the same food. */
export interface FoodIdentity {
  /** The base forms of the words of the name. */
  words: string[];
  /** `words` without parts and unlisted modifiers: "lemon" for "lemon juice". */
  coreWords: string[];
  /** The food groups of the main noun. */
  groups: readonly string[];
  /** The food groups that the name can stand for. */
  hypernymGroups: string[];
}

const MIN_STEM_LENGTH = 3;
const DIMINUTIVE_STEM_LENGTH = 4;

/** Returns the key of `term`. A word that the lexicon lacks loses its singular or plural ending. */
export function getBaseForm({ key, tags }: Term, lexicon: Lexicon): string {
  if (!tags.unknown) return key;
  const ending = lexicon.nounEndings.find(
    (item) => key.endsWith(item) && key.length - item.length >= MIN_STEM_LENGTH
  );
  // Without the "e", "quince" and "quinces" (which ends in "es") have one stem.
  return (ending ? key.slice(0, -ending.length) : key).replace(/e$/, '');
}

export function identifyFood(nameTerms: Term[], lexicon: Lexicon): FoodIdentity {
  const { headPosition, hasCompoundNouns } = lexicon.syntax;
  const identity: FoodIdentity = { words: [], coreWords: [], groups: [], hypernymGroups: [] };
  let knownTermCount = 0;
  for (const term of nameTerms) {
    const { tags, key, groups } = term;
    if (tags.preposition || tags.punctuation) continue;
    const isCore = (tags.food || tags.water) && !tags.extract;
    const baseForm = getBaseForm(term, lexicon);
    const words = baseForm.includes(' ') ? baseForm.split(' ') : [baseForm];
    words.forEach((word, index) => {
      identity.words.push(word);
      const isCompoundPart = index > 0 && tags.foodPart && hasCompoundNouns;
      if (isCore && !isCompoundPart) identity.coreWords.push(word);
    });
    const isHead = headPosition === 'last' || identity.groups.length === 0;
    if (isHead && groups.length > 0) identity.groups = groups;
    if (tags.unknown) continue;
    knownTermCount += 1;
    identity.hypernymGroups = (knownTermCount === 1 && lexicon.groupsByHypernym.get(key)) || [];
  }
  return identity;
}

/** Whether `word` is the last component of `compound`, or its first without the final letter. */
function isComponent(word: string, compound: string): boolean {
  if (compound.length <= word.length) return compound === word;
  const canBeFirst = word.length > MIN_STEM_LENGTH && word[0] === compound[0];
  return compound.endsWith(word) || (canBeFirst && compound.startsWith(word.slice(0, -1)));
}

function containsWords(container: string[], words: string[], { syntax }: Lexicon): boolean {
  for (const word of words) {
    const isContained = syntax.hasCompoundNouns
      ? container.some((compound) => isComponent(word, compound))
      : container.includes(word);
    if (!isContained) return false;
  }
  return words.length > 0;
}

function sharesGroup(first: readonly string[], second: readonly string[]): boolean {
  for (const group of first) {
    if (second.includes(group)) return true;
  }
  return false;
}

/** Whether one name can be a diminutive of the other: "batatas" and "batatinhas". */
function sharesStem({ words: [word = ''] }: FoodIdentity, { words }: FoodIdentity): boolean {
  return words.some((other) => other.startsWith(word.slice(0, DIMINUTIVE_STEM_LENGTH)));
}

/** How well a later name matches an ingredient. A higher value is a better match. */
export const MATCH = {
  none: 0,
  /** Possibly a synonym: "crackers" and "saltines", or "cheese" and an unlisted food. */
  sameGroup: 1,
  /** A different kind of food with the same word: "chicken" and "chicken stock". */
  sharedWord: 2,
  /** "cheese" and "cheddar" */
  hypernym: 3,
  /** "oil" and "olive oil", or "lemon juice" and "lemon" */
  partial: 4,
  exact: 5,
} as const;

export function rankMatch(name: FoodIdentity, ingredient: FoodIdentity, lexicon: Lexicon): number {
  const isShortened = containsWords(ingredient.words, name.words, lexicon);
  if (isShortened && containsWords(name.words, ingredient.words, lexicon)) return MATCH.exact;
  const isRelated = isShortened || containsWords(ingredient.words, name.coreWords, lexicon);
  const isSameGroup = sharesGroup(name.groups, ingredient.groups);
  const isUngrouped = ingredient.groups.length === 0;
  if (isRelated && (isSameGroup || isUngrouped || name.groups.length === 0)) return MATCH.partial;
  if (sharesGroup(name.hypernymGroups, ingredient.groups)) return MATCH.hypernym;
  if (isRelated || (isSameGroup && sharesStem(name, ingredient))) return MATCH.sharedWord;
  return isSameGroup || (isUngrouped && name.hypernymGroups.length > 0)
    ? MATCH.sameGroup
    : MATCH.none;
}

/** Returns the first of `items` that `name` matches best, if it matches any. */
export function findBestMatch<Item extends { identity: FoodIdentity }>(
  name: FoodIdentity,
  items: Item[],
  lexicon: Lexicon
): { item: Item | null; rank: number } {
  let item: Item | null = null;
  let rank: number = MATCH.none;
  for (const other of items) {
    const otherRank = rankMatch(name, other.identity, lexicon);
    if (otherRank <= rank) continue;
    item = other;
    rank = otherRank;
    if (rank === MATCH.exact) break;
  }
  return { item, rank };
}
