export type DishType =
  | 'biscuits'
  | 'bread'
  | 'burger'
  | 'cake'
  | 'casserole'
  | 'dessert'
  | 'drink'
  | 'eggs'
  | 'fish'
  | 'jar'
  | 'meat'
  | 'noodles'
  | 'pancakes'
  | 'pasta'
  | 'pie'
  | 'pizza'
  | 'poultry'
  | 'rice'
  | 'salad'
  | 'sandwich'
  | 'soup'
  | 'stew'
  | 'taco'
  | 'vegetables';

/**
 * `other` is a form of dish without a `DishType`, such as "crab cakes" or "chicken dumplings".
 * `meatless` overrides an ingredient, as in "tofu steak".
 */
export type KeywordCategory = DishType | 'meatless' | 'other';

/** Comma-separated words and phrases. Regular plurals need no entry. */
export type KeywordTable = Partial<Record<KeywordCategory, string>>;

export interface DishVocabulary {
  /** The position of the head noun: last in "chicken soup", first in "sopa de pollo". */
  headPosition: 'first' | 'last';
  /** Whether a keyword also matches the end of a word, as in "Linsensuppe". */
  hasCompounds: boolean;
  pluralSuffixes: string[];
  /** Comma-separated words that introduce a side dish or sauce. */
  prepositions: string;
  keywords: KeywordTable;
}
