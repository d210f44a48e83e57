import type * as lsp from 'vscode-languageserver-protocol';

import { listWorkspaceFeatures } from '@/lib/cargo/BuildConfiguration';
import { convertPathToUri } from '@/lib/language/fileUri';

import type { AnalysisScope } from './AnalysisScope';
import { type AnalyzedProject, getServerOutputDirectory } from './AnalyzedProject';

/** Code that `#[cfg]` excludes is no problem. The spelling depends on the server's version. */
export const DISABLED_DIAGNOSTIC_CODES = ['inactive-code', 'inactive_code'];

/** File watching is absent on purpose: the server then watches the project by itself. */
const CLIENT_CAPABILITIES: lsp.ClientCapabilities = {
  general: { positionEncodings: ['utf-16'] },
  window: { workDoneProgress: true },
  workspace: {
    // Without `resourceOperations`, one action that creates a file fails the whole request.
    workspaceEdit: { documentChanges: true, resourceOperations: ['create', 'rename'] },
  },
  textDocument: {
    publishDiagnostics: { versionSupport: true },
    completion: {
      completionItem: {
        snippetSupport: true,
        labelDetailsSupport: true,
        documentationFormat: ['markdown'],
        // The server offers auto-imports only to a client that resolves their edits.
        resolveSupport: { properties: ['documentation', 'detail', 'additionalTextEdits'] },
      },
    },
    signatureHelp: {
      signatureInformation: {
        activeParameterSupport: true,
        parameterInformation: { labelOffsetSupport: true },
      },
    },
    hover: { contentFormat: ['markdown'] },
    documentSymbol: { hierarchicalDocumentSymbolSupport: true },
    rename: { prepareSupport: true },
    codeAction: {
      codeActionLiteralSupport: { codeActionKind: { valueSet: ['quickfix', 'refactor'] } },
      dataSupport: true,
      resolveSupport: { properties: ['edit'] },
    },
    semanticTokens: {
      requests: { full: true },
      formats: ['relative'],
      tokenTypes: [],
      tokenModifiers: [],
      // The server then omits most tokens that the editor's tokenizer already colors.
      augmentsSyntaxTokens: true,
    },
  },
  experimental: { localDocs: true, serverStatusNotification: true, snippetTextEdit: true },
};

function getCargoOptions(project: AnalyzedProject): lsp.LSPObject {
  const { configuration } = project;
  return {
    target: configuration.compileTarget,
    targetDir: getServerOutputDirectory(project),
    features: listWorkspaceFeatures(configuration),
    noDefaultFeatures: !configuration.usesDefaultFeatures,
    // `miri` is one of the server's defaults, which this list replaces.
    cfgs: [configuration.profile === 'release' ? '!debug_assertions' : 'debug_assertions', 'miri'],
  };
}

export function createInitializeParams(
  project: AnalyzedProject,
  scope: AnalysisScope,
): lsp.InitializeParams {
  return {
    processId: null,
    clientInfo: { name: 'Peacrab' },
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- The protocol still requires it.
    rootUri: null,
    workspaceFolders: [{ uri: convertPathToUri(project.projectDirectory), name: 'project' }],
    capabilities: CLIENT_CAPABILITIES,
    initializationOptions: {
      linkedProjects: [`${project.projectDirectory}/Cargo.toml`],
      cargo: getCargoOptions(project),
      files: { exclude: scope.excludedCrates.map(({ directory }) => directory) },
      // The app runs the compiler itself, on unsaved text too.
      checkOnSave: false,
      // Priming analyzes every crate up front, and each thread holds memory of its own.
      cachePriming: { enable: false },
      numThreads: 2,
      diagnostics: { disabled: DISABLED_DIAGNOSTIC_CODES },
      hover: {
        links: { enable: false },
        memoryLayout: { enable: false },
        dropGlue: { enable: false },
        maxSubstitutionLength: 'hide',
      },
      inlayHints: {
        // The default of 25 leaves no room for the item type of `impl Iterator<Item = …>`.
        maxLength: 40,
        closureReturnTypeHints: { enable: 'with_block' },
        typeHints: { hideNamedConstructor: true },
        closingBraceHints: { enable: false },
      },
      // Otherwise a cursor on a keyword such as `fn` or `if` highlights whole expressions.
      highlightRelated: {
        branchExitPoints: { enable: false },
        breakPoints: { enable: false },
        closureCaptures: { enable: false },
        exitPoints: { enable: false },
        yieldPoints: { enable: false },
      },
      signatureInfo: { documentation: { enable: false } },
      semanticHighlighting: {
        operator: { enable: false },
        doc: { comment: { inject: { enable: false } } },
      },
    },
  };
}
