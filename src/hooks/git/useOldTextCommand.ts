import historyLine from '@iconify-icons/ri/history-line';

import { findCursorChange } from '@/lib/git/changeMarkers';

import { useCommands } from '../commands/useCommands';
import { useEditorContext } from '../editor/editorContext';
import { useAppStore } from '../useApp';

/** Registers the command equivalent of tapping the change marker on the cursor's line. */
export function useOldTextCommand(isEnabled: boolean): void {
  const { editor, viewStore } = useEditorContext();
  const showToast = useAppStore('feedback', (state) => state.showToast);
  useCommands([
    {
      id: 'showOldText',
      label: 'Show old text',
      icon: historyLine,
      isEnabled,
      runCommand() {
        if (findCursorChange(editor.getState())) viewStore.setState({ touchControls: 'oldText' });
        else showToast('This line has no change mark.');
      },
    },
  ]);
}
