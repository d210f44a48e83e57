import type { EditorState, Line, TransactionSpec } from '@codemirror/state';
import collapseLine from '@iconify-icons/ri/contract-up-down-line';
import expandLine from '@iconify-icons/ri/expand-up-down-line';

import type { EditorCommand } from '../commands/EditorCommand';
import { findFoldRange, type FoldKind, listFoldRanges } from './foldRanges';
import { addFolds, findFoldAfter, removeFolds } from './folds';

/** Returns null when `header` starts no fold. */
export function toggleFold(state: EditorState, header: Line): TransactionSpec | null {
  if (findFoldAfter(state, header.to) !== undefined) return removeFolds(header);
  const fold = findFoldRange(state, header);
  return fold === undefined ? null : addFolds(state, [fold]);
}

function getCursorLine({ doc, selection }: EditorState): Line {
  return doc.lineAt(selection.main.head);
}

/**
 * Folds the innermost open range that contains the cursor's line. Repeating it folds the parents.
 */
function foldAtCursor(state: EditorState): TransactionSpec {
  const cursorLine = getCursorLine(state);
  for (let lineNumber = cursorLine.number; lineNumber >= 1; lineNumber--) {
    const header = state.doc.line(lineNumber);
    const fold = findFoldAfter(state, header.to) ? undefined : findFoldRange(state, header);
    if (fold !== undefined && fold.to >= cursorLine.to) return addFolds(state, [fold]);
  }
  return {};
}

function toggleFoldAtCursor(state: EditorState): TransactionSpec {
  return toggleFold(state, getCursorLine(state)) ?? foldAtCursor(state);
}

function bindFolding(
  createSpec: (state: EditorState) => TransactionSpec,
): Pick<EditorCommand, 'runCommand'> {
  return {
    runCommand: ({ getState, dispatchTransaction }) => dispatchTransaction(createSpec(getState())),
  };
}

function bindFoldAll(...kinds: FoldKind[]): Pick<EditorCommand, 'runCommand'> {
  return bindFolding((state) => addFolds(state, listFoldRanges(state, kinds)));
}

/** With Shift, a bracket key reports the brace on it. */
const COMMANDS: EditorCommand[] = [
  {
    id: 'fold',
    label: 'Fold',
    icon: collapseLine,
    shortcuts: ['Ctrl+Shift+[', 'Ctrl+Shift+{'],
    ...bindFolding(foldAtCursor),
  },
  {
    id: 'unfold',
    label: 'Unfold',
    icon: expandLine,
    shortcuts: ['Ctrl+Shift+]', 'Ctrl+Shift+}'],
    ...bindFolding((state) => removeFolds(getCursorLine(state))),
  },
  {
    id: 'toggleFold',
    label: 'Toggle fold',
    icon: collapseLine,
    shortcuts: ['Ctrl+K Ctrl+L'],
    ...bindFolding(toggleFoldAtCursor),
  },
  {
    id: 'foldAll',
    label: 'Fold all',
    icon: collapseLine,
    shortcuts: ['Ctrl+K Ctrl+0'],
    placement: 'menu',
    order: 62,
    ...bindFoldAll('block', 'comment', 'imports'),
  },
  {
    id: 'unfoldAll',
    label: 'Unfold all',
    icon: expandLine,
    shortcuts: ['Ctrl+K Ctrl+J'],
    placement: 'menu',
    order: 63,
    ...bindFolding(({ doc }) => removeFolds({ from: 0, to: doc.length })),
  },
  { id: 'foldBodies', label: 'Fold all bodies', icon: collapseLine, ...bindFoldAll('block') },
  {
    id: 'foldComments',
    label: 'Fold all comments',
    icon: collapseLine,
    shortcuts: ['Ctrl+K Ctrl+/'],
    ...bindFoldAll('comment'),
  },
  { id: 'foldImports', label: 'Fold imports', icon: collapseLine, ...bindFoldAll('imports') },
];

export const FOLD_COMMANDS: readonly EditorCommand[] = COMMANDS.map((command) => ({
  ...command,
  scope: 'code',
}));
