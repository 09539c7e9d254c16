import { router } from 'expo-router';

/** A screen that was opened from a link has nothing behind it, and leads to Boards. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
