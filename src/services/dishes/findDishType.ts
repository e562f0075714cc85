import { parseLanguageTag } from '../../utils/languageTags';
import { foldText } from '../../utils/text';
import { GERMAN_VOCABULARY } from './keywords/de';
import { ENGLISH_VOCABULARY } from './keywords/en';
import { SPANISH_VOCABULARY } from './keywords/es';
import { FRENCH_VOCABULARY } from './keywords/fr';
import { INTERNATIONAL_KEYWORDS } from './keywords/international';
import { ITALIAN_VOCABULARY } from './keywords/it';
import { PORTUGUESE_VOCABULARY } from './keywords/pt';
import type { DishType, DishVocabulary, KeywordCategory } from './types';

interface Matcher {
  categoryByKeyword: Map<string, KeywordCategory>;
  keywordPattern: RegExp;
  sideDishPattern: RegExp;
}

const VOCABULARIES: Partial<Record<string, DishVocabulary>> = {
  de: GERMAN_VOCABULARY,
  en: ENGLISH_VOCABULARY,
  es: SPANISH_VOCABULARY,
  fr: FRENCH_VOCABULARY,
  it: ITALIAN_VOCABULARY,
  pt: PORTUGUESE_VOCABULARY,
};

/** These count only as the head noun: "strawberry jam", but not "jam doughnuts". */
const HEAD_ONLY_CATEGORIES: KeywordCategory[] = [
  'bread',
  'burger',
  'dessert',
  'drink',
  'eggs',
  'jar',
  'rice',
  'vegetables',
];

/** In order of precedence. Every other category is a form of dish, which outranks them. */
const INGREDIENT_CATEGORIES: KeywordCategory[] = [
  'meatless',
  'fish',
  'poultry',
  'meat',
  'eggs',
  'vegetables',
];

const matcherCache = new Map<DishVocabulary, Matcher>();

/** Returns the type of dish that `title` names in `language` (a BCP 47 tag), or null if unknown. */
export function findDishType(title: string, language: string): DishType | null {
  const vocabulary = VOCABULARIES[parseLanguageTag(language).languageCode];
  if (!vocabulary) return null;
  const categories = listCategories(title, vocabulary);
  const category =
    categories.find((candidate) => !INGREDIENT_CATEGORIES.includes(candidate)) ??
    INGREDIENT_CATEGORIES.find((candidate) => categories.includes(candidate));
  return !category || category === 'meatless' || category === 'other' ? null : category;
}

/** Lists the categories of the keywords in `title`, starting from the head noun. */
function listCategories(title: string, vocabulary: DishVocabulary): KeywordCategory[] {
  const matcher = matcherCache.get(vocabulary) ?? compileMatcher(vocabulary);
  matcherCache.set(vocabulary, matcher);
  const isHeadFirst = vocabulary.headPosition === 'first';
  const text = normalizeText(title);
  const sideDishIndex = text.match(matcher.sideDishPattern)?.index ?? text.length;
  const categories = [...text.matchAll(matcher.keywordPattern)].flatMap((match) => {
    const [matchedText, keyword = ''] = match;
    const category = matcher.categoryByKeyword.get(replaceHyphens(keyword));
    if (!category || match.index > sideDishIndex) return [];
    const isHead = isHeadFirst
      ? match.index === 0
      : match.index + matchedText.length >= sideDishIndex;
    return isHead || !HEAD_ONLY_CATEGORIES.includes(category) ? [category] : [];
  });
  return isHeadFirst ? categories : categories.reverse();
}

function compileMatcher({
  hasCompounds,
  keywords,
  pluralSuffixes,
  prepositions,
}: DishVocabulary): Matcher {
  const categoryByKeyword = new Map<string, KeywordCategory>();
  for (const [category, list] of [
    ...Object.entries(INTERNATIONAL_KEYWORDS),
    ...Object.entries(keywords),
  ]) {
    for (const keyword of splitList(list)) {
      categoryByKeyword.set(replaceHyphens(keyword), category as KeywordCategory);
    }
  }
  // Longest first, so that "fish cake" matches before "fish".
  const alternatives = [...categoryByKeyword.keys()]
    .sort((first, second) => second.length - first.length)
    .join('|')
    .replaceAll(' ', '[ -]');
  const startBoundary = hasCompounds ? '' : '\\b';
  return {
    categoryByKeyword,
    keywordPattern: new RegExp(
      `${startBoundary}(${alternatives})(?:${pluralSuffixes.join('|')})?\\b`,
      'g'
    ),
    sideDishPattern: new RegExp(` (?:${splitList(prepositions).join('|')}) `),
  };
}

function splitList(list: string): string[] {
  return list.split(',').map(normalizeText);
}

/** Keeps the words outside parentheses. Hyphens stay, so that "bone-in" is not a preposition. */
function normalizeText(text: string): string {
  return foldText(text)
    .replace(/\(.*?\)/g, ' ')
    .replace(/[^\p{L}-]+/gu, ' ')
    .trim();
}

function replaceHyphens(text: string): string {
  return text.replaceAll('-', ' ');
}
