import { router } from 'expo-router';

export type TabPath = '/' | '/editor' | '/terminal' | '/git' | '/settings';

/** Closes any screens above the tabs, then shows the tab at `path`. */
export function showTab(path: TabPath): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

/** A screen that a link opened has nothing under it, and goes back to Projects. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
