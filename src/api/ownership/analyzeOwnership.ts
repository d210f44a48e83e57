import { minBy } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';
import { UserError } from '@/lib/errors';
import { convertPathToUri, convertUriToPath } from '@/lib/language/fileUri';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { explainOwnership } from '@/lib/ownership/explainOwnership';
import { createFlowGraph, type FlowGraph } from '@/lib/ownership/FlowGraph';
import { MirFormatError } from '@/lib/ownership/mir';
import type { OwnershipReport } from '@/lib/ownership/OwnershipReport';
import { parseMirDump } from '@/lib/ownership/parseMirDump';
import {
  createSourceCode,
  getLineNumber,
  listEnclosingFunctionNames,
  type SourceCode,
} from '@/lib/ownership/SourceCode';
import { getBaseName } from '@/lib/paths';

import type { System } from '../System';
import { dumpMir, type DumpRequest } from './dumpMir';

/** `#[test]` generates a constant with the name of its function. */
const CONSTANT_PATTERN = /^(const|static) /m;

export function createFlowGraphs(dumps: readonly string[], source: SourceCode): FlowGraph[] {
  try {
    return dumps
      .filter(
        (dump) => dump.includes(`${getBaseName(source.path)}:`) && !CONSTANT_PATTERN.test(dump),
      )
      .map((dump) => createFlowGraph(parseMirDump(dump), source));
  } catch (error) {
    if (!(error instanceof MirFormatError)) throw error;
    throw new UserError("Peacrab can't read this compiler's analysis of the function.", {
      cause: error,
    });
  }
}

function describeBlockingError({ fileUri, range, message }: Diagnostic): string {
  const location = `line ${range.startLine + 1} of ${getBaseName(convertUriToPath(fileUri))}`;
  const [title = ''] = message.split('\n');
  return `Ownership is unknown until the error on ${location} is fixed: ${title}.`;
}

/** Explains the variable named at `nameRange`, or rejects with a `UserError` that says why not. */
export async function analyzeOwnership(
  system: System,
  request: DumpRequest,
  nameRange: OffsetRange,
): Promise<OwnershipReport> {
  const { path, content } = request.file;
  const source = createSourceCode(request.project.projectDirectory, path, content);
  const name = content.sliceString(nameRange.from, nameRange.to);
  const noVariableError = new UserError(
    `The compiler sees no local variable or parameter \`${name}\` here.`,
  );
  const functionNames = listEnclosingFunctionNames(source, nameRange.from);
  if (functionNames.length === 0) throw noVariableError;

  const lineNumber = getLineNumber(source, nameRange.from);
  const { dumps, diagnostics } = await dumpMir(system, request, { functionNames, lineNumber });
  const errors = diagnostics.filter(({ severity }) => severity === 'error');
  const fileErrors = errors.filter(({ fileUri }) => fileUri === convertPathToUri(path));
  const graphs = createFlowGraphs(dumps, source);
  const report = explainOwnership(graphs, nameRange, fileErrors);
  if (report !== null) return report;

  // rustc runs the borrow checker on a function only after name resolution and type checking
  // succeed.
  const isLineAnalyzed = graphs.some(({ nodes }) =>
    nodes.some(({ range }) => range !== null && getLineNumber(source, range.from) === lineNumber),
  );
  const nearestError = minBy(fileErrors, ({ range }) => Math.abs(range.startLine + 1 - lineNumber));
  const blockingError = nearestError ?? errors[0];
  if (isLineAnalyzed || blockingError === undefined) throw noVariableError;
  throw new UserError(describeBlockingError(blockingError));
}
