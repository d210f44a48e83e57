import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useLineDiagnostic } from '@/hooks/language/useLineDiagnostic';
import { useAppStore } from '@/hooks/useApp';

import { CursorPopups } from './CursorPopups';
import { LineMessage } from './LineMessage';

/** What floats over the code. Nothing follows the cursor's position until there is something. */
export function LanguageOverlays(): ReactNode {
  const isFocused = useIsFocused();
  const hasSignature = useAppStore('signatureHelp', (state) => state.signature !== null);
  const hasCompletions = useAppStore('completion', (state) => state.completions.length > 0);
  const diagnostic = useLineDiagnostic();

  if (!isFocused) return null;
  if (hasSignature || hasCompletions) return <CursorPopups />;
  return diagnostic && <LineMessage diagnostic={diagnostic} />;
}
