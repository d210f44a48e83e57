import { UserError } from '@/lib/errors';

import type { System } from '../../System';

/** Lints have names instead of numbers, and no explanation. */
export function isExplainableCode(code: string | undefined): code is string {
  return /^E\d{4}$/.test(code ?? '');
}

/** Resolves to the compiler's explanation of `code`, as Markdown. */
export async function explainErrorCode(system: System, code: string): Promise<string> {
  const { exitCode, stdout } = await system.processRunner.runCommand({
    program: 'rustc',
    args: ['--explain', code],
    cwd: system.directories.data,
  });
  if (exitCode !== 0) throw new UserError(`The compiler has no explanation for ${code}.`);
  return stdout;
}
