import { LIMITS } from '../../utils/limits';
import { matchMention } from '../foods/mentions';
import { findTrailingNotesEnd, separateNoteWords } from '../foods/notes';
import { createTags, type Tags } from '../lexicon/tags';
import type { Lexicon } from '../lexicon/types';
import { mergeAmounts } from '../terms/amounts';
import { mergeNumbers } from '../terms/numbers';
import { isAdjective, isEdible, isNoteWord } from '../terms/predicates';
import { readWords } from '../terms/readTerms';
import { joinTerms, updateTerm, type Term } from '../terms/term';
import { TermList } from '../terms/termList';
import { joinNotes } from '../text';
import type { ParsedIngredient } from '../types';
import { isPortionUnit } from '../units';

type Amount = Omit<ParsedIngredient, 'name'>;

/** `2 ladles “stock” (hot)`: the name is verbatim, and the text before it is the amount. */
const QUOTED_NAME_LINE = new RegExp(
  `^([^“(]*)“(\\S.{0,${LIMITS.ingredientNameLength}}?)”(?: \\((.*)\\))?$`,
  'u'
);
const MAX_PLURAL_ENDING_LENGTH = 2;
const NO_AMOUNT: Amount = { quantity: null, unit: null, note: null };

/** Separates the `words` of `line` that are in parentheses from the others. */
function extractParentheses(line: string, words: Term[]): { words: Term[]; notes: string[] } {
  const outerWords: Term[] = [];
  const notes: string[] = [];
  const openIndices: number[] = [];
  for (const word of words) {
    if (word.text === '(') openIndices.push(outerWords.length);
    const openIndex = word.text === ')' ? openIndices.pop() : undefined;
    if (openIndex === undefined || openIndices.length > 0) {
      outerWords.push(word);
      continue;
    }
    const [opening = word] = outerWords.splice(openIndex);
    const note = line.slice(opening.end, word.start).trim();
    // "Ei(er)" has a plural ending, not a note.
    if (opening.separator !== '' || note.length > MAX_PLURAL_ENDING_LENGTH) notes.push(note);
  }
  return { words: outerWords, notes };
}

function resolveUnitSymbol(term: Term, lexicon: Lexicon): Term {
  const unit = lexicon.unitSymbols.get(term.text);
  return unit ? updateTerm(term, { tags: createTags('unit'), unit }) : term;
}

/** Reads the amount at the start of `terms`, and returns it with the index after it. */
function readLeadingAmount(terms: TermList): Amount & { to: number } {
  const index = terms.skipForward(
    0,
    (tags) =>
      !tags.amount &&
      (tags.approximation || tags.quantifier || tags.size || tags.punctuation || tags.dimensionLink)
  );
  const { tags, value, unit, note } = terms.getTerm(index);
  const isBareUnit =
    tags.unit &&
    !tags.food &&
    index + 1 < terms.length &&
    terms.getTerm(index + 1).separator !== '-';
  if (!tags.amount && !isBareUnit) {
    return { ...NO_AMOUNT, to: terms.skipForward(0, (other) => other.quantifier) };
  }
  const to = terms.skipForward(
    index + 1,
    (other) => other.of || other.punctuation || other.dimensionLink
  );
  const size = joinTerms(terms.slice(0, index).filter((term) => term.tags.size));
  return { quantity: tags.amount ? value : null, unit, note: joinNotes(size, note), to };
}

function endsName(tags: Tags): boolean {
  return (
    tags.with || tags.amount || tags.remark || tags.for || tags.approximation || tags.subordinator
  );
}

/** Returns the end of the name that starts at `from`: the first comma or note after a noun. */
function findWrittenNameEnd(terms: TermList, from: number, lexicon: Lexicon): number {
  let hasNoun = false;
  for (let index = from; index < terms.length; index += 1) {
    const { tags, text } = terms.getTerm(index);
    const isAlternative =
      tags.or && (isEdible(terms.getTags(index - 1)) || terms.getTags(index + 1).amount);
    const isMultiplier = tags.dimensionLink && terms.getTags(index + 1).amount;
    const isNote = isMultiplier || findTrailingNotesEnd(terms, index, lexicon.syntax) > index;
    if (hasNoun && (',;:–—-'.includes(text) || endsName(tags) || isAlternative || isNote)) {
      return index;
    }
    hasNoun ||=
      isEdible(tags) || !(isAdjective(tags) || tags.manner || tags.punctuation || tags.and);
  }
  return terms.length;
}

/** Reads "Juice of 1 lemon", or returns null if `terms` have another form. */
function readExtractLine(terms: TermList, lexicon: Lexicon): ParsedIngredient | null {
  const index = terms.skipForward(0, (tags) => tags.definite || isNoteWord(tags));
  const mention = terms.getTags(index).extract && matchMention(terms, index, lexicon.syntax);
  if (!mention || mention.quantity === null) return null;
  const { quantity, unit, name, note, to } = mention;
  const rest = terms.slice(terms.skipForward(to, (tags) => tags.punctuation));
  return { quantity, unit, name, note: joinNotes(note, joinTerms(rest)) };
}

/** A term between the amount and the name that belongs in the note: "plus 1 tbsp", "chopped". */
function isNamePrefix(tags: Tags): boolean {
  const isLink = tags.and || tags.or || tags.of || tags.additional || tags.punctuation;
  const isNote = isNoteWord(tags) || tags.remark || tags.amount || tags.setting;
  return !isEdible(tags) && (isLink || isNote);
}

function readPlainLine(terms: TermList, lexicon: Lexicon): ParsedIngredient {
  let amount = readLeadingAmount(terms);
  const prefix = { from: amount.to, to: terms.skipForward(amount.to, isNamePrefix) };
  if (terms.getTerm(prefix.to).separator === '-') prefix.to = Math.max(prefix.from, prefix.to - 1);
  const nameTo = findWrittenNameEnd(terms, prefix.to, lexicon);
  const { nameTerms, noteTerms } = separateNoteWords(terms, { from: prefix.to, to: nameTo });
  let rest = terms.slice(terms.skipForward(nameTo, (tags) => tags.punctuation));
  if (amount.quantity === null && amount.unit === null && rest.some(({ tags }) => tags.amount)) {
    amount = readLeadingAmount(new TermList(rest));
    rest = rest.slice(amount.to);
  }
  const lastUnit = nameTerms.at(-1)?.unit ?? null;
  const isCount = amount.quantity !== null && amount.unit === null;
  const hasTrailingUnit = isCount && nameTerms.length > 1 && isPortionUnit(lastUnit);
  return {
    quantity: amount.quantity,
    unit: hasTrailingUnit ? lastUnit : amount.unit,
    name: joinTerms(hasTrailingUnit ? nameTerms.slice(0, -1) : nameTerms),
    note: joinNotes(amount.note, terms.getText(prefix), joinTerms(noteTerms), joinTerms(rest)),
  };
}

/** Reads a unit field: a `UnitId` for a known unit word, otherwise the text itself. */
export function readUnit(text: string, lexicon: Lexicon): string | null {
  const [word, extraWord] = readWords(text, lexicon).filter(({ tags }) => !tags.sentenceEnd);
  return word?.unit && word.value === null && !extraWord ? word.unit : text.trim() || null;
}

/** Reads "2 ladles": a number in digits, then a unit that the lexicon may lack. */
function readVerbatimAmount(text: string, lexicon: Lexicon): Amount {
  const [, digits = '', unitText = ''] = /^([\d\s.,/¼-¾⅐-⅞]*)(.*)$/.exec(text) ?? [];
  const { value } = mergeNumbers(readWords(digits, lexicon)).getTerm(0);
  return { quantity: value, unit: readUnit(unitText, lexicon), note: null };
}

/** Parses one written ingredient. The name is the whole line if nothing else is recognized. */
export function readIngredientLine(line: string, lexicon: Lexicon): ParsedIngredient {
  const [, amountText, quotedName, quotedNote] = QUOTED_NAME_LINE.exec(line) ?? [];
  if (amountText !== undefined && quotedName) {
    const amount = readVerbatimAmount(amountText, lexicon);
    const isUnit = Array.from(amount.unit ?? '').length <= LIMITS.unitLength;
    if (isUnit) return { ...amount, name: quotedName, note: quotedNote ?? null };
  }
  const { words, notes } = extractParentheses(line, readWords(line, lexicon));
  const terms = mergeAmounts(mergeNumbers(words.map((word) => resolveUnitSymbol(word, lexicon))));
  const ingredient = readExtractLine(terms, lexicon) ?? readPlainLine(terms, lexicon);
  if (ingredient.name === '') return { ...NO_AMOUNT, name: line };
  return { ...ingredient, note: joinNotes(ingredient.note, ...notes) };
}
