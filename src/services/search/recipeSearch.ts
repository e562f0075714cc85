import type { Recipe } from '../../types/recipe';
import type { SearchField, SearchGroup, SnippetSegment } from '../../types/search';
import type { SqlExecutor } from '../database/database';
import { listMatchingRecipes, saveSearchRow } from '../database/searchRepository';
import { encodeIndexText, encodeQueryTerm, parseSearchTerms } from './searchText';
import { containsTerm, extractExcerpt, highlightTerms } from './snippets';

const SEARCH_FIELDS: SearchField[] = ['title', 'ingredient', 'transcript'];

export function indexRecipeText(executor: SqlExecutor, recipe: Recipe): Promise<void> {
  return saveSearchRow(executor, recipe.id, {
    title: encodeIndexText(recipe.title),
    ingredient: encodeIndexText(getIngredientTexts(recipe).join(' ')),
    transcript: encodeIndexText(recipe.transcript ?? ''),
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
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const groups = await Promise.all(
    SEARCH_FIELDS.map(async (field) => {
      const recipes = await listMatchingRecipes(executor, buildExpression(field, terms), limit + 1);
      const results = recipes
        .slice(0, limit)
        .map((recipe) => ({ recipe, snippet: buildSnippet(recipe, field, terms) }));
      return { field, results, hasMore: recipes.length > limit };
    })
  );
  return groups.filter((group) => group.results.length > 0);
}

function buildExpression(field: SearchField, terms: string[]): string {
  const allTerms = `(${terms.map(encodeQueryTerm).join(' AND ')})`;
  switch (field) {
    case 'title':
      return `title: ${allTerms}`;
    case 'ingredient':
      return `{title ingredient}: ${allTerms} NOT title: ${allTerms}`;
    case 'transcript':
      return `${allTerms} NOT {title ingredient}: ${allTerms}`;
  }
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
