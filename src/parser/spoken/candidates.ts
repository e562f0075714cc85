import type { Mention } from '../foods/mentions';
import type { Tags } from '../lexicon/tags';
import { isDeterminer, isEdible } from '../terms/predicates';
import type { Term } from '../terms/term';
import type { TermList } from '../terms/termList';
import { MIN_LIST_LENGTH, type Clause } from './clauseKinds';

/** A mention of something that the cook must have, which may repeat an earlier one. */
export interface Candidate {
  mention: Mention;
  /** The mention is in a list of ingredients, not in the method. */
  isListed: boolean;
}

const MAX_DEPENDENT_CLAUSE_LEAD = 2;

function isNounLead(tags: Tags): boolean {
  return isDeterminer(tags) || tags.of || tags.approximation;
}

function isWithinPhrase(tags: Tags): boolean {
  const isLink = tags.subordinator || tags.and || tags.with || tags.sequence;
  return !(isLink || tags.punctuation || (tags.verb && !tags.common) || tags.food);
}

/** Whether `mention` describes a result: "until it turns into caramel". */
function isInDependentClause(terms: TermList, mention: Mention): boolean {
  const from = terms.skipBackward(mention.from, isWithinPhrase);
  return mention.from - from <= MAX_DEPENDENT_CLAUSE_LEAD && terms.getTags(from - 1).subordinator;
}

/** Whether `mention` is something that the recipe makes: "the sauce", "a caramel". */
function isProduct(terms: TermList, { nameTerms, quantity, isDefinite, to }: Mention): boolean {
  if (!isDefinite && quantity === null) return false;
  const next = terms.getTags(to);
  return (next.product && !next.food) || nameTerms.every(({ tags }) => tags.product || !tags.food);
}

/** Whether "a" before `term` counts something to buy: "a chayote", "ein Lorbeerblatt". */
function isCountable({ tags, groups }: Term): boolean {
  return tags.unknown || (tags.foodPart && (groups.length > 0 || !tags.product));
}

function isRequiredFood(terms: TermList, { mention, isListed }: Candidate): boolean {
  const { nameTerms, quantity, unit, isDefinite, from, to } = mention;
  const isWater = nameTerms.some(({ tags }) => tags.water) && !nameTerms.at(-1)?.tags.food;
  const lead = terms.getTags(terms.skipBackward(from, isNounLead) - 1);
  if (lead.negation && nameTerms.every(({ tags }) => tags.unknown)) return false;
  if (unit !== null) return quantity !== null || !isWater;
  const next = terms.getTags(to);
  if ((lead.shapingCue && !lead.equipment) || (next.shapingCue && next.finalVerb)) return false;
  if (quantity !== null && !terms.getTags(from).indefinite) return !isWater;
  if (isWater || lead.negation || (lead.for && isDefinite)) return false;
  if (quantity !== null && (isListed || nameTerms.some(isCountable))) return true;
  if (!nameTerms.some(({ tags }) => tags.food || (isListed && tags.unknown))) return false;
  return isListed || !(isProduct(terms, mention) || isInDependentClause(terms, mention));
}

/** Returns the mentions in `clauses` that can be ingredients. */
export function selectCandidates(
  terms: TermList,
  clauses: Clause[],
  titleTerms: Term[]
): Candidate[] {
  const candidates: Candidate[] = [];
  const productKeys = new Set(titleTerms.filter(({ tags }) => tags.product).map(({ key }) => key));
  // A title at the end of the method is still in `clauses`: "that's chocolate fudge".
  const titleStart = titleTerms.length > 1 ? titleTerms[0]?.start : undefined;
  for (const { kind, mentions } of clauses) {
    if (kind === 'aside') continue;
    const isListed = kind === 'list';
    const followsList = !isListed && candidates[MIN_LIST_LENGTH - 1]?.isListed;
    for (const mention of mentions) {
      const { nameTerms, quantity, unit } = mention;
      // After a list, an unlisted noun is a synonym or a portion: "roll 2 strands".
      const isKnown = nameTerms.some(({ tags }) => isEdible(tags) && !tags.unknown);
      if (followsList && unit === null && !isKnown) continue;
      const [first, second] = nameTerms;
      const isTitle = quantity === null && first?.start === titleStart;
      // "three customers", or "48 grams of protein" before the first ingredient
      const isSmallTalk =
        first?.tags.nonFood &&
        (unit === null || (!second && !first.tags.food && candidates.length === 0));
      if (isTitle || (isSmallTalk && !isKnown)) continue;
      const productKey = first?.tags.product && !second ? first.key : null;
      if (productKey && quantity === null && productKeys.has(productKey)) continue;
      if (isRequiredFood(terms, { mention, isListed })) candidates.push({ mention, isListed });
      else if (productKey) productKeys.add(productKey);
    }
  }
  return candidates;
}
