import { findMentions } from '../foods/mentions';
import { attachTrailingAmounts } from '../foods/trailingAmounts';
import type { Lexicon } from '../lexicon/types';
import { readTerms } from '../terms/readTerms';
import { getTerm, hasTerm, joinTerms, skipForward, type Term, type TermRange } from '../terms/term';
import { capitalizeText } from '../text';
import type { RecipeDraft, Span } from '../types';
import { selectCandidates } from './candidates';
import { findClauses } from './clauses';
import { applyCorrections, removeFillers } from './disfluencies';
import { collectIngredients } from './ingredients';
import { resolveListGaps } from './listGaps';
import { extractMetadata } from './metadata';
import { buildSteps } from './steps';
import { findTitle } from './title';

function getSpan(terms: Term[], { from, to }: TermRange): Span {
  const rangeTerms = terms
    .slice(
      skipForward(terms, from, (tags) => tags.punctuation),
      to
    )
    .filter(({ tags }) => !tags.metadata);
  // A correction moves a later term forward, so the last term does not always end last.
  const end = rangeTerms.reduce((maximum, term) => Math.max(maximum, term.end), 0);
  return { start: getTerm(rangeTerms, 0).start, end };
}

/** Returns `terms` without the announcement of the title and any small talk before it. */
function removeOpening(
  terms: Term[],
  announcement: TermRange
): { body: Term[]; unusedSpans: Span[] } {
  const preamble = { from: 0, to: announcement.from };
  const body = terms.slice(announcement.to);
  const hasVerb = hasTerm(terms, preamble, (tags) => tags.verb && !tags.titleCue);
  const hasMeasure = terms
    .slice(0, preamble.to)
    .some(
      ({ tags, unit }) =>
        (tags.amount && unit !== null) || (hasVerb && (tags.duration || tags.equipment))
    );
  if (hasMeasure) return { body: [...terms.slice(0, preamble.to), ...body], unusedSpans: [] };
  const isAnecdote = hasTerm(terms, preamble, (tags) => tags.aside || tags.food);
  return { body, unusedSpans: isAnecdote || hasVerb ? [getSpan(terms, preamble)] : [] };
}

/** Parses running text, with or without punctuation. */
export function parseSpokenRecipe(text: string, lexicon: Lexicon): RecipeDraft {
  const { syntax } = lexicon;
  const fluentTerms = applyCorrections(removeFillers(readTerms(text, lexicon)));
  const { metadata, terms } = extractMetadata(fluentTerms);
  const title = findTitle(terms, syntax);
  const titleTerms = terms.slice(title.from, title.to);
  const { body, unusedSpans } = removeOpening(terms, title.announcement);
  const mentions = attachTrailingAmounts(body, findMentions(body, syntax));
  const { clauses, unusedGaps } = resolveListGaps(body, findClauses(body, mentions, syntax));
  const candidates = selectCandidates(body, clauses, titleTerms);
  const { ingredients, overflow } = collectIngredients(body, candidates, lexicon);
  const unusedRanges = [
    ...clauses.filter(({ kind }) => kind === 'aside'),
    ...unusedGaps,
    ...overflow,
  ];
  return {
    title: capitalizeText(joinTerms(titleTerms)),
    ...metadata,
    tags: [],
    ingredients,
    steps: buildSteps(body, clauses),
    unusedSpans: [...unusedSpans, ...unusedRanges.map((range) => getSpan(body, range))],
  };
}
