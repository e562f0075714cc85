import { router, type Href } from 'expo-router';

/** Pops the stack, or opens `fallbackHref` if there is no history, as after a deep link. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}

export function openRecipe({ id }: { id: string }): void {
  router.navigate(`/recipe/${id}`);
}

/** Opens a screen that creates a recipe in `householdId`, or in the personal cookbook if null. */
export function openRecipeCreation(
  pathname: '/dictate' | '/paste' | '/recipe/new',
  householdId: string | null
): void {
  router.navigate({ pathname, params: householdId ? { householdId } : {} });
}
