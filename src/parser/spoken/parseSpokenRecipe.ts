import { findMentions } from '../foods/mentions';
import { attachTrailingAmounts } from '../foods/trailingAmounts';
import type { Lexicon } from '../lexicon/types';
import { readTerms } from '../terms/readTerms';
import { getTerm, hasTerm, joinTerms, type Term, type TermRange } from '../terms/term';
import { capitalizeText } from '../text';
import type { RecipeDraft, Span } from '../types';
import { findClauses } from './clauses';
import { applyCorrections, removeFillers } from './disfluencies';
import { collectIngredients } from './ingredients';
import { extractMetadata } from './metadata';
import { buildSteps } from './steps';
import { findTitle } from './title';

function getSpan(terms: Term[], { from, to }: TermRange): Span {
  const rangeTerms = terms.slice(from, to);
  // A correction moves a later term forward, so the last term does not always end last.
  const end = rangeTerms.reduce((maximum, term) => Math.max(maximum, term.end), 0);
  return { start: getTerm(terms, from).start, end };
}

/** Parses running text, with or without punctuation. */
export function parseSpokenRecipe(text: string, lexicon: Lexicon): RecipeDraft {
  const { syntax } = lexicon;
  const fluentTerms = applyCorrections(removeFillers(readTerms(text, lexicon)));
  const { metadata, terms } = extractMetadata(fluentTerms);
  const title = findTitle(terms, syntax) ?? { from: 0, to: 0, bodyFrom: 0 };
  const titleTerms = terms.slice(title.from, title.to);
  const body = terms.slice(title.bodyFrom);
  const mentions = attachTrailingAmounts(body, findMentions(body, syntax));
  const clauses = findClauses(body, mentions, syntax);
  const { ingredients, overflow } = collectIngredients(body, clauses, titleTerms, lexicon);

  const unusedRanges = [...clauses.filter(({ kind }) => kind === 'aside'), ...overflow];
  const unusedSpans = unusedRanges.map((range) => getSpan(body, range));
  const leadIn = { from: 0, to: Math.min(title.from, title.bodyFrom) };
  if (hasTerm(terms, leadIn, (tags) => tags.aside || tags.food))
    unusedSpans.push(getSpan(terms, leadIn));
  return {
    title: capitalizeText(joinTerms(titleTerms)),
    ...metadata,
    tags: [],
    ingredients,
    steps: buildSteps(body, clauses),
    unusedSpans,
  };
}
