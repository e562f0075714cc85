import type { Tags } from '../lexicon/tags';
import { isPause } from '../terms/predicates';
import type { TermList } from '../terms/termList';
import { joinNotes } from '../text';
import { refineUnit } from './foodUnits';
import type { Mention } from './mentions';

function isAmountLink(tags: Tags): boolean {
  return !tags.amount && (isPause(tags) || tags.approximation || tags.discourse || tags.reminder);
}

/** Returns the index of an amount directly after `mention`, or null. */
function findAmountAfter(terms: TermList, mention: Mention): number | null {
  const index = terms.skipForward(mention.to, isAmountLink);
  if (terms.getTags(index).amount) return index;
  // "Oh, the cocoa! Six spoonfuls."
  const isOwnSentence = terms.getTags(index).sentenceEnd && terms.getTags(index + 2).punctuation;
  return isOwnSentence && terms.getTags(index + 1).amount ? index + 1 : null;
}

/** Whether the amount at `index`, which starts no mention, is complete without a noun. */
function isFreeAmount(terms: TermList, index: number): boolean {
  const { tags, unit, value } = terms.getTerm(index);
  const next = terms.getTags(index + 1);
  if (value === null || next.of) return false;
  if (tags.indefinite) return next.sentenceEnd && isPause(terms.getTags(index - 1));
  return unit !== null || next.punctuation || next.and || next.amount || next.methodCue;
}

/**
 * Returns, for each mention, whether it starts a chain "food amount food amount" that ends with a
 * free amount. Every amount in such a chain belongs to the food before it.
 */
function findAmountChains(terms: TermList, mentions: Mention[]): boolean[] {
  const startsChain = mentions.map(() => false);
  for (const [index, mention] of [...mentions.entries()].reverse()) {
    const amountIndex = findAmountAfter(terms, mention);
    if (amountIndex === null) continue;
    const next = mentions[index + 1];
    if (next?.from !== amountIndex) {
      startsChain[index] = isFreeAmount(terms, amountIndex);
    } else if (!terms.getTags(amountIndex + 1).of) {
      startsChain[index] = startsChain[index + 1] === true;
    }
  }
  return startsChain;
}

/** Gives each food without a quantity the amount that follows it: "flour, 250 grams". */
export function attachTrailingAmounts(terms: TermList, mentions: Mention[]): Mention[] {
  const startsChain = findAmountChains(terms, mentions);
  let claimedIndex = -1;
  return mentions.map((original, index) => {
    const lostAmount = original.from === claimedIndex;
    const mention = lostAmount
      ? { ...original, from: original.from + 1, quantity: null, unit: null }
      : original;
    const amountIndex = findAmountAfter(terms, mention);
    if (amountIndex === null) return mention;
    const { value, unit, note } = terms.getTerm(amountIndex);
    const leadFrom = terms.skipBackward(mention.from, (tags) => tags.punctuation);
    const opensList = terms.getTags(leadFrom - 1).listCue && amountIndex === mention.to;
    const continuesPattern =
      (lostAmount || (opensList && unit !== null)) && !terms.getTags(amountIndex + 1).of;
    const hasAmount = mention.unit !== null || mention.quantity !== null;
    if (hasAmount || !(startsChain[index] || continuesPattern)) return mention;
    claimedIndex = amountIndex;
    const to = amountIndex + 1;
    return {
      ...mention,
      to,
      quantity: value,
      unit: unit && refineUnit(unit, mention.nameTerms),
      note: joinNotes(note, mention.note),
    };
  });
}
