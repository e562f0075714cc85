import type { Recipe } from '../../types/recipe';
import type { SearchField, SearchGroup, SnippetSegment } from '../../types/search';
import type { SqlExecutor } from '../database/database';
import { listMatchingRecipes, saveSearchRow } from '../database/searchRepository';
import { encodeIndexText, encodeQueryTerm, splitTerms } from './searchText';
import { containsTerm, extractExcerpt, highlightTerms } from './snippets';

const SEARCH_FIELDS: SearchField[] = ['title', 'ingredient', 'transcript'];

/** Indexes each term once, under the first field that has it, which keeps the index small. */
export function indexRecipeText(executor: SqlExecutor, recipe: Recipe): Promise<void> {
  const indexedTerms = new Set<string>();

  function encodeNewTerms(text: string): string {
    const terms = splitTerms(text).filter((term) => !indexedTerms.has(term));
    terms.forEach((term) => indexedTerms.add(term));
    return encodeIndexText(terms);
  }

  return saveSearchRow(executor, recipe.id, {
    title: encodeNewTerms(recipe.title),
    ingredient: encodeNewTerms(getIngredientTexts(recipe).join(' ')),
    transcript: encodeNewTerms(recipe.transcript ?? ''),
  });
}

/**
 * Finds the recipes that contain every term of `query`, and returns up to `limit` per group.
 * The terms may be in different fields; a recipe's group is the first field that completes them.
 */
export async function searchRecipes(
  executor: SqlExecutor,
  query: string,
  limit: number
): Promise<SearchGroup[]> {
  const terms = splitTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const groups: SearchGroup[] = [];
  for (const field of SEARCH_FIELDS) {
    const previousGroup = groups.at(-1);
    const exclusion = previousGroup ? ` NOT ${buildExpression(previousGroup.field, terms)}` : '';
    const expression = buildExpression(field, terms) + exclusion;
    const recipes = await listMatchingRecipes(executor, expression, limit + 1);
    if (recipes.length > 0) {
      const results = recipes
        .slice(0, limit)
        .map((recipe) => ({ recipe, snippet: buildSnippet(recipe, field, terms) }));
      groups.push({ field, results, hasMore: recipes.length > limit });
    }
  }
  return groups;
}

/** Returns an FTS5 expression that finds each term in `lastField` or in a field before it. */
function buildExpression(lastField: SearchField, terms: string[]): string {
  const fields = SEARCH_FIELDS.slice(0, SEARCH_FIELDS.indexOf(lastField) + 1);
  return `{${fields.join(' ')}}: (${terms.map(encodeQueryTerm).join(' AND ')})`;
}

function buildSnippet(recipe: Recipe, field: SearchField, terms: string[]): SnippetSegment[] {
  switch (field) {
    case 'title':
      return highlightTerms(recipe.title, terms);
    case 'ingredient': {
      const matchingTexts = getIngredientTexts(recipe).filter((text) =>
        terms.some((term) => containsTerm(text, term))
      );
      return highlightTerms(matchingTexts.join(' · '), terms);
    }
    case 'transcript': {
      const otherText = [recipe.title, ...getIngredientTexts(recipe)].join(' ');
      const transcriptTerms = terms.filter((term) => !containsTerm(otherText, term));
      return highlightTerms(extractExcerpt(recipe.transcript ?? '', transcriptTerms), terms);
    }
  }
}

function getIngredientTexts(recipe: Recipe): string[] {
  return recipe.ingredients.map(({ name, note }) => (note ? `${name}, ${note}` : name));
}
