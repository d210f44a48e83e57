import type { StoreApi } from 'zustand/vanilla';

import type { CodeAction } from '@/api/lsp/requests/codeActions';
import type { NavigationKind } from '@/api/lsp/requests/navigation';
import type { OutlineEntry } from '@/api/lsp/requests/structure';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';
import type { FileLocation } from '@/lib/model/position';

/** The sheet or dialog that is open over the editor. */
export type LanguagePanel =
  | { type: 'problems'; expandedDiagnostic?: Diagnostic }
  | { type: 'locations'; kind: NavigationKind; locations: FileLocation[] }
  | { type: 'codeActions'; actions: CodeAction[] }
  | { type: 'documentation'; title: string; markdown: string; previousPanel?: LanguagePanel }
  | { type: 'outline'; entries: OutlineEntry[] }
  | { type: 'rename'; location: FileLocation; name: string };

/** Each action works on the active file's selection, and reports its own failure. */
export interface LanguageToolsState {
  panel: LanguagePanel | null;
  /** True while an action waits for the server. */
  isWaiting: boolean;
  showPanel: (panel: LanguagePanel) => void;
  closePanel: () => void;
  /** Closes the panel and moves the cursor there. */
  jumpToLocation: (location: FileLocation) => Promise<void>;
  /** Jumps to a single result, and lists several. */
  navigateToSymbol: (kind: NavigationKind) => Promise<void>;
  showDocumentation: () => Promise<void>;
  showOutline: () => Promise<void>;
  showExplanation: (diagnostic: Diagnostic) => Promise<void>;
  expandSelection: () => Promise<void>;
  showCodeActions: () => Promise<void>;
  applyCodeAction: (action: CodeAction) => Promise<void>;
  applyCompilerFix: (fix: DiagnosticFix) => Promise<void>;
  showRenamePrompt: () => Promise<void>;
  /** Rejects, so that the prompt can show why. */
  renameSymbol: (location: FileLocation, newName: string) => Promise<void>;
}

export type LanguageToolsStore = StoreApi<LanguageToolsState>;
