import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isAdjective, isDeterminer, isEdible, isPause } from '../terms/predicates';
import { isCapitalized, joinTerms, type Term, type TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
import { joinNotes } from '../text';
import type { ParsedIngredient } from '../types';
import { isExactUnit, isPortionUnit } from '../units';
import { inferOmittedUnit, refineUnit } from './foodUnits';
import { findNameEnd } from './names';
import { findKindEnd, findTrailingNotesEnd, separateNoteWords } from './notes';

/** One occurrence of a food in the text, with its amount and notes. */
export interface Mention extends TermRange, ParsedIngredient {
  nameTerms: Term[];
  /** The cook said "the", so the food may have been named before. */
  isDefinite: boolean;
}

export function hasQuantity(mention: Mention): boolean {
  return mention.quantity !== null;
}

function isNameLink(tags: Tags): boolean {
  return tags.of || tags.definite || tags.additional || tags.distributive;
}

/** Whether a number without a unit at `index` can count a food that the lexicon lacks. */
function canCountUnknownFood(terms: TermList, index: number): boolean {
  const previous = terms.getTags(index - 1);
  const { tags: amount, value } = terms.getTerm(index);
  // "A" and "third" come before many other nouns, so they count only in a list.
  if (amount.indefinite || (!amount.digits && (value ?? 0) < 1)) {
    const listIndex = terms.skipBackward(index, (tags) => isPause(tags) || tags.and);
    const item = terms.getTags(listIndex - 1);
    return item.listCue || (item.food && listIndex < index);
  }
  return (
    previous.with ||
    previous.preverb ||
    !(
      previous.preposition ||
      previous.approximation ||
      previous.titleCue ||
      previous.definite ||
      previous.common ||
      previous.aside
    )
  );
}

/** Whether the words in `name` are a food, given the amount at `from` if there is one. */
function isFoodName(terms: TermList, name: TermRange, from: number, syntax: Syntax): boolean {
  const { tags, value, unit } = terms.getTerm(from);
  if (!tags.amount || value === null) return terms.hasTerm(name, isEdible);
  if (unit) {
    if (isExactUnit(unit) || terms.hasTerm(name, isEdible)) return true;
    // Unlisted words after "un verre" or "9 Stück" are a food only in the form of a noun.
    if (syntax.hasCompoundNouns) return isCapitalized(terms.getTerm(name.to - 1));
    return syntax.headPosition === 'last' || terms.getTags(from + 1).of;
  }
  if (terms.hasTerm(name, (word) => word.food || (isEdible(word) && !word.shape))) return true;
  const next = terms.getTags(name.to);
  const isUnknown = !terms.hasTerm(name, (word) => word.product || word.dish || word.shape);
  return isUnknown && !next.equipment && !next.shape && canCountUnknownFood(terms, from);
}

/** Returns the end of the words between an amount and its food: "9-inch", "ears" in "ears of". */
function findPortionEnd(terms: TermList, from: number, syntax: Syntax): number {
  const index = terms.skipForward(from, (tags) => tags.size);
  const tags = terms.getTags(index);
  const isPortion = (tags.unknown || tags.shape || tags.product) && !isEdible(tags);
  const hasFood = terms.getTags(index + 1).of && syntax.headPosition === 'last';
  return tags.setting || (isPortion && hasFood) ? index + 1 : from;
}

/** Matches an optional amount and a food name: "2 large cloves of garlic", "2 garlic cloves". */
function matchNounPhrase(terms: TermList, from: number, syntax: Syntax): Mention | null {
  const first = terms.getTerm(from);
  const previous = terms.getTags(from - 1);
  const amount = first.tags.amount ? first : null;
  const portion = { from: from + 1, to: amount ? findPortionEnd(terms, from + 1, syntax) : from };
  const nameFrom = amount ? terms.skipForward(portion.to, isNameLink) : from;
  const name = {
    from: nameFrom,
    to: findNameEnd(
      terms,
      nameFrom,
      amount !== null || (previous.quantifier && !previous.kindLink),
      syntax
    ),
  };
  if (name.to === nameFrom || !isFoodName(terms, name, from, syntax)) return null;
  const hasArticle = terms.hasTerm({ from: from + 1, to: nameFrom }, (tags) => tags.definite);
  // In "at 180 the chicken", the number does not count the food.
  if (hasArticle && !terms.getTags(portion.to).of) return null;
  const { nameTerms, noteTerms } = separateNoteWords(terms, name);
  const next = terms.getTerm(name.to);
  const hasTrailingUnit =
    amount?.unit === null &&
    syntax.headPosition === 'last' &&
    next.tags.unit &&
    isPortionUnit(next.unit);
  const unit = hasTrailingUnit ? next.unit : (amount?.unit ?? null);
  return {
    from,
    to: hasTrailingUnit ? name.to + 1 : name.to,
    quantity: amount?.value ?? null,
    unit: unit && refineUnit(unit, nameTerms),
    name: joinTerms(nameTerms),
    note: joinNotes(amount?.note, terms.getText(portion), joinTerms(noteTerms)),
    nameTerms,
    isDefinite: hasArticle || (previous.definite && !previous.discourse),
  };
}

/** Matches "zest and juice of half a lemon" as the lemon, with the extracts in its note. */
function matchExtract(terms: TermList, from: number, syntax: Syntax): Mention | null {
  if (!terms.getTags(from).extract) return null;
  const to = terms.skipForward(
    from,
    (tags) => tags.extract || tags.and || tags.definite || isAdjective(tags)
  );
  const hasLink = terms.getTags(to).of;
  const amountIndex = hasLink ? to + 1 : to;
  // German has a genitive instead of "of": "der Saft einer Zitrone".
  const isGenitive = syntax.hasCompoundNouns && terms.getTags(to - 1).extract;
  if (!(hasLink || isGenitive) || !terms.getTags(amountIndex).amount) return null;
  const source = matchNounPhrase(terms, amountIndex, syntax);
  return source && { ...source, from, note: joinNotes(terms.getText({ from, to }), source.note) };
}

/** Returns the end of "or margarine" at `from`, or `from` if no alternative follows. */
function findAlternativeEnd(terms: TermList, from: number, syntax: Syntax): number {
  const linkIndex = terms.skipForward(from, isPause);
  if (!terms.getTags(linkIndex).or) return from;
  const foodIndex = terms.skipForward(
    linkIndex + 1,
    (tags) =>
      !tags.amount && (isDeterminer(tags) || tags.preposition || tags.common || tags.preverb)
  );
  return matchNounPhrase(terms, foodIndex, syntax)?.to ?? from;
}

/** Matches the mention that starts at `from`, with the notes and the alternative after it. */
export function matchMention(terms: TermList, from: number, syntax: Syntax): Mention | null {
  const mention = matchExtract(terms, from, syntax) ?? matchNounPhrase(terms, from, syntax);
  if (!mention) return null;
  const to = findAlternativeEnd(
    terms,
    findTrailingNotesEnd(terms, findKindEnd(terms, mention), syntax),
    syntax
  );
  const noteFrom = terms.skipForward(mention.to, (other) => isPause(other) || other.and);
  // "2% milk"
  const { text: previousText } = terms.getTerm(from - 1);
  const percentage = previousText.endsWith('%') ? previousText : null;
  mention.note = joinNotes(percentage, mention.note, terms.getText({ from: noteFrom, to }));
  mention.to = to;
  return mention;
}

/** Whether `mention` is one of the foods in "a teaspoon each of cumin, mace and coriander". */
function hasDistributedAmount(terms: TermList, mention: Mention): boolean {
  if (mention.quantity === null) return false;
  const isInherited = !terms.hasTerm(mention, (tags) => tags.amount);
  const context = { from: mention.from - 1, to: mention.from + 2 };
  return isInherited || terms.hasTerm(context, (tags) => tags.distributive);
}

/** Completes `mention` with what the cook said once for it and for the mention before it. */
function resolveEllipsis(
  terms: TermList,
  mention: Mention,
  previous: Mention,
  syntax: Syntax
): void {
  if (mention.quantity !== null) {
    // "500 gramos de harina y 200 de azúcar"
    const omitsUnit = terms.getTags(mention.from).cardinal && terms.getTags(mention.from + 1).of;
    if (omitsUnit && !mention.isDefinite) {
      mention.unit ??= inferOmittedUnit(mention.quantity, previous.unit);
    }
    return;
  }
  const isCoordinated =
    previous.to === terms.skipBackward(mention.from, (tags) => isPause(tags) || tags.and);
  // "the butter, sugar and eggs"
  mention.isDefinite ||= isCoordinated && previous.isDefinite && syntax.headPosition === 'last';
  const sharesAmount = isCoordinated && hasDistributedAmount(terms, previous);
  if (sharesAmount || terms.getTags(mention.from - 1).sameAmount) {
    mention.quantity = previous.quantity;
    mention.unit = previous.unit;
  }
}

function canStartMention(tags: Tags, syntax: Syntax): boolean {
  if (tags.unknown) return tags.food || syntax.headPosition === 'last';
  return tags.amount || isEdible(tags) || isAdjective(tags);
}

/** Returns every mention of a food in `terms`, in order. */
export function findMentions(terms: TermList, syntax: Syntax): Mention[] {
  const mentions: Mention[] = [];
  let previous: Mention | undefined;
  terms.items.forEach(({ tags }, index) => {
    if (index < (previous?.to ?? 0) || !canStartMention(tags, syntax)) return;
    const mention = matchMention(terms, index, syntax);
    if (!mention) return;
    if (previous) resolveEllipsis(terms, mention, previous, syntax);
    mentions.push(mention);
    previous = mention;
  });
  return mentions;
}
