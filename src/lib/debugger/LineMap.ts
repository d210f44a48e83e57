import type { ChangeDesc, Text, Transaction } from '@codemirror/state';

interface TextChange {
  oldContent: Text;
  changes: ChangeDesc;
  newContent: Text;
}

/** Converts 1-based line numbers between the text that was built and the edited text. */
export interface LineMap {
  recordEdit: (path: string, transaction: Transaction) => void;
  clearEdits: (path: string) => void;
  getEditedLine: (path: string, builtLine: number) => number;
  getBuiltLine: (path: string, editedLine: number) => number;
}

export function getTextChange({ startState, changes, newDoc }: Transaction): TextChange {
  return { oldContent: startState.doc, changes: changes.desc, newContent: newDoc };
}

/** Returns the 1-based line on which the code of `lineNumber` starts after the change. */
export function mapLineNumber(
  lineNumber: number,
  { oldContent, changes, newContent }: TextChange,
): number {
  const { from, text } = oldContent.line(Math.min(lineNumber, oldContent.lines));
  return newContent.lineAt(changes.mapPos(from + text.search(/\S|$/), 1)).number;
}

export function createLineMap(): LineMap {
  const changesByPath = new Map<string, TextChange>();
  return {
    recordEdit(path, transaction) {
      const change = getTextChange(transaction);
      // The recorded edits were discarded, or the file has changed while it was closed.
      if (!changesByPath.get(path)?.newContent.eq(change.oldContent)) changesByPath.delete(path);
      const previousChange = changesByPath.get(path);
      changesByPath.set(path, {
        oldContent: previousChange?.oldContent ?? change.oldContent,
        changes: previousChange?.changes.composeDesc(change.changes) ?? change.changes,
        newContent: change.newContent,
      });
    },
    clearEdits: (path) => changesByPath.delete(path),
    getEditedLine(path, builtLine) {
      const change = changesByPath.get(path);
      return change === undefined ? builtLine : mapLineNumber(builtLine, change);
    },
    getBuiltLine(path, editedLine) {
      const change = changesByPath.get(path);
      if (change === undefined) return editedLine;
      return mapLineNumber(editedLine, {
        oldContent: change.newContent,
        changes: change.changes.invertedDesc,
        newContent: change.oldContent,
      });
    },
  };
}
