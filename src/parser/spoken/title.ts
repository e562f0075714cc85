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
const WEIGHTS = { dishWord: 5, foodWord: 3, cue: 4, firstPhrase: 3, article: 1, ownSentence: 1 };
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

function findPhraseEnd(terms: Term[], from: number, syntax: Syntax): number {
  let to = from + 1;
  while (to - from < MAX_TITLE_TERM_COUNT) {
    const index = findLinkEnd(terms, to);
    const { tags, separator } = getTerm(terms, index);
    const previous = getTags(terms, to - 1);
    const isComplete = syntax.hasCompoundNouns ? isNoun(previous) : previous.dish && !previous.food;
    const startsIngredients =
      index === to && syntax.headPosition === 'last' && isComplete && tags.food && !tags.dish;
    if (separator !== '-' && (!isTitleWord(tags) || startsIngredients)) break;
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

function weighPhrase(terms: Term[], phrase: TermRange, firstWordIndex: number): number {
  const hasDish = hasTerm(terms, phrase, (tags) => tags.dish);
  const hasFood = hasTerm(terms, phrase, isEdible);
  if (!hasDish && !hasFood && !hasTerm(terms, phrase, (tags) => tags.unknown)) return 0;
  const isOwnSentence =
    getTags(terms, phrase.from - 1).punctuation && getTags(terms, phrase.to).sentenceEnd;
  return (
    (hasDish ? WEIGHTS.dishWord : hasFood ? WEIGHTS.foodWord : 0) +
    (hasCue(terms, phrase.from) ? WEIGHTS.cue : 0) +
    (getTags(terms, phrase.from - 1).definite ? WEIGHTS.article : 0) +
    (phrase.from === firstWordIndex ? WEIGHTS.firstPhrase : 0) +
    (isOwnSentence ? WEIGHTS.ownSentence : 0)
  );
}

/** Returns the least weight of a title that comes after the term at `index`. */
function getMinWeightAfter(terms: Term[], index: number): number {
  const { tags, unit } = getTerm(terms, index);
  const noun = getTags(terms, skipForward(terms, index + 1, isAdjective));
  if (tags.amount && (unit !== null || (!tags.indefinite && noun.food))) return MIN_WEIGHTS.amount;
  const isInstruction = tags.verb && !tags.titleCue && !tags.correction;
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
    hasTerm(terms, range, (tags) => tags.unknown || tags.dish) && !getTags(terms, to - 1).common;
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
      tags.definite ||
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
    if (minWeight > MIN_WEIGHTS.nothing && bestWeight > MIN_WEIGHTS.nothing) break;
    const isPersonName = getTags(terms, from - 1).aside && term.tags.unknown && isCapitalized(term);
    if (!isTitleWord(term.tags) || isPersonName) continue;
    const phrase = { from, to: findPhraseEnd(terms, from, syntax) };
    const weight = weighPhrase(terms, phrase, firstWordIndex);
    const next = getTags(terms, phrase.to);
    const isObject = next.finalVerb && !next.titleCue;
    if (weight > bestWeight && weight >= minWeight && !isObject) {
      title = { ...phrase, bodyFrom: minWeight === MIN_WEIGHTS.amount ? 0 : phrase.to };
      bestWeight = weight;
    }
    from = phrase.to - 1;
  }
  return title;
}
