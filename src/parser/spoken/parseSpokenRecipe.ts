import { findMentions } from '../foods/mentions';
import { attachTrailingAmounts } from '../foods/trailingAmounts';
import { tagUnlistedFoods } from '../foods/unlistedFoods';
import type { Lexicon } from '../lexicon/types';
import { readTerms } from '../terms/readTerms';
import { joinTerms } from '../terms/term';
import { capitalizeText } from '../text';
import type { RecipeDraft } from '../types';
import { selectCandidates } from './candidates';
import { findClauses } from './clauses';
import { applyCorrections } from './corrections';
import { removeFillers } from './fillers';
import { applyFoodEdits } from './foodEdits';
import { collectIngredients } from './ingredients';
import { resolveListGaps } from './listGaps';
import { extractMetadata } from './metadata';
import { buildSteps } from './steps';
import { findTitle } from './title';
import { findUnusedSpans, removeOpening } from './unusedText';

/** Parses running text, with or without punctuation. */
export function parseSpokenRecipe(text: string, lexicon: Lexicon): RecipeDraft {
  const { syntax } = lexicon;
  const fluentTerms = removeFillers(readTerms(text, lexicon));
  const correctedTerms = applyCorrections(applyFoodEdits(fluentTerms), lexicon);
  const { metadata, terms } = extractMetadata(correctedTerms);
  const title = findTitle(terms, syntax);
  const titleTerms = terms.slice(title.from, title.to);
  const { remainder, unusedSpans } = removeOpening(terms, title.announcement);
  const body = tagUnlistedFoods(remainder, syntax);
  const mentions = attachTrailingAmounts(body, findMentions(body, syntax));
  const { clauses, unusedGaps } = resolveListGaps(body, findClauses(body, mentions, syntax));
  const candidates = selectCandidates(body, clauses, titleTerms);
  const { ingredients, overflow } = collectIngredients(body, candidates, lexicon);
  const asides = clauses.filter(({ kind }) => kind === 'aside');
  const unusedRanges = [...asides, ...unusedGaps, ...overflow];
  return {
    title: capitalizeText(joinTerms(titleTerms)),
    ...metadata,
    tags: [],
    ingredients,
    steps: buildSteps(body, clauses),
    unusedSpans: [...unusedSpans, ...findUnusedSpans(body, unusedRanges)],
  };
}
