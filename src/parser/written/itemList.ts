import { getLexicon } from '../languages';
import type { Lexicon } from '../lexicon/types';
import { mergeAmounts } from '../terms/amounts';
import { mergeNumbers } from '../terms/numbers';
import { isEdible, isNoteWord } from '../terms/predicates';
import { readWords } from '../terms/readTerms';
import type { TermList } from '../terms/termList';
import { splitLines } from './lines';

/** A line break, or a semicolon or comma that is neither in parentheses nor between digits. */
const ITEM_SEPARATOR = /\n|(?:[;，、،]|(?<!\d),|,(?!\d))(?![^()]*\))/;

function readItemTerms(text: string, lexicon: Lexicon): TermList {
  return mergeAmounts(mergeNumbers(readWords(text, lexicon)));
}

/** Splits "eggs and bread" and "soap and 2 lemons", but not "sweet and sour sauce". */
function splitAtConjunctions(text: string, lexicon: Lexicon): string[] {
  const terms = readItemTerms(text, lexicon);
  const endsWithFood = isEdible(terms.getTags(terms.length - 1));
  const conjunction = terms.items.find(
    ({ tags }, index) =>
      tags.and &&
      (index === 0 ||
        terms.getTags(index + 1).amount ||
        (endsWithFood && isEdible(terms.getTags(index - 1))))
  );
  if (conjunction === undefined) return [text];
  const remainder = text.slice(conjunction.end);
  return [text.slice(0, conjunction.start), ...splitAtConjunctions(remainder, lexicon)];
}

/** Whether `text` only qualifies the previous item, as in "flour, 500 g" or "ham, sliced". */
function isQualifier(text: string, lexicon: Lexicon): boolean {
  return readItemTerms(text, lexicon).items.every(
    ({ tags }) => !isEdible(tags) && (tags.amount || isNoteWord(tags))
  );
}

/** Splits a typed list, such as "milk, 2 lemons and bread", into one line per item. */
export function splitItemList(text: string, language: string): string[] {
  const lexicon = getLexicon(language);
  const segments = text
    .split(ITEM_SEPARATOR)
    .flatMap((segment) => splitAtConjunctions(segment, lexicon))
    .map((segment) => segment.trim())
    .filter((segment) => splitLines(segment, lexicon).some((line) => line.text !== ''));
  const lines: string[] = [];
  for (const segment of segments) {
    const qualifiedLine = isQualifier(segment, lexicon) ? lines.pop() : undefined;
    lines.push(qualifiedLine === undefined ? segment : `${qualifiedLine}, ${segment}`);
  }
  return lines;
}
