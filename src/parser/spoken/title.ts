import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import {
  isAdjective,
  isConnective,
  isDeterminer,
  isEdible,
  isNoun,
  isPause,
} from '../terms/predicates';
import {
  getTags,
  getTerm,
  hasTerm,
  isCapitalized,
  skipBackward,
  skipForward,
  type Term,
  type TermRange,
} from '../terms/term';

interface Title extends TermRange {
  /** Where the ingredients and the method start. */
  bodyFrom: number;
}

/** The dish is named within this many terms of the start. */
const MAX_OPENING_LENGTH = 48;
const MAX_TITLE_TERM_COUNT = 12;

/** The evidence that a noun phrase is the title. The phrase with the highest sum wins. */
const WEIGHTS = {
  dishWord: 8,
  foodWord: 5,
  cue: 6,
  firstPhrase: 5,
  article: 4,
  setOff: 2,
};
/** The least weight of a title, by what the cook has already said. */
const MIN_WEIGHTS = {
  nothing: 3,
  verb: WEIGHTS.dishWord + WEIGHTS.article,
  amount: WEIGHTS.dishWord + WEIGHTS.cue,
};

function isTitleWord(tags: Tags): boolean {
  if (tags.amount || tags.aside || tags.listCue || tags.titleCue) return false;
  return (
    isNoun(tags) ||
    tags.unknown ||
    tags.unit ||
    tags.timeUnit ||
    (isAdjective(tags) && !tags.discourse)
  );
}

/** Returns the end of the words that link two parts of a title at `from`: "and", "à la". */
function findLinkEnd(terms: Term[], from: number): number {
  const tags = getTags(terms, from);
  if (tags.and) return from + 1;
  if (!(tags.preposition || tags.quantifier) || tags.for) return from;
  const to = getTags(terms, from + 1).definite ? from + 2 : from + 1;
  const noun = getTags(terms, skipForward(terms, to, isAdjective));
  return noun.equipment && tags.into ? from : to;
}

/** Whether the word at `index`, with no link before it, is the first word after the title. */
function startsNewPhrase(terms: Term[], index: number, syntax: Syntax): boolean {
  const term = getTerm(terms, index);
  const { tags } = term;
  const previous = getTags(terms, index - 1);
  if (syntax.hasCompoundNouns)
    return (
      isNoun(previous) &&
      (tags.food
        ? !getTags(terms, index + 1).punctuation
        : !isCapitalized(term) && !previous.product)
    );
  const next = getTags(terms, index + 1);
  const startsItem = next.amount || next.food;
  if (syntax.headPosition === 'last')
    return (
      previous.dish && !previous.food && !previous.variety && tags.food && !tags.dish && startsItem
    );
  if (!tags.unknown) return tags.dish && !tags.variety && previous.unknown;
  // One unlisted word is an adjective. A run of them that ends no sentence is a remark.
  const runTo = skipForward(terms, index, (other) => other.unknown);
  const isRemark = runTo - index > 1 && !getTags(terms, runTo).punctuation;
  return !isCapitalized(term) && !previous.unknown && (isRemark || runTo - index > 2);
}

function findPhraseEnd(terms: Term[], from: number, syntax: Syntax): number {
  let to = from + 1;
  while (to - from < MAX_TITLE_TERM_COUNT) {
    const index = findLinkEnd(terms, to);
    const { tags, separator } = getTerm(terms, index);
    const isNameWord =
      isTitleWord(tags) && !(index === to && startsNewPhrase(terms, index, syntax));
    if (separator !== '-' && !isNameWord) break;
    to = index + 1;
  }
  if (syntax.headPosition === 'first') return to;
  return Math.max(
    from + 1,
    skipBackward(terms, to, (tags) => isAdjective(tags) && !isNoun(tags))
  );
}

/** Whether a cue introduces the phrase at `from`: "making my mum's famous". */
function hasCue(terms: Term[], from: number): boolean {
  const index = skipBackward(
    terms,
    from,
    (tags) => !tags.titleCue && !tags.sentenceEnd && !tags.verb && !isTitleWord(tags)
  );
  return getTags(terms, index - 1).titleCue;
}

/** Whether a phrase of unlisted words is as likely to be a greeting, a place or an occasion. */
function isDoubtful(terms: Term[], phrase: TermRange): boolean {
  const previous = getTags(terms, phrase.from - 1);
  const leadIndex = phrase.from - (previous.definite && !previous.preposition ? 2 : 1);
  const lead = getTags(terms, leadIndex);
  const cue = getTags(terms, leadIndex - 1);
  // Portuguese "a" is an article too.
  const isAdjunct =
    lead.preposition && !(lead.rangeLink && lead.definite) && !(cue.titleCue && !cue.verb);
  const isLoneWord = phrase.to === phrase.from + 1 && !previous.definite && !previous.titleCue;
  return isAdjunct || isLoneWord;
}

function weighPhrase(terms: Term[], phrase: TermRange, firstWordIndex: number): number {
  const previous = getTags(terms, phrase.from - 1);
  const isCued = hasCue(terms, phrase.from);
  const isSetOff = previous.punctuation && getTags(terms, phrase.to).punctuation;
  let weight = isSetOff ? WEIGHTS.setOff : 0;
  if (hasTerm(terms, phrase, (tags) => tags.dish)) weight += WEIGHTS.dishWord;
  else if (hasTerm(terms, phrase, (tags) => isEdible(tags) && (tags.food || !tags.product)))
    weight += WEIGHTS.foodWord;
  else if (!hasTerm(terms, phrase, (tags) => tags.unknown)) return 0;
  else if (isDoubtful(terms, phrase)) {
    return isCued
      ? MIN_WEIGHTS.nothing + 1
      : phrase.from === firstWordIndex
        ? MIN_WEIGHTS.nothing + weight
        : 0;
  }
  if (isCued) weight += WEIGHTS.cue;
  if (phrase.from === firstWordIndex) return weight + WEIGHTS.firstPhrase;
  return previous.definite && !previous.into ? weight + WEIGHTS.article : weight;
}

/** Returns the least weight of a title that comes after the term at `index`. */
function getMinWeightAfter(terms: Term[], index: number): number {
  const { tags, unit } = getTerm(terms, index);
  const noun = getTags(terms, skipForward(terms, index + 1, isAdjective));
  if (tags.amount && (unit !== null || (!tags.indefinite && noun.food))) return MIN_WEIGHTS.amount;
  const isInstruction =
    tags.verb && !tags.titleCue && !tags.correction && !getTags(terms, index - 1).aside;
  return isInstruction || (tags.listCue && !noun.for) ? MIN_WEIGHTS.verb : MIN_WEIGHTS.nothing;
}

/** Matches a short first sentence that can only be a name, whatever else its words can mean. */
function matchHeadline(terms: Term[]): TermRange | null {
  const to = skipForward(
    terms,
    0,
    (tags) =>
      !tags.discourse &&
      !tags.titleCue &&
      !tags.listCue &&
      (isTitleWord(tags) || tags.verb || tags.common)
  );
  const isCommand = getTags(terms, 0).verb && isNoun(getTags(terms, to - 1));
  const range = { from: 0, to };
  const isName =
    (getTerm(terms, 1).separator === '-' ||
      hasTerm(terms, range, (tags) => tags.unknown || tags.dish)) &&
    !getTags(terms, to - 1).common;
  return to > 1 && getTerm(terms, to).text === '.' && isName && !isCommand ? range : null;
}

/** Finds the name of the dish in the opening words, or returns null if the cook named none. */
export function findTitle(terms: Term[], syntax: Syntax): Title | null {
  const headline = matchHeadline(terms);
  if (headline) return { ...headline, bodyFrom: headline.to };
  const firstWordIndex = skipForward(
    terms,
    0,
    (tags) =>
      isConnective(tags) ||
      tags.aside ||
      isDeterminer(tags) ||
      tags.for ||
      tags.correction ||
      tags.preverb
  );
  let title: Title | null = null;
  let bestWeight = 0;
  let minWeight = MIN_WEIGHTS.nothing;
  for (let from = 0; from < Math.min(terms.length, MAX_OPENING_LENGTH); from += 1) {
    const term = getTerm(terms, from);
    minWeight = Math.max(minWeight, getMinWeightAfter(terms, from));
    if (minWeight > MIN_WEIGHTS.nothing && bestWeight > WEIGHTS.firstPhrase) break;
    const isPersonName = getTags(terms, from - 1).aside && term.tags.unknown && isCapitalized(term);
    if (!isTitleWord(term.tags) || isPersonName) continue;
    const phrase = { from, to: findPhraseEnd(terms, from, syntax) };
    const weight = weighPhrase(terms, phrase, firstWordIndex);
    const next = getTags(terms, phrase.to);
    const isObject = next.finalVerb && !next.titleCue && !term.tags.dish;
    if (weight > bestWeight && weight >= minWeight && !isObject) {
      const isIngredient = getTags(terms, from - 1).amount && weight <= WEIGHTS.foodWord;
      title = {
        ...phrase,
        bodyFrom: minWeight === MIN_WEIGHTS.amount || isIngredient ? 0 : phrase.to,
      };
      bestWeight = weight;
    }
    from = phrase.to - 1;
  }
  return title;
}
