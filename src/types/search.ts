import type { RecipeSummary } from './recipe';

export type SearchField = 'title' | 'ingredient' | 'tag' | 'transcript';

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

export interface SearchResult {
  recipe: RecipeSummary;
  snippet: SnippetSegment[];
}

export interface SearchGroup {
  field: SearchField;
  results: SearchResult[];
  hasMore: boolean;
}
