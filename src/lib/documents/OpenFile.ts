import type { Document } from './Document';
import type { EditorView } from './EditorView';

/** A document with its current view: the most recently focused one, which commands apply to. */
export interface OpenFile extends Document, EditorView {
  otherViews: readonly EditorView[];
}
