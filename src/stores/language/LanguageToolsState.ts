import type { StoreApi } from 'zustand/vanilla';

import type { MacroExpansion } from '@/api/lsp/requests/expandMacro';
import type { NavigationKind } from '@/api/lsp/requests/navigation';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { RefactoringOperation } from '@/lib/language/refactoring';
import type { OutlineEntry } from '@/lib/language/symbols';
import type { DocAddress } from '@/lib/learn/DocAddress';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';
import type { FileLocation } from '@/lib/model/position';

/** A quick fix or a refactoring, from the server or the compiler. */
export interface CodeAction {
  title: string;
  isQuickFix: boolean;
  /** Resolves to undefined when the request was dropped, or its failure has been reported. */
  resolveOperations: () => Promise<RefactoringOperation[] | undefined>;
}

export interface RenamePanel {
  type: 'rename';
  /** As it was when the prompt opened. Its selection identifies the symbol. */
  file: OpenFile;
  name: string;
}

/** The sheet or dialog that is open over the editor. */
export interface DocLink {
  label: string;
  address: DocAddress;
}

export type LanguagePanel =
  | { type: 'problems'; expandedDiagnostic?: Diagnostic }
  | { type: 'locations'; kind: NavigationKind; locations: FileLocation[] }
  | { type: 'codeActions'; actions: CodeAction[] }
  | {
      type: 'documentation';
      title: string;
      declarations?: string[];
      markdown: string;
      link?: DocLink;
      previousPanel?: LanguagePanel;
    }
  | ({ type: 'macroExpansion' } & MacroExpansion)
  | { type: 'outline'; entries: OutlineEntry[] }
  | RenamePanel;

/** Each action works on the active file's selection, and reports its own failure. */
export interface LanguageToolsState {
  panel: LanguagePanel | null;
  /** True while an action waits for the server. */
  isWaiting: boolean;
  showPanel: (panel: LanguagePanel) => void;
  closePanel: () => void;
  /** Does not return to the previous panel. */
  closeAllPanels: () => void;
  /** Closes the panel and moves the cursor there. */
  jumpToLocation: (location: FileLocation) => Promise<void>;
  /** Jumps to a single result, and lists several. */
  navigateToSymbol: (kind: NavigationKind) => Promise<void>;
  showDocumentation: () => Promise<void>;
  showMacroExpansion: () => Promise<void>;
  showOutline: () => Promise<void>;
  showExplanation: (diagnostic: Diagnostic) => Promise<void>;
  expandSelection: () => Promise<void>;
  showCodeActions: () => Promise<void>;
  applyCodeAction: (action: CodeAction) => Promise<void>;
  applyCompilerFix: (fix: DiagnosticFix) => Promise<void>;
  showRenamePrompt: () => Promise<void>;
  /** Rejects, so that the prompt can show why. */
  renameSymbol: (panel: RenamePanel, newName: string) => Promise<void>;
}

export type LanguageToolsStore = StoreApi<LanguageToolsState>;
