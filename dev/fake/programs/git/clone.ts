import { noop } from 'es-toolkit';

import { getBaseName } from '@/lib/paths';

import type { FakeProgram } from '../../FakeProgram';
import { checkOutPaths, createCommit, type FileTexts, saveRepository } from './FakeRepository';
import { CLONE_FAILURES, CLONE_PROGRESS_LINES } from './recordings/clone';

const FATAL_EXIT_CODE = 128;

const CLONED_FILES: FileTexts = {
  '.gitignore': '/target\n',
  'Cargo.toml': '[package]\nname = "demo"\nversion = "0.1.0"\nedition = "2024"\n\n[dependencies]\n',
  'src/main.rs': 'fn main() {\n    println!("Hello, world!");\n}\n',
};

/** Every URL has one small project, except the names in `CLONE_FAILURES` and `stalled`. */
export const runFakeClone: FakeProgram = async ({ args, fileSystem, writeStderr }) => {
  const [url = '', cwd = ''] = args.slice(-2);
  const repositoryName = getBaseName(url, '.git');
  const failure = CLONE_FAILURES[repositoryName];
  if (failure !== undefined) {
    writeStderr(failure);
    return FATAL_EXIT_CODE;
  }

  const commit = { ...createCommit('Initial commit', 'Ferris', CLONED_FILES), isPushed: true };
  saveRepository(
    { fileSystem, cwd },
    { branchName: 'main', branches: { main: [commit] }, remote: { url, commits: [commit] } },
  );
  if (repositoryName === 'stalled') await new Promise(noop);
  CLONE_PROGRESS_LINES.forEach(writeStderr);
  await checkOutPaths({ fileSystem, cwd }, CLONED_FILES, Object.keys(CLONED_FILES));
  return 0;
};
