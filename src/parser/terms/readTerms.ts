import type { Lexicon } from '../lexicon/types';
import { mergeAmounts } from './amounts';
import { splitCompounds } from './compounds';
import { mergeDurations } from './durations';
import { mergeNumbers } from './numbers';
import { tagTokens } from './tagTokens';
import type { Term } from './term';
import { tokenizeText } from './tokenize';
import { resolveVerbs } from './verbs';

/** Returns the words and phrases of `text` with every meaning that `lexicon` lists for them. */
export function readWords(text: string, lexicon: Lexicon): Term[] {
  return tagTokens(splitCompounds(tokenizeText(text), lexicon), lexicon);
}

/** Merges the numbers, durations and amounts of `words`, and resolves ambiguous verbs. */
export function analyzeWords(words: Term[], lexicon: Lexicon): Term[] {
  return resolveVerbs(mergeAmounts(mergeDurations(mergeNumbers(words))), lexicon.syntax);
}

export function readTerms(text: string, lexicon: Lexicon): Term[] {
  return analyzeWords(readWords(text, lexicon), lexicon);
}
