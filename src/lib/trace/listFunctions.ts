import { getParentDirectory } from '@/lib/paths';

import type { OpenFile } from '../documents/OpenFile';
import {
  createSourceCode,
  findEnclosingBlock,
  getLineNumber,
  type SourceCode,
} from '../ownership/SourceCode';

/** Line numbers are 1-based and inclusive. */
export interface SourceFunction {
  name: string;
  firstLineNumber: number;
  lastLineNumber: number;
}

/** Has no line number, so that a trace can be repeated after an edit. */
export interface TracedFunction {
  path: string;
  name: string;
}

/** A signature up to its body. A semicolon ends one without a body, unless it is in an array type. */
const SIGNATURE_PATTERN =
  /\bfn\s+(?:r#)?([\w\u0080-\uffff]+)\s*[(<](?:[^{;]|;(?=[^[\]{};]*\]))*\{/g;

/** Returns the functions that have a body, each before those nested in it. */
export function listFunctions(source: SourceCode): SourceFunction[] {
  return Array.from(source.maskedText.matchAll(SIGNATURE_PATTERN), (match) => ({
    name: match[1] ?? '',
    firstLineNumber: getLineNumber(source, match.index),
    lastLineNumber: getLineNumber(
      source,
      findEnclosingBlock(source, match.index + match[0].length).to,
    ),
  }));
}

export function findFunctionAtLine(
  source: SourceCode,
  lineNumber: number,
): SourceFunction | undefined {
  return listFunctions(source)
    .filter(
      ({ firstLineNumber, lastLineNumber }) =>
        firstLineNumber <= lineNumber && lineNumber <= lastLineNumber,
    )
    .at(-1);
}

export function findFunctionAtCursor({
  path,
  content,
  editorState,
}: OpenFile): TracedFunction | undefined {
  const { number } = content.lineAt(editorState.selection.main.head);
  const name = findFunctionAtLine(
    createSourceCode(getParentDirectory(path), path, content),
    number,
  )?.name;
  return name === undefined ? undefined : { path, name };
}
