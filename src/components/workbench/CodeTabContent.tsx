import { memo, type ReactNode } from 'react';

import { useEditor, useIsEditorFocused } from '@/hooks/editor/useEditor';

import { MergeConflictBanner } from '../conflicts/MergeConflictBanner';
import { CodeEditor } from '../editor/CodeEditor';
import { FileStatusBanner } from '../files/FileStatusBanner';
import { OwnershipCard } from '../ownership/OwnershipCard';
import { FindBar } from '../search/FindBar';

export const CodeTabContent = memo(function CodeTabContent(): ReactNode {
  const { fileId } = useEditor();
  const isFocused = useIsEditorFocused();
  return (
    <>
      <FileStatusBanner fileId={fileId} />
      <MergeConflictBanner fileId={fileId} />
      {isFocused && <FindBar />}
      <CodeEditor />
      {isFocused && <OwnershipCard />}
    </>
  );
});
