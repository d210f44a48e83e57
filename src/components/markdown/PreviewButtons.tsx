import editLine from '@iconify-icons/ri/edit-line';
import eyeLine from '@iconify-icons/ri/eye-line';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { isMarkdownPath } from '@/lib/markdown/markdownPage';
import type { Tab } from '@/lib/tabs/Tab';
import { selectTabFile } from '@/stores/openFiles/selectors';

import { IconButton } from '../ui/IconButton';

/** Renders nothing unless `tab` has a Markdown file. */
export function PreviewButton({ tab }: { tab: Tab }): ReactNode {
  const { openPage } = useApp().stores.openFiles.getState();
  const path = useAppStore('openFiles', (state) => selectTabFile(state, tab)?.path);
  const isSplit = useWindowLayout() !== 'narrow';
  const command = {
    id: 'showPreview',
    label: 'Preview Markdown',
    icon: eyeLine,
    shortcuts: ['Ctrl+Shift+V'],
    scope: 'editor',
    isEnabled: path !== undefined && isMarkdownPath(path),
    runCommand: () => void openPage({ kind: 'markdown', path, isSplit }),
  } as const;
  useCommands([command]);

  if (!command.isEnabled) return null;
  return <IconButton icon={command.icon} label={command.label} onPress={command.runCommand} />;
}

export function SourceButton({ tab }: { tab: Tab }): ReactNode {
  const { openFile } = useApp().stores.openFiles.getState();
  const path = useAppStore('openFiles', (state) => selectTabFile(state, tab)?.path);
  if (path === undefined) return null;
  return <IconButton icon={editLine} label="Edit source" onPress={() => void openFile(path)} />;
}
