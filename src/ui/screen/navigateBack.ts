import { router } from 'expo-router';

/** A deep link can open a screen that has no history; Today is then the way back. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
