import { groupBy } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import { createByteConnection } from '@/api/lsp/connection';
import { decodeRange } from '@/api/lsp/conversions';
import { SERVER_STATUS_NOTIFICATION } from '@/api/lsp/serverStatus';
import { getOffsetRange } from '@/lib/documents/positions';
import { createDocument } from '@/lib/documents/textFormat';
import { convertPathToUri, convertUriToPath } from '@/lib/language/fileUri';

import type { FakeProgram } from '../../FakeProgram';
import { readFakePackage } from '../cargo/fakePackage';
import { listInlayHints } from './inlayHints';
// Recorded from rust-analyzer 1.96, with fewer capabilities and completions.
import frames from './recordings/frames.json';

/** The one error that the fake detects. */
const TYPE_ERROR_PATTERN = /(?<=: i32 = )"[^"]*"/g;

function createRange(line: number, from: number, to: number): lsp.Range {
  return lsp.Range.create(line, from, line, to);
}

function findRanges(text: string, pattern: RegExp): lsp.Range[] {
  return text
    .split('\n')
    .flatMap((lineText, line) =>
      [...lineText.matchAll(pattern)].map((match) =>
        createRange(line, match.index, match.index + match[0].length),
      ),
    );
}

function applyChange(text: string, change: lsp.TextDocumentContentChangeEvent): string {
  if (!('range' in change)) return change.text;
  const { from, to } = getOffsetRange(createDocument(text), decodeRange(change.range));
  return text.slice(0, from) + change.text + text.slice(to);
}

/**
 * Replays recorded frames at the requested position: the fields of one struct after a dot, and the
 * signature and documentation of `add`. It finds and renames names by their text, and its one code
 * action renames to upper case.
 */
export const runRustAnalyzer: FakeProgram = async (context) => {
  const { cwd, fileSystem } = context;
  const { connection, receiveBytes } = createByteConnection(context.writeStdout);
  const openTexts = new Map<string, string>();
  context.onStdin(receiveBytes);

  function readText(uri: string): string {
    return openTexts.get(uri) ?? fileSystem.readText(convertUriToPath(uri));
  }

  function splitLine({ textDocument, position }: lsp.TextDocumentPositionParams): [string, string] {
    const lineText = readText(textDocument.uri).split('\n')[position.line] ?? '';
    return [lineText.slice(0, position.character), lineText.slice(position.character)];
  }

  function getWord(params: lsp.TextDocumentPositionParams): string {
    const [textBefore, textAfter] = splitLine(params);
    return textBefore.replace(/^.*\W/, '') + textAfter.replace(/\W.*$/, '');
  }

  function findLocations(pattern: string): lsp.Location[] {
    return fileSystem
      .listFilePaths(`${cwd}/src`)
      .map(convertPathToUri)
      .flatMap((uri) =>
        findRanges(readText(uri), new RegExp(pattern, 'g')).map((range) => ({ uri, range })),
      );
  }

  function findReferences(params: lsp.TextDocumentPositionParams): lsp.Location[] {
    return findLocations(String.raw`\b(?=\w)${getWord(params)}(?!\w)`);
  }

  function getWordRange(params: lsp.TextDocumentPositionParams): lsp.Range | null {
    const from = splitLine(params)[0].search(/\w*$/);
    const { length } = getWord(params);
    return length === 0 ? null : createRange(params.position.line, from, from + length);
  }

  /** A name with a file in `src` is a module, whose file moves too. */
  function createRenameEdit(params: lsp.RenameParams): lsp.WorkspaceEdit {
    const { newName } = params;
    const referencesByUri = groupBy(findReferences(params), ({ uri }) => uri);
    const textEdits = Object.entries(referencesByUri).map(([uri, references]) => ({
      textDocument: { uri, version: null },
      edits: references.map(({ range }) => ({ range, newText: newName })),
    }));
    const modulePath = `${cwd}/src/${getWord(params)}.rs`;
    if (!fileSystem.hasPath(modulePath)) return { documentChanges: textEdits };
    const newUri = convertPathToUri(`${cwd}/src/${newName}.rs`);
    const move = lsp.RenameFile.create(convertPathToUri(modulePath), newUri);
    return { documentChanges: [...textEdits, move] };
  }

  function listCodeActions({ textDocument, range }: lsp.CodeActionParams): lsp.CodeAction[] {
    const params = { textDocument, position: range.start };
    const newName = getWord(params).toUpperCase();
    if (newName === getWord(params)) return [];
    return [{ title: `Rename to ${newName}`, edit: createRenameEdit({ ...params, newName }) }];
  }

  function listDiagnostics(uri: string): object[] {
    const ranges = findRanges(readText(uri), TYPE_ERROR_PATTERN);
    return ranges.map((range) => ({ ...frames.diagnostic, range }));
  }

  function setText({ uri, version }: lsp.VersionedTextDocumentIdentifier, text: string): void {
    openTexts.set(uri, text);
    const params = { uri, version, diagnostics: listDiagnostics(uri) };
    void connection.sendNotification(lsp.PublishDiagnosticsNotification.method, params);
  }

  function listCompletions(params: lsp.TextDocumentPositionParams): object | null {
    const prefix = /(?<=\.)\w*$/.exec(splitLine(params)[0]);
    if (prefix === null) return null;
    const range = createRange(params.position.line, prefix.index, params.position.character);
    return frames.completion.items.map((item) => ({
      ...item,
      textEdit: { ...item.textEdit, range },
    }));
  }

  function handleRequest(method: string, params: lsp.TextDocumentPositionParams): object | null {
    switch (method) {
      case lsp.InitializeRequest.method:
        return frames.initialize;
      case lsp.DocumentDiagnosticRequest.method:
        return { kind: 'full', items: listDiagnostics(params.textDocument.uri) };
      case lsp.CompletionRequest.method:
        return listCompletions(params);
      case lsp.SignatureHelpRequest.method:
        return /\badd\([^)]*$/.test(splitLine(params)[0]) ? frames.signatureHelp : null;
      case lsp.HoverRequest.method:
        return getWord(params) === 'add' ? frames.hover : null;
      case 'experimental/externalDocs': {
        const crateName = readFakePackage(context).name.replaceAll('-', '_');
        return { local: `file://${cwd}/target/doc/${crateName}/fn.${getWord(params)}.html` };
      }
      case lsp.DeclarationRequest.method:
      case lsp.DefinitionRequest.method:
        return findLocations(String.raw`(?<=(fn|struct) )(?=\w)${getWord(params)}(?!\w)`);
      case lsp.ReferencesRequest.method:
        return findReferences(params);
      case lsp.PrepareRenameRequest.method:
        return getWordRange(params);
      default:
        return null;
    }
  }

  connection.onRequest((method, params) =>
    handleRequest(method, params as lsp.TextDocumentPositionParams),
  );
  connection.onRequest(lsp.RenameRequest.type, createRenameEdit);
  connection.onRequest(lsp.CodeActionRequest.type, listCodeActions);
  connection.onRequest('rust-analyzer/viewFileText', ({ uri }: lsp.TextDocumentIdentifier) =>
    readText(uri),
  );
  connection.onRequest(lsp.InlayHintRequest.type, (params) =>
    listInlayHints(params, (uri, pattern) => findRanges(readText(uri), pattern)),
  );
  connection.onRequest(lsp.DocumentHighlightRequest.type, (params) =>
    findReferences(params)
      .filter(({ uri }) => uri === params.textDocument.uri)
      .map(({ range }) => ({ range })),
  );
  connection.onRequest(lsp.CompletionResolveRequest.type, (item) =>
    item.label === frames.resolvedCompletion.label
      ? (frames.resolvedCompletion as lsp.CompletionItem)
      : item,
  );
  connection.onNotification(lsp.InitializedNotification.type, () => {
    for (const status of frames.serverStatuses) {
      void connection.sendNotification(SERVER_STATUS_NOTIFICATION.method, status);
    }
  });
  connection.onNotification(lsp.DidOpenTextDocumentNotification.type, ({ textDocument }) => {
    setText(textDocument, textDocument.text);
  });
  connection.onNotification(lsp.DidChangeTextDocumentNotification.type, (params) => {
    const { textDocument, contentChanges } = params;
    setText(textDocument, contentChanges.reduce(applyChange, readText(textDocument.uri)));
  });
  connection.onNotification(lsp.DidCloseTextDocumentNotification.type, ({ textDocument }) => {
    openTexts.delete(textDocument.uri);
  });

  await context.stdinText;
  return 0;
};
