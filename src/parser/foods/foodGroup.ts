import { getLexicon } from '../languages';
import { readWords } from '../terms/readTerms';
import { identifyFood } from './identity';

/** Returns the lexicon's group for the main noun of `name`, such as "cheese", or null. */
export function getFoodGroup(name: string, language: string): string | null {
  const lexicon = getLexicon(language);
  return identifyFood(readWords(name, lexicon), lexicon).groups[0] ?? null;
}

/** True for "warm water"; false for "coconut water" and for a name with an unlisted word. */
export function isTapWater(name: string, language: string): boolean {
  const words = readWords(name, getLexicon(language));
  return (
    words.some(({ tags }) => tags.water) && !words.some(({ tags }) => tags.food || tags.unknown)
  );
}
