import type { Syntax } from '../lexicon/types';
import { isAdjective, isDeterminer, isEdible, isNoteWord, isPause } from '../terms/predicates';
import { getTags, getTerm, hasTerm, skipForward, type Term, type TermRange } from '../terms/term';

const MAX_TRAILING_NOTE_COUNT = 4;

/** Returns the end of "into thin strips" or "en cubos" at `from`, or `from` if there is none. */
function findShapeEnd(terms: Term[], from: number): number {
  if (!getTags(terms, from).preposition || getTags(terms, from).with) return from;
  const shapeIndex = skipForward(terms, from + 1, (tags) => isAdjective(tags) || tags.setting);
  return getTags(terms, shapeIndex).shape
    ? skipForward(terms, shapeIndex + 1, (tags) => tags.size)
    : from;
}

/** Returns the end of one note at `from`: "finely chopped", "to taste". */
function findNoteEnd(terms: Term[], from: number, syntax: Syntax): number {
  if (getTags(terms, from).remark) return from + 1;
  const to = skipForward(terms, from, (tags) => isNoteWord(tags) && !tags.food);
  const isDescription = hasTerm(terms, { from, to }, (tags) => !tags.manner);
  if (!isDescription) return syntax.headPosition === 'first' ? findShapeEnd(terms, from) : from;
  const next = getTags(terms, to);
  const describesNextFood = (isEdible(next) && !next.seasoning) || next.variety || next.equipment;
  // "die Butter heiß werden lassen"
  if (syntax.hasFinalInfinitives && (next.common || next.finalVerb)) return from;
  return syntax.headPosition === 'last' && describesNextFood ? from : findShapeEnd(terms, to);
}

/** Returns the end of "à l'huile" or "para quibe" after the mention in `range`. */
export function findKindEnd(terms: Term[], { from, to }: TermRange): number {
  const link = getTags(terms, to);
  if (!link.kindLink) return to;
  const hasArticle = getTags(terms, to + 1).definite;
  const nounIndex = hasArticle ? to + 2 : to + 1;
  const noun = getTags(terms, nounIndex);
  // In "ajoutez 2 œufs à la farine", the link belongs to the verb.
  const isDestination =
    link.quantifier ||
    link.into ||
    ((hasArticle || link.definite) && getTags(terms, from - 1).verb);
  const isKind =
    noun.unknown ||
    noun.dish ||
    (noun.product && !hasArticle && !isDeterminer(link)) ||
    (!isDestination && noun.food);
  return isKind && !(link.for && hasArticle)
    ? skipForward(terms, nounIndex + 1, (tags) => tags.unknown || tags.variety)
    : to;
}

/** Returns the end of the notes that follow a food name which ends at `from`. */
export function findTrailingNotesEnd(terms: Term[], from: number, syntax: Syntax): number {
  let to = from;
  for (let noteCount = 0; noteCount < MAX_TRAILING_NOTE_COUNT; noteCount += 1) {
    const noteFrom = skipForward(terms, to, (tags) => isPause(tags) || tags.and);
    const noteTo = findNoteEnd(terms, noteFrom, syntax);
    if (noteTo === noteFrom) break;
    to = noteTo;
  }
  return to;
}

/** Divides the terms of a noun phrase into the name and the words that belong in the note. */
export function separateNoteWords(
  terms: Term[],
  { from, to }: TermRange
): { nameTerms: Term[]; noteTerms: Term[] } {
  const nameTerms: Term[] = [];
  const noteTerms: Term[] = [];
  for (let index = from; index < to; index += 1) {
    const term = getTerm(terms, index);
    const isHyphenated = term.separator === '-' || getTerm(terms, index + 1).separator === '-';
    const isNote = isNoteWord(term.tags) && !isEdible(term.tags) && !isHyphenated;
    (isNote ? noteTerms : nameTerms).push(term);
  }
  return { nameTerms, noteTerms };
}
