import type { Tags } from '../lexicon/tags';

/** Punctuation inside a sentence. */
export function isPause(tags: Tags): boolean {
  return tags.punctuation && !tags.sentenceEnd;
}

export function isDeterminer(tags: Tags): boolean {
  return tags.definite || tags.indefinite || tags.quantifier;
}

export function isAdjective(tags: Tags): boolean {
  return tags.variety || tags.size || tags.preparation;
}

/** A word that describes a food and belongs in its note. */
export function isNoteWord(tags: Tags): boolean {
  return tags.size || tags.preparation || tags.manner;
}

/** A noun that names something edible when it has a quantity. */
export function isEdible(tags: Tags): boolean {
  return tags.food || tags.foodPart || tags.hypernym || tags.water || tags.extract;
}

export function isNoun(tags: Tags): boolean {
  return isEdible(tags) || tags.product || tags.dish || tags.equipment || tags.shape;
}

/** A term that links or pads clauses and says nothing about the recipe. */
export function isConnective(tags: Tags): boolean {
  return tags.punctuation || tags.and || tags.discourse || tags.reminder;
}

export function isMeasure(tags: Tags): boolean {
  return tags.amount || tags.duration || tags.setting;
}

/** A term after which a new clause can start. */
export function endsClause(tags: Tags): boolean {
  return tags.punctuation || tags.and || tags.sequence || tags.methodCue;
}

/** A term that can start the direct object of a verb. */
export function startsObject(tags: Tags): boolean {
  return !tags.preposition && (tags.object || tags.definite || tags.amount);
}
