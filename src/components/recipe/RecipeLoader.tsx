import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecipe } from '../../hooks/recipe/useRecipes';
import type { LocalRecipe } from '../../types/recipe';
import { Button, EmptyState, Header, QueryFallback, Screen, Skeleton, SkeletonGroup } from '../ui';

interface RecipeLoaderProps {
  recipeId: string;
  children: (recipe: LocalRecipe) => ReactElement;
}

/** Renders `children` with the recipe, or a screen with the loading, error or not-found state. */
export function RecipeLoader({ recipeId, children }: RecipeLoaderProps): ReactElement {
  const query = useRecipe(recipeId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header />}>
      <QueryFallback query={query} skeleton={<RecipeSkeleton />}>
        <EmptyState
          drawing="cookbook"
          title="This recipe is gone"
          message="It was deleted, or it belongs to a household you’re no longer in."
        >
          <Button label="Go to cookbook" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </QueryFallback>
    </Screen>
  );
}

function RecipeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={36} width="70%" />
      <Skeleton height={180} />
      <Skeleton height={28} width="50%" />
      <Skeleton height={180} />
    </SkeletonGroup>
  );
}
