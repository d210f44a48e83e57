import bookOpenLine from '@iconify-icons/ri/book-open-line';
import box3Line from '@iconify-icons/ri/box-3-line';
import codeBoxLine from '@iconify-icons/ri/code-box-line';
import editLine from '@iconify-icons/ri/edit-line';
import expandLeftRightLine from '@iconify-icons/ri/expand-left-right-line';
import focus3Line from '@iconify-icons/ri/focus-3-line';
import keyLine from '@iconify-icons/ri/key-line';
import lightbulbLine from '@iconify-icons/ri/lightbulb-line';
import linksLine from '@iconify-icons/ri/links-line';
import listUnordered from '@iconify-icons/ri/list-unordered';
import mapPinLine from '@iconify-icons/ri/map-pin-line';
import nodeTree from '@iconify-icons/ri/node-tree';
import restartLine from '@iconify-icons/ri/restart-line';
import stackLine from '@iconify-icons/ri/stack-line';

import type { EditorCommand } from '@/lib/editor/commands/EditorCommand';
import { isMacroPressed, isRustFile } from '@/lib/language/sourceFile';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { useEditor } from '../editor/useEditor';
import { useEditorCommands } from '../editor/useEditorCommands';
import { useEditorState } from '../editor/useEditorState';
import { useApp, useAppStore } from '../useApp';

const NAVIGATION_COMMANDS = [
  { id: 'definition', label: 'Go to Definition', icon: focus3Line, shortcuts: ['F12'] },
  { id: 'declaration', label: 'Go to Declaration', icon: mapPinLine },
  { id: 'typeDefinition', label: 'Go to Type Definition', icon: box3Line },
  { id: 'implementation', label: 'Go to Implementation', icon: stackLine, shortcuts: ['Ctrl+F12'] },
  { id: 'references', label: 'Find references', icon: linksLine, shortcuts: ['Shift+F12'] },
] as const;

/** Adds the language features to the editor's menus and shortcuts while a Rust file is active. */
export function useLanguageCommands(): void {
  const { stores } = useApp();
  const editor = useEditor();
  const tools = stores.languageTools.getState();
  const isRust = useAppStore('openFiles', (state) => isRustFile(selectActiveFile(state)));
  const isMacro = useEditorState(isMacroPressed);

  const commands: EditorCommand[] = [
    {
      id: 'codeActions',
      label: 'Code Actions',
      icon: lightbulbLine,
      shortcuts: ['Ctrl+.', 'Alt+Enter'],
      placement: 'symbol',
      changesText: true,
      runCommand: () => void tools.showCodeActions(),
    },
    {
      id: 'documentation',
      label: 'Documentation',
      icon: bookOpenLine,
      shortcuts: ['Ctrl+Q'],
      placement: 'symbol',
      runCommand: () => void tools.showDocumentation(),
    },
    {
      id: 'showOwnership',
      label: 'Show ownership',
      icon: keyLine,
      placement: isMacro ? undefined : 'symbol',
      runCommand: () => {
        editor.hideKeyboard();
        return stores.ownership.getState().showOwnership();
      },
    },
    {
      id: 'expandMacro',
      label: 'Expand macro',
      icon: codeBoxLine,
      placement: isMacro ? 'symbol' : undefined,
      runCommand: () => void tools.showMacroExpansion(),
    },
    ...NAVIGATION_COMMANDS.map((command) => ({
      ...command,
      placement: 'symbol' as const,
      runCommand: () => void tools.navigateToSymbol(command.id),
    })),
    {
      id: 'renameSymbol',
      label: 'Rename symbol',
      icon: editLine,
      shortcuts: ['F2'],
      placement: 'symbol',
      changesText: true,
      runCommand: () => void tools.showRenamePrompt(),
    },
    {
      id: 'expandSelection',
      label: 'Expand selection',
      icon: expandLeftRightLine,
      shortcuts: ['Alt+Shift+ArrowRight'],
      placement: 'symbol',
      runCommand: () => void tools.expandSelection(),
    },
    {
      id: 'outline',
      label: 'Outline',
      icon: nodeTree,
      shortcuts: ['Ctrl+Shift+O'],
      placement: 'menu',
      order: 60,
      runCommand: () => void tools.showOutline(),
    },
    {
      id: 'restartLanguageServer',
      label: 'Restart analysis',
      icon: restartLine,
      placement: 'menu',
      order: 900,
      runCommand: stores.languageServer.getState().restartServer,
    },
    {
      id: 'openCompletions',
      label: 'Show completions',
      icon: listUnordered,
      shortcuts: ['Ctrl+ '],
      changesText: true,
      runCommand: stores.completion.getState().openCompletions,
    },
  ];
  useEditorCommands(isRust ? commands : []);
}
