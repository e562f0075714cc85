import { LIMITS } from '../../utils/limits';
import { findBestMatch, identifyFood, MATCH, type FoodIdentity } from '../foods/identity';
import type { Mention } from '../foods/mentions';
import type { Lexicon } from '../lexicon/types';
import type { TermList } from '../terms/termList';
import type { ParsedIngredient } from '../types';
import type { Candidate } from './candidates';

interface Row extends Candidate {
  identity: FoodIdentity;
}

/** Whether `mention`, which has a quantity, restates or takes a part of the amount in `row`. */
function reusesAmount(mention: Mention, row: Row, isListed: boolean): boolean {
  if (isListed) return false;
  const isWater = mention.nameTerms.some(({ tags }) => tags.water);
  const isSameAmount =
    mention.quantity === row.mention.quantity && mention.unit === row.mention.unit;
  return mention.isDefinite || (row.isListed && (isSameAmount || !isWater));
}

/** Returns the weakest match with `row` at which a food without a quantity refers back to it. */
function getMinReferenceRank({ mention, identity, isListed }: Row, row: Row): number {
  if (isListed) return MATCH.exact;
  const isHypernym = identity.hypernymGroups.length > 0;
  if (!mention.isDefinite) {
    const canBeUnlistedMember = isHypernym && row.isListed && row.identity.coreWords.length === 0;
    return canBeUnlistedMember ? MATCH.sameGroup : MATCH.hypernym;
  }
  if (mention.nameTerms.every(({ tags }) => tags.seasoning)) return MATCH.sharedWord;
  return row.isListed || isHypernym ? MATCH.sameGroup : MATCH.sharedWord;
}

function countWords({ name }: Mention): number {
  return name.split(' ').length;
}

function addCandidate(rows: Row[], { mention, isListed }: Candidate, lexicon: Lexicon): void {
  const identity = identifyFood(mention.nameTerms, lexicon);
  // An item of a list with its own quantity can only complete a row that has none.
  const isListedAmount = isListed && mention.quantity !== null;
  const earlierRows = isListedAmount
    ? rows.filter((other) => other.mention.quantity === null)
    : rows;
  const { item: row, rank } = findBestMatch(identity, earlierRows, lexicon);
  const newRow = { mention, identity, isListed };
  if (!row) {
    rows.push(newRow);
  } else if (mention.quantity === null) {
    if (rank < getMinReferenceRank(newRow, row)) rows.push(newRow);
  } else if (rank >= MATCH.partial && row.mention.quantity === null) {
    // "Add the flour. You need 200 grams of flour."
    const { name } = countWords(mention) >= countWords(row.mention) ? mention : row.mention;
    row.mention = { ...mention, name, note: mention.note ?? row.mention.note };
  } else if (
    rank < (mention.isDefinite ? MATCH.sharedWord : MATCH.partial) ||
    !reusesAmount(mention, row, isListed)
  ) {
    rows.push(newRow);
  }
}

function createIngredient(terms: TermList, mention: Mention, lexicon: Lexicon): ParsedIngredient {
  const { quantity, unit, name, note, from, nameTerms } = mention;
  const startsSentence =
    terms.getTags(from - 1).sentenceEnd && terms.getTerm(from) === nameTerms[0];
  const keepsCase =
    !startsSentence || lexicon.syntax.hasCompoundNouns || terms.getTags(from).unknown;
  // "Good pinch of salt" omits its article; "a few drops" has no quantity.
  const omitsArticle = unit !== null && !terms.getTags(from - 1).quantifier;
  return {
    quantity: quantity ?? (omitsArticle ? 1 : null),
    unit,
    name: keepsCase ? name : name.charAt(0).toLowerCase() + name.slice(1),
    note,
  };
}

/** Returns each food once, in order of first mention, and the mentions past the row limit. */
export function collectIngredients(
  terms: TermList,
  candidates: Candidate[],
  lexicon: Lexicon
): { ingredients: ParsedIngredient[]; overflow: Mention[] } {
  const rows: Row[] = [];
  const overflow: Mention[] = [];
  for (const candidate of candidates) {
    if (rows.length < LIMITS.ingredientCount) addCandidate(rows, candidate, lexicon);
    else overflow.push(candidate.mention);
  }
  const ingredients = rows.map(({ mention }) => createIngredient(terms, mention, lexicon));
  return { ingredients, overflow };
}
