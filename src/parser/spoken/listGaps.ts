import type { Mention } from '../foods/mentions';
import type { Tags } from '../lexicon/tags';
import { isAdjective, isConnective, isNoun } from '../terms/predicates';
import { joinTerms, type TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
import type { Clause } from './clauseKinds';

const MAX_UNLISTED_NAME_LENGTH = 3;

function isListLink(tags: Tags): boolean {
  return isConnective(tags) || tags.quantifier || tags.of || tags.listCue;
}

/** Reads `gap` as a food that the lexicon lacks, if it is a whole item: "eggs, jindungo and salt". */
function readUnlistedFood(terms: TermList, gap: TermRange, clause: Clause): Mention | null {
  const nameTerms = terms.slice(gap.from, gap.to);
  const previous = terms.getTags(gap.from - 1);
  const next = terms.getTags(gap.to);
  const isDelimited =
    gap.from > clause.from &&
    isListLink(previous) &&
    !previous.of &&
    (next.punctuation || next.and);
  const isName =
    nameTerms.length <= MAX_UNLISTED_NAME_LENGTH &&
    nameTerms.every(({ tags }) => tags.unknown || isAdjective(tags));
  if (!isDelimited || !isName) return null;
  return {
    ...gap,
    quantity: null,
    unit: null,
    name: joinTerms(nameTerms),
    note: null,
    nameTerms,
    isDefinite: false,
  };
}

/** Returns the ranges between the mentions of `clause` that have a noun and are no heading. */
function findGaps(terms: TermList, { from, to, mentions }: Clause): TermRange[] {
  return [from, ...mentions.map((mention) => mention.to)]
    .map((gapFrom, index) => ({
      from: terms.skipForward(gapFrom, isListLink),
      to: terms.skipBackward(mentions[index]?.from ?? to, isListLink),
    }))
    .filter(
      (gap) =>
        terms.hasTerm(gap, (tags) => tags.unknown || isNoun(tags)) &&
        !terms.hasTerm(gap, (tags) => tags.for)
    );
}

/** Makes the words between the foods of each list another food, or reports them as unused. */
export function resolveListGaps(
  terms: TermList,
  clauses: Clause[]
): { clauses: Clause[]; unusedGaps: TermRange[] } {
  const unusedGaps: TermRange[] = [];
  const resolvedClauses = clauses.map((clause) => {
    if (clause.kind !== 'list') return clause;
    const mentions = [...clause.mentions];
    for (const gap of findGaps(terms, clause)) {
      const mention = readUnlistedFood(terms, gap, clause);
      if (mention) mentions.push(mention);
      else unusedGaps.push(gap);
    }
    return { ...clause, mentions: mentions.sort((first, second) => first.from - second.from) };
  });
  return { clauses: resolvedClauses, unusedGaps };
}
