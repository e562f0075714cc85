import type { Lexicon } from '../lexicon/types';
import { isEdible } from '../terms/predicates';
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
  const words: string[] = [];
  const coreWords: string[] = [];
  let groups: readonly string[] = [];
  for (const term of nameTerms) {
    const { tags } = term;
    if (!isEdible(tags) && (tags.preposition || tags.punctuation)) continue;
    const termWords = getBaseForm(term, lexicon).split(' ');
    words.push(...termWords);

    if ((tags.food || tags.water) && !tags.extract) {
      coreWords.push(
        ...(tags.foodPart && lexicon.syntax.hasCompoundNouns ? termWords.slice(0, 1) : termWords)
      );
    }
    const isHead = lexicon.syntax.headPosition === 'last' || groups.length === 0;
    if (isHead && term.groups.length > 0) groups = term.groups;
  }
  const knownKeys = nameTerms.filter(({ tags }) => !tags.unknown).map(({ key }) => key);
  return {
    words,
    coreWords,
    groups,
    hypernymGroups: lexicon.groupsByHypernym.get(knownKeys.join(' ')) ?? [],
  };
}

/** Whether `word` is `other` or, where nouns join into one word, its first or last component. */
function isWordOf(word: string, other: string, lexicon: Lexicon): boolean {
  if (word === other) return true;
  if (!lexicon.syntax.hasCompoundNouns) return false;
  return (
    other.endsWith(word) || (word.length > MIN_STEM_LENGTH && other.startsWith(word.slice(0, -1)))
  );
}

function containsWords(container: string[], words: string[], lexicon: Lexicon): boolean {
  return (
    words.length > 0 &&
    words.every((word) => container.some((other) => isWordOf(word, other, lexicon)))
  );
}

function sharesGroup(first: readonly string[], second: readonly string[]): boolean {
  return first.some((group) => second.includes(group));
}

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
  const isSameKind =
    name.groups.length === 0 ||
    ingredient.groups.length === 0 ||
    sharesGroup(name.groups, ingredient.groups);
  if (isRelated && isSameKind) return MATCH.partial;
  // "batatas" and "batatinhas"
  const isDiminutive = sharesGroup(name.groups, ingredient.groups) && sharesStem(name, ingredient);

  if (sharesGroup(name.hypernymGroups, ingredient.groups)) return MATCH.hypernym;
  if (isRelated || isDiminutive) return MATCH.sharedWord;
  const isUnlistedMember = name.hypernymGroups.length > 0 && ingredient.groups.length === 0;
  return isUnlistedMember || sharesGroup(name.groups, ingredient.groups)
    ? MATCH.sameGroup
    : MATCH.none;
}
