import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isAdjective, isConnective, isDeterminer, isMeasure, isNoun } from '../terms/predicates';
import { isCapitalized, type TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
import {
  isLatePosition,
  weighCandidate,
  type Position,
  type TitleCandidate,
} from './titleEvidence';
import { findTitlePhrase, isTitleWord } from './titlePhrases';

interface Title extends TermRange {
  /** The title with its lead-in, which is no part of the ingredients or the method. */
  announcement: TermRange;
}

/** Without a naming cue, the dish is named within this many terms of the start, or of the end. */
const MAX_OPENING_LENGTH = 48;
const MAX_CLOSING_LENGTH = 24;
/** An article can stand between a naming cue and the name. */
const MAX_CUE_DISTANCE = 2;
/** No phrase in the method replaces a listed dish or food that has this weight. */
const MIN_CONCLUSIVE_WEIGHT = 8;
/** A longer first sentence without a listed dish is small talk. */
const MAX_UNLISTED_TITLE_LENGTH = 5;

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

/** Whether the term at `index` measures a food, unlike "80 kilos in all" or "40 g of protein". */
function isIngredientAmount(terms: TermList, index: number): boolean {
  const { tags, unit, value } = terms.getTerm(index);
  if (!tags.amount || value === null) return false;
  const nounIndex = terms.skipForward(index + 1, isAdjective);
  const noun = terms.getTags(nounIndex);
  if (unit === null) return !tags.indefinite && noun.food;
  const head = noun.of ? terms.getTags(nounIndex + 1) : noun;
  return !noun.definite && (head.food || !(head.nonFood || head.untimedCue));
}

/** Returns the position of the words after the term at `index`, which is at `position`. */
function advancePosition(terms: TermList, index: number, position: Position): Position {
  if (isLatePosition(position)) {
    return terms.length - index > MAX_CLOSING_LENGTH ? 'body' : 'closing';
  }
  const tags = terms.getTags(index);
  const previous = terms.getTags(index - 1);
  const noun = terms.getTags(terms.skipForward(index + 1, isAdjective));
  if (isIngredientAmount(terms, index)) return 'body';
  const isCookingVerb = tags.verb && !tags.inferredVerb && !tags.titleCue && !tags.correction;
  const isInstruction = isCookingVerb && !previous.aside && !previous.subordinator;
  if (isInstruction || (tags.listCue && !noun.for)) return 'afterVerb';
  return position === 'first' && !isOpeningWord(tags) ? 'opening' : position;
}

/** "Aunt Jo" */
function isPersonName(terms: TermList, index: number, syntax: Syntax): boolean {
  const term = terms.getTerm(index);
  const followsRelative = terms.getTags(index - 1).aside && !syntax.hasCompoundNouns;
  return followsRelative && term.tags.unknown && isCapitalized(term);
}

function listCandidates(terms: TermList, syntax: Syntax): TitleCandidate[] {
  const candidates: TitleCandidate[] = [];
  let position: Position = 'first';
  let phraseTo = 0;
  let cueIndex = 0;
  terms.items.forEach((term, index) => {
    if (term.tags.namingCue) cueIndex = index;
    const isNearEdge = index < MAX_OPENING_LENGTH || position === 'closing';
    const isInScope = index >= phraseTo && (isNearEdge || index - cueIndex <= MAX_CUE_DISTANCE);
    if (isInScope && isTitleWord(term.tags) && !isPersonName(terms, index, syntax)) {
      const { from, to } = findTitlePhrase(terms, index, syntax);
      candidates.push({ from, to, position });
      phraseTo = to;
    }
    position = advancePosition(terms, index, position);
  });
  return candidates;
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
  // The duration in "15 minute noodles" is part of the name.
  const nameFrom = terms.getTags(0).duration ? 1 : 0;
  const range = { from: 0, to: terms.skipForward(nameFrom, canBeInHeadline) };
  const first = terms.getTags(nameFrom);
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
  const isShort = to > from && to - from <= MAX_UNLISTED_TITLE_LENGTH;
  return isShort && isComplete ? { from, to, announcement: { from: 0, to } } : NO_TITLE;
}

function findAnnouncement(terms: TermList, { from, to, position }: TitleCandidate): TermRange {
  const announcement = { from: terms.skipBackward(from, isLeadInWord), to };
  // In "I had a cauliflower", the title is an ingredient too.
  const isIngredient =
    terms.getTags(from - 1).amount &&
    position !== 'first' &&
    !terms.hasTerm(announcement, (tags) => tags.dish || tags.titleCue);
  return isIngredient || isLatePosition(position) ? NO_TITLE.announcement : announcement;
}

/** Finds the name of the dish, or an empty range if the cook names none. */
export function findTitle(terms: TermList, syntax: Syntax): Title {
  const headline = matchHeadline(terms);
  if (headline) return { ...headline, announcement: headline };
  let best: TitleCandidate | null = null;
  let bestWeight = 0;
  for (const candidate of listCandidates(terms, syntax)) {
    const isConclusive =
      best &&
      bestWeight >= MIN_CONCLUSIVE_WEIGHT &&
      terms.hasTerm(best, (tags) => tags.dish || tags.food);
    if (isConclusive && isLatePosition(candidate.position)) break;
    const weight = weighCandidate(terms, candidate, syntax);
    if (weight <= bestWeight) continue;
    best = candidate;
    bestWeight = weight;
  }
  if (!best) return matchFirstSentence(terms);
  return { from: best.from, to: best.to, announcement: findAnnouncement(terms, best) };
}
