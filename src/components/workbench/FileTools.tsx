import { memo, type ReactNode } from 'react';

import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { useAppStore } from '@/hooks/useApp';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import {
  useHideKeyboardAtPause,
  useIsProgramFocused,
  useIsSymbolRowHidden,
} from '@/hooks/useRunPanel';

import { CodeInput } from '../editor/CodeInput';
import { EditorToolbar } from '../editor/EditorToolbar';
import { FileCommands } from '../files/FileCommands';
import { LanguageTools } from '../language/LanguageTools';
import { ProblemsButton } from '../language/ProblemsButton';
import { RunButton } from '../run/RunButton';

function FileToolbar(): ReactNode {
  const isCompact = useIsEditorCompact();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isFindFocused = useAppStore('find', (state) => state.hasFocus);
  const isCodeFocused = !useIsProgramFocused() && !isFindFocused;
  const isSymbolRowHidden = useIsSymbolRowHidden();
  useHideKeyboardAtPause();
  if (isCompact && !isCodeFocused) return null;
  return (
    <EditorToolbar hasSymbolRow={isKeyboardOpen && isCodeFocused && !isSymbolRowHidden}>
      <ProblemsButton />
      <RunButton />
    </EditorToolbar>
  );
}

/** The keyboard input, toolbar and commands of the focused code tab, in whichever pane it is. */
export const FileTools = memo(function FileTools(): ReactNode {
  const fileId = useAppStore('openFiles', (state) => state.activeFileId);
  if (fileId === null) return null;
  return (
    <>
      <CodeInput />
      <FileToolbar />
      <FileCommands fileId={fileId} />
      <LanguageTools />
    </>
  );
});
