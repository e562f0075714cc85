import { LIMITS } from '../../utils/limits';
import { identifyFood, MATCH, rankMatch, type FoodIdentity } from '../foods/identity';
import type { Mention } from '../foods/mentions';
import type { Lexicon } from '../lexicon/types';
import { isDeterminer } from '../terms/predicates';
import { getTags, getTerm, skipBackward, type Term } from '../terms/term';
import type { ParsedIngredient } from '../types';
import type { Clause } from './clauses';

interface Row {
  mention: Mention;
  identity: FoodIdentity;
  isListed: boolean;
}

/** Whether `mention` names something that the cook must have, supposing that it is new. */
function isRequiredFood(terms: Term[], mention: Mention): boolean {
  const { nameTerms, quantity, unit, isDefinite, from, to } = mention;
  const lead = getTags(
    terms,
    skipBackward(terms, from, (tags) => isDeterminer(tags) || tags.of) - 1
  );
  if (unit !== null) return quantity !== null || !nameTerms.some(({ tags }) => tags.water);
  const isCounted = quantity !== null && !getTags(terms, from).indefinite;
  if (isCounted) return true;
  if (lead.negation || nameTerms.some(({ tags }) => tags.water)) return false;
  const next = getTags(terms, to);
  const isProduct = nameTerms.every(({ tags }) => tags.product || !tags.food) || next.product;
  if (isProduct && (isDefinite || quantity !== null)) return false;
  if (lead.for && isDefinite) return false;
  return nameTerms.some(({ tags }) => tags.food);
}

/** Whether `mention`, which has a quantity, restates or takes a part of the amount in `row`. */
function reusesAmount(mention: Mention, row: Row, isListed: boolean): boolean {
  if (isListed) return false;
  const isWater = mention.nameTerms.some(({ tags }) => tags.water);
  const isSameAmount =
    mention.quantity === row.mention.quantity && mention.unit === row.mention.unit;
  return mention.isDefinite || (row.isListed && (isSameAmount || !isWater));
}

function findBestRow(rows: Row[], identity: FoodIdentity, lexicon: Lexicon): [Row | null, number] {
  let best: [Row | null, number] = [null, MATCH.none];
  for (const row of rows) {
    const rank = rankMatch(identity, row.identity, lexicon);
    if (rank === MATCH.exact) return [row, rank];
    if (rank > best[1]) best = [row, rank];
  }
  return best;
}

function addMention(rows: Row[], mention: Mention, isListed: boolean, lexicon: Lexicon): void {
  const identity = identifyFood(mention.nameTerms, lexicon);
  const [row, rank] = findBestRow(rows, identity, lexicon);
  const newRow = { mention, identity, isListed };
  if (!row) {
    rows.push(newRow);
  } else if (mention.quantity === null) {
    const isSeasoning = mention.nameTerms.every(({ tags }) => tags.seasoning);
    const definiteRank = mention.isDefinite && !isSeasoning ? MATCH.sharedWord : MATCH.hypernym;
    if (rank < (isListed ? MATCH.exact : definiteRank)) rows.push(newRow);
  } else if (rank >= MATCH.partial && row.mention.quantity === null) {
    const { quantity, unit, note } = mention;
    row.mention = { ...row.mention, quantity, unit, note: note ?? row.mention.note };
  } else if (
    !(rank >= MATCH.partial || mention.isDefinite) ||
    !reusesAmount(mention, row, isListed)
  ) {
    rows.push(newRow);
  }
}

function createIngredient(terms: Term[], mention: Mention, lexicon: Lexicon): ParsedIngredient {
  const { quantity, unit, name, note, from, nameTerms } = mention;
  const startsSentence =
    getTags(terms, from - 1).sentenceEnd && getTerm(terms, from) === nameTerms[0];
  const keepsCase =
    !startsSentence || lexicon.syntax.hasCompoundNouns || getTags(terms, from).unknown;
  return {
    quantity,
    unit,
    name: keepsCase ? name : name.charAt(0).toLowerCase() + name.slice(1),
    note,
  };
}

/** Returns each food once, in order of first mention, and the mentions past the row limit. */
export function collectIngredients(
  terms: Term[],
  clauses: Clause[],
  lexicon: Lexicon
): { ingredients: ParsedIngredient[]; overflow: Mention[] } {
  const rows: Row[] = [];
  const overflow: Mention[] = [];
  for (const { kind, mentions } of clauses) {
    for (const mention of mentions) {
      if (kind === 'aside' || !isRequiredFood(terms, mention)) continue;
      if (rows.length < LIMITS.ingredientCount) addMention(rows, mention, kind === 'list', lexicon);
      else overflow.push(mention);
    }
  }
  const ingredients = rows.map(({ mention }) => createIngredient(terms, mention, lexicon));
  return { ingredients, overflow };
}
