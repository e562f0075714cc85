import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecipe } from '../../hooks/useRecipes';
import type { LocalRecipe } from '../../types/recipe';
import { Button, EmptyState, ErrorState, Header, Screen, Skeleton, SkeletonGroup } from '../ui';

interface RecipeLoaderProps {
  recipeId: string;
  children: (recipe: LocalRecipe) => ReactElement;
}

/** Renders `children` with the recipe, or a screen with the loading, error or not-found state. */
export function RecipeLoader({ recipeId, children }: RecipeLoaderProps): ReactElement {
  const { data: recipe, status, refetch } = useRecipe(recipeId);
  if (recipe) {
    return children(recipe);
  }
  return (
    <Screen header={<Header />}>
      {status === 'pending' && (
        <SkeletonGroup>
          <Skeleton height={36} width="70%" />
          <Skeleton height={180} />
          <Skeleton height={28} width="50%" />
          <Skeleton height={180} />
        </SkeletonGroup>
      )}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState
          drawing="cookbook"
          title="This recipe is gone"
          message="It was deleted, or it belongs to a household you’re no longer in."
        >
          <Button label="Go to cookbook" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
