import { findTests } from '@/lib/cargo/findTests';
import { listTestCandidates } from '@/lib/cargo/testTargets';
import { UserError } from '@/lib/errors';
import type { FileLocation } from '@/lib/model/position';

import { readOptionalText } from '../files/readOptionalText';
import type { System } from '../System';
import { readWorkspace } from './readWorkspace';

/** Finds the function of a test whose failure names no line, as when it returns `Err`. */
export async function locateTest(
  { fileSystem, processRunner }: Pick<System, 'fileSystem' | 'processRunner'>,
  projectDirectory: string,
  testName: string,
): Promise<FileLocation> {
  const workspace = await readWorkspace(processRunner, { cwd: projectDirectory });
  for (const { filePath, testPath } of listTestCandidates(workspace, testName)) {
    const source = await readOptionalText(fileSystem, filePath);
    if (source === null) continue;
    const items = findTests(source);
    const test = items.find(
      ({ kind, testPaths }) => kind === 'function' && testPaths[0] === testPath,
    );
    if (test !== undefined) return { path: filePath, line: test.line, column: 0 };
  }
  throw new UserError('A macro generates it, or it has been renamed.');
}
