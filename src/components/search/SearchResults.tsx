import { useState, type ReactElement } from 'react';
import { useRecipeSearch } from '../../hooks/recipe/useRecipes';
import { EmptyState, QueryFallback, Skeleton, SkeletonGroup } from '../ui';
import { SearchResultList } from './SearchResultList';

/** Few enough results per group that the later groups stay close to the top. */
const INITIAL_LIMIT = 5;
const LIMIT_INCREMENT = 20;

export function SearchResults({ query }: { query: string }): ReactElement {
  // "Show more" raises the limit for one query only.
  const [pagination, setPagination] = useState({ query, limit: INITIAL_LIMIT });
  const limit = pagination.query === query ? pagination.limit : INITIAL_LIMIT;
  const searchQuery = useRecipeSearch(query, limit);

  function renderEmptyState(): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          drawing="search"
          title="What are you hungry for?"
          message="Search by title, ingredient or tag, or by anything you said while dictating."
        />
      );
    }
    return (
      <QueryFallback query={searchQuery} skeleton={<SearchSkeleton />}>
        <EmptyState
          drawing="search"
          title="No recipes found"
          message={`Nothing matches “${query}”. Check the spelling, or try a shorter word.`}
        />
      </QueryFallback>
    );
  }

  return (
    <SearchResultList
      query={query}
      groups={query === '' ? [] : (searchQuery.data ?? [])}
      emptyState={renderEmptyState()}
      onShowMore={() => setPagination({ query, limit: limit + LIMIT_INCREMENT })}
    />
  );
}

function SearchSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={26} width="40%" />
      <Skeleton height={76} />
      <Skeleton height={76} />
    </SkeletonGroup>
  );
}
