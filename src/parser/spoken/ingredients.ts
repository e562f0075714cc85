import { LIMITS } from '../../utils/limits';
import { identifyFood, MATCH, rankMatch, type FoodIdentity } from '../foods/identity';
import type { Mention } from '../foods/mentions';
import type { Lexicon } from '../lexicon/types';
import { isDeterminer, isEdible } from '../terms/predicates';
import { getTags, getTerm, skipBackward, type Term } from '../terms/term';
import type { ParsedIngredient } from '../types';
import type { Clause } from './clauses';

const MAX_DEPENDENT_CLAUSE_LEAD = 2;
const MIN_LIST_LENGTH = 3;

interface Row {
  mention: Mention;
  identity: FoodIdentity;
  isListed: boolean;
}

/** Whether the term at `index` is in a clause that describes a result: "until it forms a caramel". */
function isInDependentClause(terms: Term[], index: number): boolean {
  const from = skipBackward(
    terms,
    index,
    (tags) =>
      !(
        tags.subordinator ||
        tags.punctuation ||
        tags.and ||
        tags.with ||
        tags.verb ||
        tags.sequence ||
        tags.food
      )
  );
  return index - from <= MAX_DEPENDENT_CLAUSE_LEAD && getTags(terms, from - 1).subordinator;
}

/** Whether `mention` names something that the cook must have, supposing that it is new. */
function isRequiredFood(terms: Term[], mention: Mention, isListed: boolean): boolean {
  const { nameTerms, quantity, unit, isDefinite, from, to } = mention;
  const isWater = nameTerms.some(({ tags }) => tags.water);
  if (unit !== null) return quantity !== null || !isWater;
  const lead = getTags(
    terms,
    skipBackward(terms, from, (tags) => isDeterminer(tags) || tags.of || tags.approximation) - 1
  );
  const next = getTags(terms, to);
  if ((lead.shapingCue && !lead.equipment) || (next.shapingCue && next.finalVerb)) return false;
  if (quantity !== null && !getTags(terms, from).indefinite) return true;
  if (isWater || lead.negation || (lead.for && isDefinite)) return false;
  if (isListed) return quantity !== null || nameTerms.some(({ tags }) => tags.food);
  const isProduct =
    nameTerms.every(({ tags }) => tags.product || !tags.food) || (next.product && !next.food);
  const isCounted =
    quantity !== null &&
    nameTerms.some(
      ({ tags, groups }) => tags.unknown || (tags.foodPart && (groups.length > 0 || !tags.product))
    );
  if (isCounted) return true;
  if (isProduct && (isDefinite || quantity !== null)) return false;
  return nameTerms.some(({ tags }) => tags.food) && !isInDependentClause(terms, from);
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

/** Returns the weakest match with `row` at which a food without a quantity refers back to it. */
function getMinReferenceRank({ mention, identity, isListed }: Row, row: Row): number {
  if (isListed) return MATCH.exact;
  if (!mention.isDefinite) return MATCH.hypernym;
  if (mention.nameTerms.every(({ tags }) => tags.seasoning)) return MATCH.sharedWord;
  return row.isListed || identity.hypernymGroups.length > 0 ? MATCH.sameGroup : MATCH.sharedWord;
}

function addMention(rows: Row[], mention: Mention, isListed: boolean, lexicon: Lexicon): void {
  const identity = identifyFood(mention.nameTerms, lexicon);
  const [row, rank] = findBestRow(rows, identity, lexicon);
  const newRow = { mention, identity, isListed };
  if (!row) {
    rows.push(newRow);
  } else if (mention.quantity === null) {
    if (rank < getMinReferenceRank(newRow, row)) rows.push(newRow);
  } else if (rank >= MATCH.partial && row.mention.quantity === null) {
    const { name } = mention.name.length >= row.mention.name.length ? mention : row.mention;
    row.mention = { ...mention, name, note: mention.note ?? row.mention.note };
  } else if (
    rank < (mention.isDefinite ? MATCH.sharedWord : MATCH.partial) ||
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
  // "Good pinch of salt" omits its article; "a few drops" has no quantity.
  const omitsArticle = unit !== null && !getTags(terms, from - 1).quantifier;
  return {
    quantity: quantity ?? (omitsArticle ? 1 : null),
    unit,
    name: keepsCase ? name : name.charAt(0).toLowerCase() + name.slice(1),
    note,
  };
}

/** Returns each food once, in order of first mention, and the mentions past the row limit. */
export function collectIngredients(
  terms: Term[],
  clauses: Clause[],
  titleTerms: Term[],
  lexicon: Lexicon
): { ingredients: ParsedIngredient[]; overflow: Mention[] } {
  const rows: Row[] = [];
  const overflow: Mention[] = [];
  const productKeys = new Set(titleTerms.filter(({ tags }) => tags.product).map(({ key }) => key));
  for (const { kind, mentions } of clauses) {
    if (kind === 'aside') continue;
    const isListed = kind === 'list';
    for (const mention of mentions) {
      const { nameTerms, quantity, unit } = mention;
      const { key, tags } = getTerm(nameTerms, 0);
      // After a list, a count of an unlisted noun is a count of portions: "roll 2 strands".
      const followsList = !isListed && rows[MIN_LIST_LENGTH - 1]?.isListed;
      if (followsList && unit === null && !nameTerms.some((term) => isEdible(term.tags))) continue;
      if (
        !isRequiredFood(terms, mention, isListed) ||
        (quantity === null && nameTerms.length === 1 && productKeys.has(key))
      ) {
        if (tags.product && nameTerms.length === 1) productKeys.add(key);
        continue;
      }
      if (rows.length < LIMITS.ingredientCount) addMention(rows, mention, isListed, lexicon);
      else overflow.push(mention);
    }
  }
  const ingredients = rows.map(({ mention }) => createIngredient(terms, mention, lexicon));
  return { ingredients, overflow };
}
