import type { Signature } from '@/api/lsp/requests/signatureHelp';
import type { MarkedChange } from '@/lib/editor/decorations';
import { findCursorChange } from '@/lib/git/changeMarkers';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { useLineDiagnostic } from '../language/useLineDiagnostic';
import { useOwnershipView } from '../ownership/useOwnershipView';
import { useAppStore } from '../useApp';
import { useEditorView } from './editorContext';
import { useEditorState } from './useEditorState';

export type FloatingCard =
  | { type: 'clipboardBar' }
  | { type: 'completions' }
  | { type: 'oldText'; change: MarkedChange }
  | { type: 'signature'; signature: Signature }
  | { type: 'problem'; diagnostic: Diagnostic }
  | { type: 'cursorType'; typeText: string };

/** Decides which cards float over the code together, the most important first. */
export function useFloatingCards(): FloatingCard[] {
  const touchControls = useEditorView((state) => state.touchControls);
  const hasSelection = useEditorState(({ selection }) => !selection.main.empty);
  const change = useEditorState((state) =>
    touchControls === 'oldText' ? findCursorChange(state) : undefined,
  );
  const hasCompletions = useAppStore('completion', (state) => state.completions.length > 0);
  const signature = useAppStore('signatureHelp', (state) => state.signature);
  const diagnostic = useLineDiagnostic();
  const typeText = useAppStore('cursorType', (state) => state.typeText);
  // The ownership card moves the cursor at each step, and leaves few lines of code in view.
  const isOwnershipShown = useOwnershipView()?.result.status === 'ready';
  // So does Find at each match.
  const isFindFocused = useAppStore('find', (state) => state.hasFocus);
  const signatureCards: FloatingCard[] = signature ? [{ type: 'signature', signature }] : [];
  const problemCards: FloatingCard[] = diagnostic ? [{ type: 'problem', diagnostic }] : [];
  const typeCards: FloatingCard[] =
    typeText && !isOwnershipShown && !isFindFocused ? [{ type: 'cursorType', typeText }] : [];

  if (touchControls === 'menu' || touchControls === 'draggedHandle') return [];
  if (change !== undefined) return [{ type: 'oldText', change }];
  if (touchControls === 'cursorBar' || (touchControls === 'handles' && hasSelection)) {
    return [{ type: 'clipboardBar' }, ...problemCards, ...typeCards];
  }
  if (hasCompletions) return [{ type: 'completions' }, ...signatureCards];
  return [...(signature ? signatureCards : problemCards), ...typeCards];
}
