import { getErrorMessage } from '@/lib/errors';
import { getParentDirectory } from '@/lib/paths';

import type { FakeProgram } from '../FakeProgram';
import { replayBuild } from './cargo/build';
import { runCargoFetch, runCargoMetadata } from './cargo/dependencies';
import { runCargoDoc } from './cargo/doc';
import { runCargoRun, runCargoTest } from './cargo/execute';
import { formatStatus } from './cargo/fakePackage';
import { runCargoNew } from './cargo/newPackage';
import {
  runCargoAdd,
  runCargoInfo,
  runCargoRemove,
  runCargoSearch,
  runCargoUpdate,
} from './cargo/registry';
import { findOption } from './findOption';

const ERROR_EXIT_CODE = 101;

const runCargoBuild: FakeProgram = (context) => {
  replayBuild(context);
  return 0;
};

const runCargoClean: FakeProgram = async ({ cwd, fileSystem, writeStderr }) => {
  const fileCount = fileSystem.listFilePaths(`${cwd}/target`).length;
  await fileSystem.deletePath(`${cwd}/target`);
  writeStderr(formatStatus('Removed', `${fileCount} files`));
  return 0;
};

/** The fake reads no configuration file. */
const runCargoConfig: FakeProgram = () => 0;

const SUBCOMMANDS = new Map([
  ['add', runCargoAdd],
  ['build', runCargoBuild],
  ['check', runCargoBuild],
  ['clean', runCargoClean],
  ['clippy', runCargoBuild],
  ['config', runCargoConfig],
  ['doc', runCargoDoc],
  ['fetch', runCargoFetch],
  ['info', runCargoInfo],
  ['metadata', runCargoMetadata],
  ['new', runCargoNew],
  ['remove', runCargoRemove],
  ['run', runCargoRun],
  ['rustc', runCargoBuild],
  ['search', runCargoSearch],
  ['test', runCargoTest],
  ['update', runCargoUpdate],
]);

export const runFakeCargo: FakeProgram = async (context) => {
  const [name = ''] = context.args;
  const manifestPath = findOption(context.args, '--manifest-path');
  const cwd = manifestPath === undefined ? context.cwd : getParentDirectory(manifestPath);
  try {
    const runSubcommand = SUBCOMMANDS.get(name);
    if (runSubcommand === undefined) throw new Error(`no such command: \`${name}\``);
    return await runSubcommand({ ...context, cwd });
  } catch (error) {
    context.writeStderr(`error: ${getErrorMessage(error)}\n`);
    return ERROR_EXIT_CODE;
  }
};
