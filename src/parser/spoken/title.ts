import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import {
  isAdjective,
  isConnective,
  isDeterminer,
  isEdible,
  isMeasure,
  isNoun,
} from '../terms/predicates';
import { isCapitalized, type TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
import { findTitlePhrase, isTitleWord } from './titlePhrases';

interface Title extends TermRange {
  /** The title with its lead-in, which is no part of the ingredients or the method. */
  announcement: TermRange;
}

/** The dish is named within this many terms of the start. */
const MAX_OPENING_LENGTH = 48;
/** The evidence that a noun phrase is the title. The phrase with the highest sum wins. */
const WEIGHTS = { dishWord: 8, cue: 6, foodWord: 5, firstPhrase: 5, article: 4, setOff: 2 };
/** The least weight of a title, by what the cook has said before it. */
const MIN_WEIGHTS = {
  nothing: 3,
  verb: WEIGHTS.foodWord + WEIGHTS.cue,
  amount: WEIGHTS.dishWord + WEIGHTS.cue,
};

const NO_TITLE: Title = { from: 0, to: 0, announcement: { from: 0, to: 0 } };

function isLeadInWord(tags: Tags): boolean {
  if (tags.titleCue || tags.indefinite || tags.correction) return true;
  return !(tags.sentenceEnd || tags.verb || isMeasure(tags) || isNoun(tags));
}

function isOpeningWord(tags: Tags): boolean {
  return (
    isConnective(tags) ||
    isDeterminer(tags) ||
    tags.aside ||
    tags.for ||
    tags.correction ||
    tags.preverb
  );
}

/** Whether a cue introduces the phrase at `from`: "making my mum's famous". */
function hasCue(terms: TermList, from: number): boolean {
  const index = terms.skipBackward(
    from,
    (tags) => !tags.titleCue && !tags.sentenceEnd && !tags.verb && !isTitleWord(tags)
  );
  return terms.getTags(index - 1).titleCue;
}

/** Whether a phrase of unlisted words is as likely to be a greeting, a place or an occasion. */
function isDoubtful(terms: TermList, phrase: TermRange): boolean {
  const previous = terms.getTags(phrase.from - 1);
  const leadIndex = phrase.from - (previous.definite && !previous.preposition ? 2 : 1);
  const lead = terms.getTags(leadIndex);
  const cue = terms.getTags(leadIndex - 1);
  // Portuguese "a" is both a preposition and an article.
  const isArticle = lead.rangeLink && lead.definite;
  const isAdjunct = lead.preposition && !isArticle && !(cue.titleCue && !cue.verb);
  return isAdjunct || (phrase.to === phrase.from + 1 && !previous.definite && !previous.titleCue);
}

function weighPhrase(terms: TermList, phrase: TermRange, isFirst: boolean): number {
  const previous = terms.getTags(phrase.from - 1);
  const next = terms.getTags(phrase.to);
  const isCued = hasCue(terms, phrase.from) || (next.titleCue && next.finalVerb);
  if (previous.with && !isCued && next.finalVerb) return 0;
  let weight = previous.punctuation && next.punctuation ? WEIGHTS.setOff : 0;
  if (terms.hasTerm(phrase, (tags) => tags.dish)) {
    weight += WEIGHTS.dishWord;
  } else if (terms.hasTerm(phrase, (tags) => tags.food || (isEdible(tags) && !tags.product))) {
    if (previous.negation || (next.finalVerb && !isCued)) return 0;
    weight += WEIGHTS.foodWord;
  } else if (!terms.hasTerm(phrase, (tags) => tags.unknown) || (next.finalVerb && !isCued)) {
    return 0;
  } else if (isDoubtful(terms, phrase)) {
    if (isCued) return MIN_WEIGHTS.nothing + 1;
    return isFirst ? MIN_WEIGHTS.nothing + weight : 0;
  }
  if (isCued) weight += WEIGHTS.cue;
  if (isFirst) return weight + WEIGHTS.firstPhrase;
  return previous.definite && !previous.into ? weight + WEIGHTS.article : weight;
}

/** Returns the least weight of a title that comes after the term at `index`. */
function getMinWeightAfter(terms: TermList, index: number): number {
  const { tags, unit } = terms.getTerm(index);
  const previous = terms.getTags(index - 1);
  const noun = terms.getTags(terms.skipForward(index + 1, isAdjective));
  if (tags.amount && (unit !== null || (!tags.indefinite && noun.food))) return MIN_WEIGHTS.amount;
  const isCookingVerb = tags.verb && !tags.inferredVerb && !tags.titleCue && !tags.correction;
  const isInstruction = isCookingVerb && !previous.aside && !previous.subordinator;
  return isInstruction || (tags.listCue && !noun.for) ? MIN_WEIGHTS.verb : MIN_WEIGHTS.nothing;
}

function canBeInHeadline(tags: Tags): boolean {
  const isCue = tags.titleCue || tags.listCue || tags.aside || tags.discourse || tags.sequence;
  return !(
    isCue ||
    isMeasure(tags) ||
    tags.punctuation ||
    tags.subject ||
    tags.subordinator ||
    tags.for ||
    (tags.into && !tags.kindLink)
  );
}

/** Matches a short first sentence that can only be a name, whatever else its words can mean. */
function matchHeadline(terms: TermList): TermRange | null {
  const range = { from: 0, to: terms.skipForward(0, canBeInHeadline) };
  const first = terms.getTags(0);
  const last = terms.getTags(range.to - 1);
  const isHyphenated = terms.getTerm(1).separator === '-';
  const hasVerb = terms.hasTerm(range, (tags) => tags.verb);
  const isSentence = hasVerb && (range.to > 2 || !(last.unknown || last.dish || isHyphenated));
  const isName =
    isHyphenated || terms.hasTerm(range, (tags) => tags.dish || (hasVerb && tags.unknown));
  const hasPlainEnds = (isTitleWord(first) || first.verb) && isTitleWord(last);
  return terms.getTerm(range.to).text === '.' && isName && hasPlainEnds && !isSentence
    ? range
    : null;
}

/** Matches a first sentence that names no dish and gives no instruction: "Grandma's special". */
function matchFirstSentence(terms: TermList): Title {
  const from = terms.skipForward(0, (tags) => isConnective(tags) || tags.titleCue);
  const to = terms.skipForward(
    from,
    (tags) => tags.aside || (canBeInHeadline(tags) && !tags.verb && !tags.preposition)
  );
  const next = terms.getTerm(to);
  const isComplete =
    next.text === '.' || next.tags.listCue || (next.text === ',' && from === 0 && to > 1);
  return to > from && isComplete ? { from, to, announcement: { from: 0, to } } : NO_TITLE;
}

/** Finds the name of the dish in the opening words, or an empty range if there is none. */
export function findTitle(terms: TermList, syntax: Syntax): Title {
  const headline = matchHeadline(terms);
  if (headline) return { ...headline, announcement: headline };
  const firstWordIndex = terms.skipForward(0, isOpeningWord);
  let title = NO_TITLE;
  let bestWeight = 0;
  let minWeight = MIN_WEIGHTS.nothing;
  for (let index = 0; index < Math.min(terms.length, MAX_OPENING_LENGTH); index += 1) {
    const term = terms.getTerm(index);
    const previous = terms.getTags(index - 1);
    minWeight = Math.max(minWeight, getMinWeightAfter(terms, index));
    if (minWeight > MIN_WEIGHTS.nothing && bestWeight > WEIGHTS.firstPhrase) break;
    if (previous.sentenceEnd && bestWeight >= MIN_WEIGHTS.verb) break;
    const isPersonName = previous.aside && term.tags.unknown && isCapitalized(term);
    if (!isTitleWord(term.tags) || (isPersonName && !syntax.hasCompoundNouns)) continue;
    const phrase = findTitlePhrase(terms, index, syntax);
    const weight = weighPhrase(terms, phrase, index === firstWordIndex);
    if (weight > bestWeight && weight >= minWeight) {
      // In "I had a cauliflower", the title is an ingredient too.
      const isIngredient = previous.amount && weight <= WEIGHTS.foodWord;
      const announcement = { from: terms.skipBackward(index, isLeadInWord), to: phrase.to };
      title = { ...phrase, announcement: isIngredient ? NO_TITLE.announcement : announcement };
      bestWeight = weight;
    }
    index = phrase.to - 1;
  }
  return title === NO_TITLE ? matchFirstSentence(terms) : title;
}
