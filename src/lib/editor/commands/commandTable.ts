import type { EditorState, TransactionSpec } from '@codemirror/state';
import arrowDownDoubleLine from '@iconify-icons/ri/arrow-down-double-line';
import arrowUpDoubleLine from '@iconify-icons/ri/arrow-up-double-line';
import clipboardLine from '@iconify-icons/ri/clipboard-line';
import deleteRow from '@iconify-icons/ri/delete-row';
import fileCopyLine from '@iconify-icons/ri/file-copy-line';
import fullscreenLine from '@iconify-icons/ri/fullscreen-line';
import indentDecrease from '@iconify-icons/ri/indent-decrease';
import indentIncrease from '@iconify-icons/ri/indent-increase';
import insertRowBottom from '@iconify-icons/ri/insert-row-bottom';
import scissorsCutLine from '@iconify-icons/ri/scissors-cut-line';
import slashCommands2 from '@iconify-icons/ri/slash-commands-2';

import { copySelection, cutSelection, pasteClipboard } from './clipboard';
import { deleteBackward, deleteForward, deleteWord } from './deletion';
import type { EditorCommand, KeyBinding } from './EditorCommand';
import { insertLineBreak } from './lineBreak';
import {
  deleteLines,
  duplicateLines,
  indentLines,
  insertTab,
  moveLines,
  outdentLines,
} from './lineCommands';
import { applyMotion, type Motion, MOTIONS_BY_SHORTCUT } from './motions';
import { toggleComment } from './toggleComment';

function bindEdit(
  shortcuts: string[],
  createEdit: (state: EditorState, tabWidth: number) => TransactionSpec,
): KeyBinding & Pick<EditorCommand, 'changesText'> {
  return {
    shortcuts,
    changesText: true,
    runCommand: ({ getState, dispatchTransaction, wrapOptions }) =>
      dispatchTransaction(createEdit(getState(), wrapOptions.tabWidth)),
  };
}

/** With Shift, the same keys extend the selection. */
function bindMotion([shortcut, motion]: [string, Motion]): KeyBinding[] {
  return [false, true].map((isExtending) => ({
    shortcuts: [isExtending ? shortcut.replace(/\w+$/, 'Shift+$&') : shortcut],
    runCommand: (context) =>
      context.dispatchTransaction(applyMotion(context.getState(), motion, context, isExtending)),
  }));
}

/** Keys that need no button or menu item. */
export const BASIC_KEY_BINDINGS: readonly KeyBinding[] = [
  bindEdit(['Enter', 'Shift+Enter'], insertLineBreak),
  bindEdit(['Tab'], insertTab),
  bindEdit(['Backspace', 'Shift+Backspace'], deleteBackward),
  bindEdit(['Delete'], deleteForward),
  bindEdit(['Ctrl+Backspace'], (state) => deleteWord(state, -1)),
  bindEdit(['Ctrl+Delete'], (state) => deleteWord(state, 1)),
  ...Object.entries(MOTIONS_BY_SHORTCUT).flatMap(bindMotion),
];

const CLIPBOARD_COMMANDS: EditorCommand[] = [
  {
    id: 'cut',
    label: 'Cut',
    icon: scissorsCutLine,
    shortcuts: ['Ctrl+X'],
    changesText: true,
    readsSelection: true,
    runCommand: cutSelection,
  },
  {
    id: 'copy',
    label: 'Copy',
    icon: fileCopyLine,
    shortcuts: ['Ctrl+C'],
    readsSelection: true,
    runCommand: copySelection,
  },
  {
    id: 'paste',
    label: 'Paste',
    icon: clipboardLine,
    shortcuts: ['Ctrl+V'],
    changesText: true,
    runCommand: pasteClipboard,
  },
  {
    id: 'selectAll',
    label: 'Select all',
    icon: fullscreenLine,
    shortcuts: ['Ctrl+A'],
    runCommand: ({ getState, dispatchTransaction }) =>
      dispatchTransaction({
        selection: { anchor: 0, head: getState().doc.length },
        userEvent: 'select',
      }),
  },
];

const LINE_COMMANDS: EditorCommand[] = [
  {
    id: 'toggleComment',
    label: 'Toggle comment',
    icon: slashCommands2,
    ...bindEdit(['Ctrl+/'], toggleComment),
  },
  {
    id: 'outdent',
    label: 'Outdent',
    icon: indentDecrease,
    ...bindEdit(['Shift+Tab', 'Ctrl+['], outdentLines),
  },
  { id: 'indent', label: 'Indent', icon: indentIncrease, ...bindEdit(['Ctrl+]'], indentLines) },
  {
    id: 'moveLineUp',
    label: 'Move line up',
    icon: arrowUpDoubleLine,
    ...bindEdit(['Alt+ArrowUp'], (state) => moveLines(state, -1)),
  },
  {
    id: 'moveLineDown',
    label: 'Move line down',
    icon: arrowDownDoubleLine,
    ...bindEdit(['Alt+ArrowDown'], (state) => moveLines(state, 1)),
  },
  {
    id: 'duplicateLine',
    label: 'Duplicate line',
    icon: insertRowBottom,
    ...bindEdit(['Ctrl+D', 'Alt+Shift+ArrowDown'], duplicateLines),
  },
  {
    id: 'deleteLine',
    label: 'Delete line',
    icon: deleteRow,
    ...bindEdit(['Ctrl+Shift+K'], deleteLines),
  },
];

/**
 * These shortcuts have other meanings in a text field, so they apply only when the code has focus.
 */
export const TEXT_COMMANDS: readonly EditorCommand[] = [
  ...CLIPBOARD_COMMANDS.map((command): EditorCommand => ({ ...command, placement: 'clipboard' })),
  ...LINE_COMMANDS.map((command): EditorCommand => ({ ...command, placement: 'line' })),
].map((command) => ({ ...command, scope: 'code' }));
