import * as lsp from 'vscode-languageserver-protocol';

type RangeFinder = (uri: string, pattern: RegExp) => lsp.Range[];

/** The hints that the fake supports, in the form that rust-analyzer 1.96 gives them. */
const HINTS: [RegExp, Omit<lsp.InlayHint, 'position'>][] = [
  [/\blet (?:mut )?\w+(?= = \d+;)/g, { label: ': i32', kind: lsp.InlayHintKind.Type }],
  [
    /\badd\((?=\d)/g,
    { label: [{ value: 'left:' }], kind: lsp.InlayHintKind.Parameter, paddingRight: true },
  ],
];

export function listInlayHints(
  { textDocument, range }: lsp.InlayHintParams,
  findRanges: RangeFinder,
): lsp.InlayHint[] {
  return HINTS.flatMap(([pattern, hint]) =>
    findRanges(textDocument.uri, pattern).map(({ end }) => ({ ...hint, position: end })),
  ).filter(({ position }) => range.start.line <= position.line && position.line <= range.end.line);
}
