import type { ReactElement } from 'react';
import { useScreenWakeLock } from '../../hooks/ui/useScreenWakeLock';
import { updateCookingProgress, useCookingProgress } from '../../stores/cookingProgressStore';
import type { LocalRecipe } from '../../types/recipe';
import { RecipeSyncBanner } from '../sync/RecipeSyncBanner';
import { Header, Screen } from '../ui';
import { RecipeActionBar } from './RecipeActionBar';
import { RecipeBody } from './RecipeBody';
import { RecipeHeaderActions } from './RecipeHeaderActions';

export function RecipeScreen({ recipe }: { recipe: LocalRecipe }): ReactElement {
  const progress = useCookingProgress(recipe);
  useScreenWakeLock();

  return (
    <Screen
      header={<Header actions={<RecipeHeaderActions recipe={recipe} />} />}
      footer={<RecipeActionBar recipe={recipe} />}
    >
      <RecipeSyncBanner recipe={recipe} />
      <RecipeBody
        recipe={recipe}
        scale={progress.scale}
        onScaleChange={(scale) => updateCookingProgress(recipe, { scale })}
      />
    </Screen>
  );
}
