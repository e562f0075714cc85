import type { Recipe } from '../../types/recipe';
import type { SearchField, SearchGroup, SnippetSegment } from '../../types/search';
import type { SqlExecutor } from '../database/database';
import { listMatchingRecipes, saveSearchRow } from '../database/searchRepository';
import { encodeIndexTerm, encodeQueryTerm, splitTerms } from './searchText';
import { containsTerm, extractExcerpt, highlightTerms } from './snippets';

const SEARCH_FIELDS: SearchField[] = ['title', 'ingredient', 'tag', 'transcript'];

/** Indexes each term once, under the first field that has it, which keeps the index small. */
export function indexRecipeText(executor: SqlExecutor, recipe: Recipe): Promise<void> {
  const texts: Record<SearchField, string> = {
    title: recipe.title,
    ingredient: getIngredientTexts(recipe).join(' '),
    tag: recipe.tags.join(' '),
    transcript: recipe.transcript ?? '',
  };
  const trigramsByTerm = new Map<string, string>();
  for (const field of SEARCH_FIELDS) {
    for (const term of splitTerms(texts[field])) {
      if (!trigramsByTerm.has(term)) {
        trigramsByTerm.set(term, encodeIndexTerm(term, field));
      }
    }
  }
  return saveSearchRow(executor, recipe.id, [...trigramsByTerm.values()].join(' '));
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
    const recipes = await listMatchingRecipes(
      executor,
      buildGroupExpression(field, terms),
      limit + 1
    );
    if (recipes.length > 0) {
      const results = recipes
        .slice(0, limit)
        .map((recipe) => ({ recipe, snippet: buildSnippet(recipe, field, terms) }));
      groups.push({ field, results, hasMore: recipes.length > limit });
    }
  }
  return groups;
}

/** Returns an FTS5 expression for the recipes that need `field`, and no later one, to match `terms`. */
function buildGroupExpression(field: SearchField, terms: string[]): string {
  const earlierFields = SEARCH_FIELDS.slice(0, SEARCH_FIELDS.indexOf(field));
  const allTerms = terms
    .map((term) => buildTermExpression(term, [...earlierFields, field]))
    .join(' AND ');
  if (earlierFields.length === 0) {
    return allTerms;
  }
  const anyNewTerm = terms
    .map(
      (term) => `(${encodeQueryTerm(term, field)} NOT ${buildTermExpression(term, earlierFields)})`
    )
    .join(' OR ');
  return terms.length === 1 ? anyNewTerm : `(${anyNewTerm}) AND ${allTerms}`;
}

function buildTermExpression(term: string, fields: SearchField[]): string {
  return `(${fields.map((field) => encodeQueryTerm(term, field)).join(' OR ')})`;
}

function buildSnippet(recipe: Recipe, field: SearchField, terms: string[]): SnippetSegment[] {
  switch (field) {
    case 'title':
      return highlightTerms(recipe.title, terms);
    case 'ingredient':
      return highlightMatchingTexts(getIngredientTexts(recipe), terms);
    case 'tag':
      return highlightMatchingTexts(recipe.tags, terms);
    case 'transcript': {
      const otherText = [recipe.title, ...getIngredientTexts(recipe), ...recipe.tags].join(' ');
      const transcriptTerms = terms.filter((term) => !containsTerm(otherText, term));
      return highlightTerms(extractExcerpt(recipe.transcript ?? '', transcriptTerms), terms);
    }
  }
}

function highlightMatchingTexts(texts: string[], terms: string[]): SnippetSegment[] {
  const matchingTexts = texts.filter((text) => terms.some((term) => containsTerm(text, term)));
  return highlightTerms(matchingTexts.join(' · '), terms);
}

function getIngredientTexts(recipe: Recipe): string[] {
  return recipe.ingredients.map(({ name, note }) => (note ? `${name}, ${note}` : name));
}
