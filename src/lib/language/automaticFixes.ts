import { getOffsetRange } from '@/lib/documents/positions';
import type { FileReplacement } from '@/lib/documents/Replacement';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';

/** A lint's code is a name. A compiler error's code is a number, or absent. */
function isLint({ code }: Diagnostic): boolean {
  return code !== undefined && !/^E\d+$/.test(code);
}

export function isCompileError(diagnostic: Diagnostic): boolean {
  return diagnostic.severity === 'error' && !isLint(diagnostic);
}

/**
 * The fix that `cargo fix` would apply. A fix for an error, such as a clone, is never automatic.
 */
export function findAutomaticFix(diagnostic: Diagnostic): DiagnosticFix | undefined {
  return isLint(diagnostic) ? diagnostic.fixes?.find((fix) => fix.isMachineApplicable) : undefined;
}

function listReplacements({ operations }: DiagnosticFix): FileReplacement[] {
  return operations.flatMap(({ path, expectedContent: content, edits }) =>
    edits.map(({ range, newText }) => ({
      ...getOffsetRange(content, range),
      path,
      content,
      insert: newText,
    })),
  );
}

function isConflicting(first: FileReplacement, second: FileReplacement): boolean {
  const isOverlapping = first.from < second.to && second.from < first.to;
  return isOverlapping || first.from === second.from;
}

/** Returns the replacements of each automatic fix that conflicts with no earlier one. */
export function selectCompatibleFixes(diagnostics: readonly Diagnostic[]): FileReplacement[][] {
  const fixes: FileReplacement[][] = [];
  const acceptedByPath = new Map<string, FileReplacement[]>();
  const listAccepted = (path: string): FileReplacement[] => acceptedByPath.get(path) ?? [];
  const overlapsAcceptedFix = (replacement: FileReplacement): boolean =>
    listAccepted(replacement.path).some((part) => isConflicting(part, replacement));
  for (const fix of diagnostics.map(findAutomaticFix)) {
    const replacements = fix && listReplacements(fix);
    if (replacements === undefined || replacements.some(overlapsAcceptedFix)) continue;
    fixes.push(replacements);
    for (const part of replacements)
      acceptedByPath.set(part.path, [...listAccepted(part.path), part]);
  }
  return fixes;
}
