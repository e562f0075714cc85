import type { Syntax } from '../lexicon/types';
import { isAdjective, isDeterminer, isEdible, isNoteWord, isPause } from '../terms/predicates';
import type { Term, TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';

const MAX_TRAILING_NOTE_COUNT = 4;

/** Returns the end of "into thin strips" or "en cubos" at `from`, or `from` if there is none. */
function findShapeEnd(terms: TermList, from: number): number {
  if (!terms.getTags(from).preposition || terms.getTags(from).with) return from;
  const shapeIndex = terms.skipForward(from + 1, (tags) => isAdjective(tags) || tags.setting);
  return terms.getTags(shapeIndex).shape
    ? terms.skipForward(shapeIndex + 1, (tags) => tags.size)
    : from;
}

/** Returns the end of one note at `from`: "finely chopped", "to taste". */
function findNoteEnd(terms: TermList, from: number, syntax: Syntax): number {
  if (terms.getTags(from).remark) return from + 1;
  const to = terms.skipForward(from, (tags) => isNoteWord(tags) && !tags.food);
  const isDescription = terms.hasTerm({ from, to }, (tags) => !tags.manner);
  if (!isDescription) return syntax.headPosition === 'first' ? findShapeEnd(terms, from) : from;
  const next = terms.getTags(to);
  const describesNextFood = (isEdible(next) && !next.seasoning) || next.variety || next.equipment;
  // "die Butter heiß werden lassen"
  if (syntax.hasFinalInfinitives && (next.common || next.finalVerb)) return from;
  return syntax.headPosition === 'last' && describesNextFood ? from : findShapeEnd(terms, to);
}

/** Returns the end of "à l'huile" or "para quibe" after the mention in `range`. */
export function findKindEnd(terms: TermList, { from, to }: TermRange): number {
  const link = terms.getTags(to);
  if (!link.kindLink) return to;
  const hasArticle = terms.getTags(to + 1).definite;
  const nounIndex = hasArticle ? to + 2 : to + 1;
  const noun = terms.getTags(nounIndex);
  // In "ajoutez 2 œufs à la farine", the link belongs to the verb.
  const isDestination =
    link.quantifier || link.into || ((hasArticle || link.definite) && terms.getTags(from - 1).verb);
  const isKind =
    noun.unknown ||
    noun.dish ||
    (noun.product && !hasArticle && !isDeterminer(link)) ||
    (!isDestination && noun.food);
  return isKind && !(link.for && hasArticle)
    ? terms.skipForward(nounIndex + 1, (tags) => tags.unknown || tags.variety)
    : to;
}

/** Returns the end of the notes that follow a food name which ends at `from`. */
export function findTrailingNotesEnd(terms: TermList, from: number, syntax: Syntax): number {
  let to = from;
  for (let noteCount = 0; noteCount < MAX_TRAILING_NOTE_COUNT; noteCount += 1) {
    const noteFrom = terms.skipForward(to, (tags) => isPause(tags) || tags.and);
    const noteTo = findNoteEnd(terms, noteFrom, syntax);
    if (noteTo === noteFrom) break;
    to = noteTo;
  }
  return to;
}

/** Divides the terms of a noun phrase into the name and the words that belong in the note. */
export function separateNoteWords(
  terms: TermList,
  { from, to }: TermRange
): { nameTerms: Term[]; noteTerms: Term[] } {
  const nameTerms: Term[] = [];
  const noteTerms: Term[] = [];
  for (let index = from; index < to; index += 1) {
    const term = terms.getTerm(index);
    const isHyphenated = term.separator === '-' || terms.getTerm(index + 1).separator === '-';
    // "really ripe"
    const isIntensified = index > from && term.tags.variety && terms.getTags(index - 1).manner;
    const isNote =
      (isNoteWord(term.tags) || isIntensified) && !isEdible(term.tags) && !isHyphenated;
    (isNote ? noteTerms : nameTerms).push(term);
  }
  return { nameTerms, noteTerms };
}
