import { memo, type ReactNode } from 'react';

import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { useAppStore } from '@/hooks/useApp';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';

import { CodeEditor } from '../editor/CodeEditor';
import { EditorProvider } from '../editor/EditorProvider';
import { EditorToolbar } from '../editor/EditorToolbar';
import { LanguageBanner } from '../language/LanguageBanner';
import { LanguageTools } from '../language/LanguageTools';
import { ProblemsButton } from '../language/ProblemsButton';
import { RunButton } from '../run/RunButton';
import { RunStatusRows } from '../run/RunStatusRows';
import { FindBar } from '../search/FindBar';
import { ProjectNotices } from '../transfer/ProjectNotices';
import { FileCommands } from './FileCommands';
import { FileStatusBanner } from './FileStatusBanner';
import { FileTabs } from './FileTabs';

interface ActiveFileEditorProps {
  projectId: string;
  fileId: string;
}

function FileToolbar({ isCompact }: { isCompact: boolean }): ReactNode {
  const isKeyboardOpen = useIsKeyboardOpen();
  const isFindFocused = useAppStore('find', (state) => state.hasFocus);
  if (isCompact && isFindFocused) return null;
  return (
    <EditorToolbar hasSymbolRow={isKeyboardOpen && !isFindFocused}>
      <ProblemsButton />
      <RunButton />
    </EditorToolbar>
  );
}

export const ActiveFileEditor = memo(function ActiveFileEditor({
  projectId,
  fileId,
}: ActiveFileEditorProps): ReactNode {
  const isCompact = useIsEditorCompact();
  return (
    <EditorProvider fileId={fileId}>
      {!isCompact && (
        <>
          <FileTabs projectId={projectId} />
          <ProjectNotices />
          <LanguageBanner />
        </>
      )}
      <FileStatusBanner fileId={fileId} />
      <FindBar />
      <CodeEditor />
      {!isCompact && <RunStatusRows />}
      <FileToolbar isCompact={isCompact} />
      <FileCommands fileId={fileId} />
      <LanguageTools />
    </EditorProvider>
  );
});
