import { getLexicon, isFullyParsedLanguage } from '../languages';
import { readTerms, readWords } from '../terms/readTerms';
import { getBaseForm, identifyFood, MATCH, rankMatch } from './identity';
import { findMentions } from './mentions';

/** Returns a key that is equal for names that differ only in number, case or accents. */
export function getFoodKey(name: string, language: string): string {
  const lexicon = getLexicon(language);
  const words = readWords(name, lexicon).filter(({ tags }) => !tags.punctuation);
  return words.map((word) => getBaseForm(word, lexicon)).join(' ') || name.trim();
}

/** Returns the `ingredients` that `stepText` names, in their original order. */
export function findStepIngredients<Ingredient extends { name: string }>(
  stepText: string,
  ingredients: readonly Ingredient[],
  language: string
): Ingredient[] {
  if (!isFullyParsedLanguage(language)) {
    return ingredients.filter(({ name }) => stepText.toLowerCase().includes(name.toLowerCase()));
  }
  const lexicon = getLexicon(language);
  const terms = readTerms(stepText, lexicon);
  const mentions = findMentions(terms, lexicon.syntax);
  const mentionedTerms = new Set(mentions.flatMap(({ nameTerms }) => nameTerms));
  const unlistedWords = terms.items.filter(
    (term) => term.tags.unknown && !mentionedTerms.has(term)
  );
  const names = [
    ...mentions.map(({ nameTerms }) => nameTerms),
    ...unlistedWords.map((term) => [term]),
  ];
  const identities = ingredients.map(({ name }) => identifyFood(readWords(name, lexicon), lexicon));
  const usedIndices = new Set<number>();
  for (const nameTerms of names) {
    const identity = identifyFood(nameTerms, lexicon);
    const ranks = identities.map((other) => rankMatch(identity, other, lexicon));
    const bestRank = Math.max(MATCH.sharedWord, ...ranks);
    ranks.forEach((rank, index) => rank === bestRank && usedIndices.add(index));
  }
  return ingredients.filter((_ingredient, index) => usedIndices.has(index));
}
