import { router, type Href } from 'expo-router';

/** Pops the stack, or opens `fallbackHref` if there is no history, as after a deep link. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}
