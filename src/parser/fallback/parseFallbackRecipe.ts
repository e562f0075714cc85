import type { Lexicon } from '../lexicon/types';
import { extractMetadata } from '../spoken/metadata';
import { readTerms } from '../terms/readTerms';
import { joinTerms, type Term } from '../terms/term';
import { TermList } from '../terms/termList';
import { capitalizeText } from '../text';
import type { ParsedIngredient, ParsedStep, RecipeDraft } from '../types';
import { splitAtTimers, splitSentences } from '../written/sentences';

const MAX_NAME_WORD_COUNT = 3;
const MAX_TITLE_TERM_COUNT = 10;

/** Returns the start of the food in a space-delimited "鶏肉200g", or `index` if there is none. */
function findAttachedFoodStart(terms: TermList, index: number): number {
  if (!terms.getTags(index).amount || terms.getTerm(index + 1).separator === '') return index;
  const minIndex = terms.skipBackward(index, (tags) => tags.unknown);
  let from = index;
  while (from > minIndex && terms.getTerm(from).separator === '') from -= 1;
  return from;
}

/** Returns the words next to the amount at `index`: those after it, or else those before it. */
function findAdjacentWords(sentence: TermList, index: number, minIndex: number): Term[] {
  const attachedFrom = Math.max(minIndex, findAttachedFoodStart(sentence, index));
  if (attachedFrom < index) return sentence.slice(attachedFrom, index);
  const from = sentence.skipForward(index + 1, (tags) => tags.of);
  const to = sentence.skipForward(from, (tags) => tags.unknown);
  const start = Math.max(
    minIndex,
    sentence.skipBackward(index, (tags) => tags.unknown)
  );
  // A list that ends with an amount has each food first: "小麦粉200g砂糖50g".
  const lastIndex = sentence.skipBackward(sentence.length, (tags) => tags.punctuation) - 1;
  const isFoodFirst = to === from || (sentence.getTags(lastIndex).amount && start < index);
  return isFoodFirst
    ? sentence.slice(start, index).slice(-MAX_NAME_WORD_COUNT)
    : sentence.slice(from, to).slice(0, MAX_NAME_WORD_COUNT);
}

/** Returns the ingredients of `sentence`, and whether it has nothing else. */
function readIngredients(sentence: TermList): { ingredients: ParsedIngredient[]; isList: boolean } {
  const ingredients: ParsedIngredient[] = [];
  const usedTerms = new Set<Term>();
  let minIndex = 0;
  sentence.items.forEach((term, index) => {
    if (usedTerms.has(term)) minIndex = index + 1;
    const nameTerms = term.tags.amount ? findAdjacentWords(sentence, index, minIndex) : [];
    if (nameTerms.length === 0) return;
    const { value: quantity, unit, note } = term;
    ingredients.push({ quantity, unit, name: joinTerms(nameTerms), note });
    for (const usedTerm of [term, ...nameTerms]) usedTerms.add(usedTerm);
  });
  const isList = sentence.items.every(
    (term) =>
      usedTerms.has(term) ||
      term.tags.punctuation ||
      term.tags.and ||
      term.tags.of ||
      term.tags.listCue
  );
  // Outside a list, a number without a unit could be anything.
  return { ingredients: isList ? ingredients : ingredients.filter(({ unit }) => unit), isList };
}

/** Parses running text in a language without a lexicon, by its punctuation, digits and units. */
export function parseFallbackRecipe(text: string, lexicon: Lexicon): RecipeDraft {
  const { metadata, terms } = extractMetadata(readTerms(text, lexicon));
  const titleTo = terms.items.findIndex(
    ({ tags }) => tags.sentenceEnd || tags.amount || tags.duration || tags.listCue
  );
  const nameTo = titleTo < 0 ? terms.length : findAttachedFoodStart(terms, titleTo);
  const title = joinTerms(terms.slice(0, Math.min(nameTo, MAX_TITLE_TERM_COUNT)));
  // Words that run into an amount stay in the body too, since they may be its food or its verb.
  const { tags: boundary } = terms.getTerm(titleTo);
  const isOwnSentence =
    titleTo >= 0 && titleTo <= MAX_TITLE_TERM_COUNT && (boundary.sentenceEnd || boundary.listCue);
  const ingredients: ParsedIngredient[] = [];
  const steps: ParsedStep[] = [];
  const bodyFrom = isOwnSentence ? terms.skipForward(titleTo, (tags) => tags.punctuation) : 0;
  for (const sentence of splitSentences(new TermList(terms.slice(bodyFrom)))) {
    const result = readIngredients(sentence);
    ingredients.push(...result.ingredients);
    if (!result.isList) steps.push(...splitAtTimers(text, sentence));
  }
  return {
    title: capitalizeText(title),
    ...metadata,
    tags: [],
    ingredients,
    steps,
    unusedSpans: [],
  };
}
