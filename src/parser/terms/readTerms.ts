import type { Lexicon } from '../lexicon/types';
import { mergeAmounts } from './amounts';
import { splitCompounds } from './compounds';
import { mergeDurations } from './durations';
import { mergeNumbers } from './numbers';
import { tagTokens } from './tagTokens';
import type { Term } from './term';
import type { TermList } from './termList';
import { tokenizeText } from './tokenize';
import { resolveVerbs } from './verbs';

/** Returns the words and phrases of `text` with every meaning that `lexicon` lists for them. */
export function readWords(text: string, lexicon: Lexicon): Term[] {
  return tagTokens(splitCompounds(tokenizeText(text), lexicon), lexicon);
}

/** Returns the words of `text` with measures merged and ambiguous verbs resolved. */
export function readTerms(text: string, lexicon: Lexicon): TermList {
  const words = readWords(text, lexicon);
  return resolveVerbs(mergeAmounts(mergeDurations(mergeNumbers(words))), lexicon.syntax);
}
