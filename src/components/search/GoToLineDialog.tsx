import type { ReactNode } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';
import { parseLineReference } from '@/lib/search/parseLineReference';

import { PromptDialog } from '../ui/PromptDialog';

interface GoToLineDialogProps {
  fileId: string;
  onClose: () => void;
}

export function GoToLineDialog({ fileId, onClose }: GoToLineDialogProps): ReactNode {
  const { openLocation } = useApp().stores.openFiles.getState();
  const file = useAppStore('openFiles', (state) => state.files[fileId]);

  if (file === undefined) return null;
  return (
    <PromptDialog
      title="Go to line"
      label="Line number"
      hint={`The cursor is on line ${file.cursorLine + 1} of ${file.content.lines}.`}
      inputMode="numeric"
      confirmLabel="Go"
      onSubmit={async (text) => {
        await openLocation({ path: file.path, ...parseLineReference(text, file.content.lines) });
      }}
      onClose={onClose}
    />
  );
}
