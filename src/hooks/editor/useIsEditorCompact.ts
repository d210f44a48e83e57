import { useIsCompactLayout } from '../files/useIsCompactLayout';
import { useAppStore } from '../useApp';

/** The find bar with Replace and the options adds 150 dp to what the full layout needs. */
const MIN_FULL_HEIGHT_WITH_FIND = 510;

/** True while the editor hides its tabs and banners to leave more height for code. */
export function useIsEditorCompact(): boolean {
  const isFindOpen = useAppStore('find', (state) => state.isOpen);
  return useIsCompactLayout(isFindOpen ? MIN_FULL_HEIGHT_WITH_FIND : undefined);
}
