import type { OwnershipView } from '@/stores/ownership/ownershipStore';

import { useEditor } from '../editor/useEditor';
import { useAppStore } from '../useApp';

/** Returns null unless ownership is shown for the surrounding editor's file. */
export function useOwnershipView(): OwnershipView | null {
  const { fileId } = useEditor();
  return useAppStore('ownership', ({ view }) => (view?.fileId === fileId ? view : null));
}
