import type { FeedbackStore } from '../feedback/feedbackStore';
import { createOwnershipStore, type OwnershipStore } from '../ownership/ownershipStore';
import { type CompletionStore, createCompletionStore } from './completionStore';
import { createCursorTypeStore, type CursorTypeStore } from './cursorTypeStore';
import type { DiagnosticsDependencies } from './DiagnosticsSession';
import type { DiagnosticsStore } from './DiagnosticsState';
import { createDiagnosticsStore } from './diagnosticsStore';
import type { LanguageServerStore } from './LanguageServerState';
import { createLanguageServerStore } from './languageServerStore';
import type { LanguageToolsStore } from './LanguageToolsState';
import { createLanguageToolsStore } from './languageToolsStore';
import { createProblemsStore, type ProblemsStore } from './problemsStore';
import { createSignatureHelpStore, type SignatureHelpStore } from './signatureHelpStore';

export interface LanguageStores {
  languageServer: LanguageServerStore;
  diagnostics: DiagnosticsStore;
  problems: ProblemsStore;
  completion: CompletionStore;
  signatureHelp: SignatureHelpStore;
  cursorType: CursorTypeStore;
  languageTools: LanguageToolsStore;
  ownership: OwnershipStore;
}

interface LanguageDependencies extends Omit<DiagnosticsDependencies, 'languageServer'> {
  feedback: FeedbackStore;
}

export function createLanguageStores(dependencies: LanguageDependencies): LanguageStores {
  const languageServer = createLanguageServerStore(dependencies);
  const diagnostics = createDiagnosticsStore({ ...dependencies, languageServer });
  const featureDependencies = { ...dependencies, languageServer, diagnostics };
  return {
    languageServer,
    diagnostics,
    problems: createProblemsStore(featureDependencies),
    completion: createCompletionStore(featureDependencies),
    cursorType: createCursorTypeStore(featureDependencies),
    signatureHelp: createSignatureHelpStore(featureDependencies),
    languageTools: createLanguageToolsStore(featureDependencies),
    ownership: createOwnershipStore(dependencies),
  };
}
