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
  skipBackward,
  skipForward,
  type Term,
  type TermRange,
} from '../terms/term';

/** The dish is named within this many terms of the start. */
const MAX_OPENING_LENGTH = 48;
const MAX_TITLE_TERM_COUNT = 12;

/** The evidence that a noun phrase is the title. The phrase with the highest sum wins. */
const WEIGHTS = { dishWord: 3, foodWord: 2, cue: 2, firstPhrase: 2, ownSentence: 1 };
const MIN_TITLE_WEIGHT = 2;

function isTitleWord(tags: Tags): boolean {
  if (tags.amount || tags.aside || tags.listCue || tags.titleCue) return false;
  return isNoun(tags) || tags.unknown || (isAdjective(tags) && !tags.discourse);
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
  return to;
}

/** Returns the index of the cue that introduces the phrase at `from`, or null. */
function findCueIndex(terms: Term[], from: number): number | null {
  const index = skipBackward(
    terms,
    from,
    (tags) =>
      !tags.titleCue &&
      (isDeterminer(tags) ||
        tags.preposition ||
        tags.aside ||
        tags.common ||
        tags.subject ||
        tags.object ||
        tags.preverb ||
        tags.sequence ||
        tags.discourse ||
        isPause(tags))
  );
  return getTags(terms, index - 1).titleCue ? index - 1 : null;
}

function weighPhrase(terms: Term[], phrase: TermRange, firstWordIndex: number): number {
  const isCued = findCueIndex(terms, phrase.from) !== null;
  const hasDish = hasTerm(terms, phrase, (tags) => tags.dish);
  const hasFood = hasTerm(terms, phrase, isEdible);
  if (!hasDish && !hasFood && !hasTerm(terms, phrase, (tags) => tags.unknown)) return 0;
  const isOwnSentence =
    getTags(terms, phrase.from - 1).punctuation && getTags(terms, phrase.to).sentenceEnd;
  return (
    (hasDish ? WEIGHTS.dishWord : hasFood ? WEIGHTS.foodWord : 0) +
    (isCued ? WEIGHTS.cue : 0) +
    (phrase.from === firstWordIndex ? WEIGHTS.firstPhrase : 0) +
    (isOwnSentence ? WEIGHTS.ownSentence : 0)
  );
}

/** Whether the ingredients or the method start at `index`. */
function startsRecipeBody(terms: Term[], index: number): boolean {
  const { tags, unit } = getTerm(terms, index);
  if (tags.amount) return unit !== null || (!tags.indefinite && getTags(terms, index + 1).food);
  return (tags.listCue && !getTags(terms, index + 1).for) || (tags.verb && !tags.titleCue);
}

/** Finds the name of the dish in the opening words, or returns null if the cook named none. */
export function findTitle(terms: Term[], syntax: Syntax): TermRange | null {
  const firstWordIndex = skipForward(
    terms,
    0,
    (tags) => isConnective(tags) || tags.aside || tags.definite
  );
  let title: TermRange | null = null;
  let bestWeight = MIN_TITLE_WEIGHT - 1;
  let isInBody = false;
  for (let from = 0; from < Math.min(terms.length, MAX_OPENING_LENGTH); from += 1) {
    isInBody ||= startsRecipeBody(terms, from);
    if (isInBody && bestWeight > MIN_TITLE_WEIGHT) break;
    if (!isTitleWord(getTags(terms, from))) continue;
    const phrase = { from, to: findPhraseEnd(terms, from, syntax) };
    const weight = weighPhrase(terms, phrase, firstWordIndex);
    const next = getTags(terms, phrase.to);
    // In the body, and as the object of a verb after it, only an announced dish is the title.
    const needsDish = isInBody || (next.finalVerb && !next.titleCue);
    if (weight > bestWeight && (!needsDish || weight >= WEIGHTS.dishWord + WEIGHTS.cue)) {
      title = phrase;
      bestWeight = weight;
    }
    from = phrase.to - 1;
  }
  return title;
}
