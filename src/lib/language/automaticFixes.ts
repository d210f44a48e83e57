import { getOffsetRange } from '@/lib/documents/positions';
import type { FileReplacement } from '@/lib/documents/Replacement';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';

/** A lint has a name. An error of the language has a number, or no code. */
function isLint({ code }: Diagnostic): boolean {
  return code !== undefined && !/^E\d+$/.test(code);
}

export function isCompileError(diagnostic: Diagnostic): boolean {
  return diagnostic.severity === 'error' && !isLint(diagnostic);
}

/** The fix that `cargo fix` would apply. One for an error, such as a clone, is the user's choice. */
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
  return first.path === second.path && (isOverlapping || first.from === second.from);
}

/** Returns the replacements of each automatic fix that conflicts with no earlier one. */
export function selectCompatibleFixes(diagnostics: readonly Diagnostic[]): FileReplacement[][] {
  const fixes: FileReplacement[][] = [];
  const overlapsAcceptedFix = (replacement: FileReplacement): boolean =>
    fixes.some((parts) => parts.some((part) => isConflicting(part, replacement)));
  for (const fix of diagnostics.map(findAutomaticFix)) {
    const replacements = fix && listReplacements(fix);
    if (replacements && !replacements.some(overlapsAcceptedFix)) fixes.push(replacements);
  }
  return fixes;
}
