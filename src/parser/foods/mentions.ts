import type { Syntax } from '../lexicon/types';
import { isAdjective, isDeterminer, isEdible, isPause } from '../terms/predicates';
import {
  getTags,
  getTerm,
  hasTerm,
  joinTerms,
  skipBackward,
  skipForward,
  type Term,
  type TermRange,
} from '../terms/term';
import { joinNotes } from '../text';
import type { ParsedIngredient } from '../types';
import { isPortionUnit } from '../units';
import { findNameEnd } from './names';
import { findTrailingNotesEnd, separateNoteWords } from './notes';

/** One occurrence of a food in the text, with its amount and notes. */
export interface Mention extends TermRange, ParsedIngredient {
  nameTerms: Term[];
  /** The cook said "the", so the food may have been named before. */
  isDefinite: boolean;
}

/** Whether a number without a unit at `index` can count a food that the lexicon lacks. */
function canCountUnknownFood(terms: Term[], index: number): boolean {
  const previous = getTags(terms, index - 1);
  if (getTags(terms, index).indefinite) {
    const listIndex = skipBackward(terms, index, (tags) => isPause(tags) || tags.and);
    const item = getTags(terms, listIndex - 1);
    return item.listCue || (item.food && listIndex < index);
  }
  return previous.with || !(previous.preposition || previous.approximation || previous.titleCue);
}

function isFoodName(terms: Term[], name: TermRange, amount: Term | null, from: number): boolean {
  if (!amount) return hasTerm(terms, name, isEdible);
  if (amount.unit) return true;
  const next = getTags(terms, name.to);
  if (hasTerm(terms, name, isEdible)) return !next.equipment || next.unit;
  const isUnknown = !hasTerm(terms, name, (tags) => tags.product || tags.dish);
  return isUnknown && !next.equipment && !next.shape && canCountUnknownFood(terms, from);
}

/** Matches an optional amount and a food name: "2 large cloves of garlic", "2 garlic cloves". */
function matchNounPhrase(terms: Term[], from: number, syntax: Syntax): Mention | null {
  const first = getTerm(terms, from);
  const amount = first.tags.amount ? first : null;
  const nameFrom = amount
    ? skipForward(terms, from + 1, (tags) => tags.of || tags.definite || tags.additional)
    : from;
  const name = { from: nameFrom, to: findNameEnd(terms, nameFrom, amount !== null, syntax) };
  if (name.to === nameFrom || !isFoodName(terms, name, amount, from)) return null;
  const hasArticle = hasTerm(terms, { from: from + 1, to: nameFrom }, (tags) => tags.definite);
  // In "at 180 the chicken", the number does not count the food.
  if (hasArticle && !amount?.unit && !getTags(terms, from + 1).of) return null;
  const { nameTerms, noteTerms } = separateNoteWords(terms, name);
  const next = getTerm(terms, name.to);
  const hasTrailingUnit =
    amount?.unit === null &&
    syntax.headPosition === 'last' &&
    next.tags.unit &&
    isPortionUnit(next.unit);
  return {
    from,
    to: hasTrailingUnit ? name.to + 1 : name.to,
    quantity: amount?.value ?? null,
    unit: hasTrailingUnit ? next.unit : (amount?.unit ?? null),
    name: joinTerms(nameTerms),
    note: joinNotes(amount?.note, joinTerms(noteTerms)),
    nameTerms,
    isDefinite: hasArticle || getTags(terms, from - 1).definite,
  };
}

/** Matches "zest and juice of half a lemon" as the lemon, with the extracts in its note. */
function matchExtract(terms: Term[], from: number, syntax: Syntax): Mention | null {
  if (!getTags(terms, from).extract) return null;
  const to = skipForward(
    terms,
    from,
    (tags) => tags.extract || tags.and || tags.definite || isAdjective(tags)
  );
  const hasLink = getTags(terms, to).of;
  const amountIndex = hasLink ? to + 1 : to;
  // German has a genitive instead of "of": "der Saft einer Zitrone".
  const isGenitive = syntax.hasCompoundNouns && getTags(terms, to - 1).extract;
  if (!(hasLink || isGenitive) || !getTags(terms, amountIndex).amount) return null;
  const source = matchNounPhrase(terms, amountIndex, syntax);
  return (
    source && { ...source, from, note: joinNotes(joinTerms(terms, { from, to }), source.note) }
  );
}

/** Returns the end of "or margarine" at `from`, or `from` if no alternative follows. */
function findAlternativeEnd(terms: Term[], from: number, syntax: Syntax): number {
  const linkIndex = skipForward(terms, from, isPause);
  if (!getTags(terms, linkIndex).or) return from;
  const foodIndex = skipForward(
    terms,
    linkIndex + 1,
    (tags) =>
      !tags.amount && (isDeterminer(tags) || tags.preposition || tags.common || tags.preverb)
  );
  return matchNounPhrase(terms, foodIndex, syntax)?.to ?? from;
}

/** Matches the mention that starts at `from`, with the notes and the alternative after it. */
export function matchMention(terms: Term[], from: number, syntax: Syntax): Mention | null {
  const tags = getTags(terms, from);
  if (!tags.amount && !tags.unknown && !isEdible(tags) && !isAdjective(tags)) return null;
  const mention = matchExtract(terms, from, syntax) ?? matchNounPhrase(terms, from, syntax);
  if (!mention) return null;
  const to = findAlternativeEnd(terms, findTrailingNotesEnd(terms, mention.to, syntax), syntax);
  const noteFrom = skipForward(terms, mention.to, (other) => isPause(other) || other.and);
  mention.note = joinNotes(mention.note, joinTerms(terms, { from: noteFrom, to }));
  mention.to = to;
  return mention;
}

export function findMentions(terms: Term[], syntax: Syntax): Mention[] {
  const mentions: Mention[] = [];
  let previous: Mention | undefined;
  for (let index = 0; index < terms.length; index += 1) {
    const mention = matchMention(terms, index, syntax);
    if (!mention) continue;
    // One article covers a whole series: "the butter, sugar and eggs".
    const linkFrom = skipBackward(terms, index, (tags) => isPause(tags) || tags.and);
    if (previous?.isDefinite && previous.to === linkFrom && mention.quantity === null) {
      mention.isDefinite = true;
    }
    mentions.push(mention);
    previous = mention;
    index = mention.to - 1;
  }
  return mentions;
}
