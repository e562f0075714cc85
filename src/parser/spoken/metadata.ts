import { LIMITS } from '../../utils/limits';
import { createTags, type Tags } from '../lexicon/tags';
import { isAdjective, isMeasure, isNoun, isPause } from '../terms/predicates';
import { updateTerm, type Term, type TermRange } from '../terms/term';
import { TermList } from '../terms/termList';
import type { RecipeMetadata } from '../types';

interface MetadataMatch extends TermRange {
  field: keyof RecipeMetadata;
  value: number;
}

const METADATA = createTags('metadata', 'punctuation', 'sentenceEnd');

/** A word that can lead up to a serving count or a time: "and it's enough for". */
function isLeadIn(tags: Tags): boolean {
  const isCue = tags.servingsCue || tags.servingsNoun || tags.for || tags.approximation;
  return isCue || tags.subject || tags.common || tags.manner || tags.and || isPause(tags);
}

function isCueLink(tags: Tags): boolean {
  return isPause(tags) || tags.approximation || tags.of || (tags.common && !tags.servingsCue);
}

/** Matches "serves 4", "for four people" or, before any ingredient, "for four". */
function matchServings(terms: TermList, index: number, isOpening: boolean): MetadataMatch | null {
  const { tags, unit, value } = terms.getTerm(index);
  if (unit !== null || value === null || value < 1 || value > LIMITS.servings) return null;
  const cue = terms.getTags(terms.skipBackward(index, isCueLink) - 1);
  const nounIndex = terms.skipForward(index + 1, isAdjective);
  const noun = terms.getTags(nounIndex);
  const from = terms.skipBackward(index, isLeadIn);
  const isCued = terms.hasTerm({ from, to: index }, (other) => other.servingsCue);
  const isBareCount = !tags.indefinite && !isNoun(noun) && !noun.of;
  const isSetOff =
    noun.sentenceEnd || terms.getTags(index - 2).sentenceEnd || terms.getTags(index - 2).dish;
  // "Makes 24 cookies."
  const isYield =
    cue.servingsCue &&
    noun.dish &&
    noun.plural &&
    terms.getTags(from - 1).sentenceEnd &&
    terms.getTags(nounIndex + 1).sentenceEnd;
  const hasNoun = noun.servingsNoun || isYield;
  const isServingCount = hasNoun
    ? !cue.into
    : isBareCount && (cue.servingsCue || (cue.for && (isOpening || isCued || isSetOff)));
  if (!isServingCount) return null;
  const to = hasNoun ? nounIndex + 1 : index + 1;
  return { field: 'servings', value: Math.floor(value), from, to };
}

/** Matches "prep time is 10 minutes" or "20 minutes of cooking time". */
function matchTime(terms: TermList, index: number, previousTo: number): MetadataMatch | null {
  const { value } = terms.getTerm(index);
  if (value === null) return null;
  const indexBefore = terms.skipBackward(index, isCueLink) - 1;
  const indexAfter = terms.skipForward(index + 1, (other) => other.preposition);
  for (const cueIndex of [indexBefore, indexAfter]) {
    const { prepTimeCue, cookTimeCue } = terms.getTags(cueIndex);
    if (cueIndex < previousTo || (!prepTimeCue && !cookTimeCue)) continue;
    return {
      field: prepTimeCue ? 'prepMin' : 'cookMin',
      value: Math.round(value / 60),
      from: terms.skipBackward(
        Math.min(index, cueIndex),
        (other) => isLeadIn(other) || other.definite
      ),
      to: Math.max(index, cueIndex) + 1,
    };
  }
  return null;
}

/** Matches the end of "10 minutes to prep and 30 to cook", with or without its time unit. */
function matchPairedCookTime(
  terms: TermList,
  index: number,
  previousTo: number
): MetadataMatch | null {
  const { tags, unit, value } = terms.getTerm(index);
  const followsPrepTime =
    terms.getTags(previousTo - 1).prepTimeCue && terms.skipBackward(index, isLeadIn) <= previousTo;
  const hasPurpose = terms.getTags(index + 1).preposition && !terms.getTags(index + 2).food;
  if (!followsPrepTime || !hasPurpose || value === null || unit !== null) return null;
  return {
    field: 'cookMin',
    value: Math.round(tags.duration ? value / 60 : value),
    from: previousTo,
    to: Math.min(index + 3, terms.length),
  };
}

/** Reads the servings and the prep and cook times, and replaces each phrase with a sentence end. */
export function extractMetadata(terms: TermList): { metadata: RecipeMetadata; terms: TermList } {
  const metadata: RecipeMetadata = { servings: null, prepMin: null, cookMin: null };
  const remaining: Term[] = [];
  let isOpening = true;
  let previousTo = 0;
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms.getTerm(index);
    let match: MetadataMatch | null = null;
    if (term.tags.amount) match = matchServings(terms, index, isOpening);
    if (term.tags.duration) match = matchTime(terms, index, previousTo);
    if (isMeasure(term.tags)) match ??= matchPairedCookTime(terms, index, previousTo);
    if (!match || metadata[match.field] !== null) {
      isOpening &&= term.unit === null || !term.tags.amount;
      remaining.push(term);
      continue;
    }
    metadata[match.field] = match.value;
    const from = Math.max(match.from, previousTo);
    const { end } = terms.getTerm(match.to - 1);
    remaining.length -= index - from;
    remaining.push(
      updateTerm(terms.getTerm(from), { tags: METADATA, text: '.', separator: '', end })
    );
    previousTo = match.to;
    index = match.to - 1;
  }
  return { metadata, terms: new TermList(remaining) };
}
