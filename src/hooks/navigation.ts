import { router } from 'expo-router';

export type TabPath = '/' | '/editor' | '/terminal' | '/git' | '/settings';

/** Closes any screens above the tabs, then shows the tab at `path`. */
export function showTab(path: TabPath): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

/** A screen opened by a deep link has no history, so this falls back to Projects. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
