import type { Diagnostic } from '@/lib/model/diagnostic';

export interface ProblemCounts {
  errorCount: number;
  warningCount: number;
}

export function countProblems(diagnostics: readonly Diagnostic[]): ProblemCounts {
  return {
    errorCount: diagnostics.filter(({ severity }) => severity === 'error').length,
    warningCount: diagnostics.filter(({ severity }) => severity === 'warning').length,
  };
}
