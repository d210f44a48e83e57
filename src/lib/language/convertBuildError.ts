import { compact } from 'es-toolkit';

import type { Diagnostic } from '@/lib/model/diagnostic';
import { stripAnsi } from '@/lib/output/ansiLines';
import type { CompilerMessage } from '@/lib/output/outputEvent';
import { normalizePath } from '@/lib/paths';

import { convertPathToUri } from './fileUri';

/** Returns null for a warning, and for an error outside the project's sources. */
export function convertBuildError(
  { isError, rendered, label, location, end = location, report }: CompilerMessage,
  projectDirectory: string,
): Diagnostic | null {
  if (!isError || /^[/<]/.test(location.path)) return null;
  const fullMessage = stripAnsi(rendered);
  const [, code, headline] = /^error(?:\[(\w+)\])?: (.*)/.exec(fullMessage) ?? [];
  return {
    fileUri: convertPathToUri(normalizePath(`${projectDirectory}/${location.path}`)),
    range: {
      startLine: location.line,
      startCol: location.column,
      endLine: end.line,
      endCol: end.column,
    },
    severity: 'error',
    code,
    message: compact([headline, label]).join('\n'),
    report,
    fullMessage: report ? undefined : fullMessage,
  };
}
