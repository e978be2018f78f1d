import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so Back then leads to Path. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
