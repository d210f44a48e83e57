import type { Document } from './Document';
import type { EditorView } from './EditorView';

/** A document with its current view: the one that had the focus last, and that commands act in. */
export interface OpenFile extends Document, EditorView {
  otherViews: readonly EditorView[];
}
