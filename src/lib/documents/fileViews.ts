import { Transaction } from '@codemirror/state';

import { listDocumentEffects } from './documentEffects';
import { createEditorView, type EditorView } from './EditorView';
import type { OpenFile } from './OpenFile';

export interface ViewUpdate {
  viewId: string;
  transaction: Transaction;
}

export function findView(file: OpenFile | undefined, viewId: string): EditorView | undefined {
  return file?.viewId === viewId ? file : file?.otherViews.find((view) => view.viewId === viewId);
}

/** Returns the updates that repeat the changes of `source` in the file's remaining views. */
export function mirrorViewUpdate(file: OpenFile, source: ViewUpdate): ViewUpdate[] {
  const { changes } = source.transaction;
  const effects = listDocumentEffects(source.transaction);
  if (changes.empty && effects.length === 0) return [];
  const spec = { changes, effects, annotations: Transaction.remote.of(true) };
  return [file, ...file.otherViews]
    .filter(({ viewId }) => viewId !== source.viewId)
    .map(({ viewId, editorState }) => ({ viewId, transaction: editorState.update(spec) }));
}

/** A change of the current view's text goes through `applyTransaction` instead, for its history. */
export function applyViewUpdate(file: OpenFile, { viewId, transaction }: ViewUpdate): OpenFile {
  const newView = createEditorView(viewId, transaction.state);
  if (viewId === file.viewId) return { ...file, ...newView };
  return {
    ...file,
    otherViews: file.otherViews.map((view) => (view.viewId === viewId ? newView : view)),
  };
}

/**
 * Gives the file one view for each of `viewIds`, of which the first becomes the current one. A new
 * view starts as a copy of the current view. With no ids, the current view is kept to store the
 * text.
 */
export function setViewIds(file: OpenFile, viewIds: readonly string[]): OpenFile {
  const [currentViewId = file.viewId, ...otherViewIds] = viewIds;
  const isUnchanged =
    currentViewId === file.viewId &&
    otherViewIds.length === file.otherViews.length &&
    otherViewIds.every((viewId) => findView(file, viewId) !== undefined);
  if (isUnchanged) return file;

  const getView = (viewId: string): EditorView =>
    createEditorView(viewId, (findView(file, viewId) ?? file).editorState);
  const currentView = getView(currentViewId);
  return {
    ...file,
    ...currentView,
    // The views' ropes are equal but not identical, and `content` is compared by identity.
    content: currentView.editorState.doc,
    otherViews: otherViewIds.map(getView),
    isTyping: false,
  };
}
