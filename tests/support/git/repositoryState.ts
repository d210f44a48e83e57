import { chmodSync } from 'node:fs';

import { omitBy } from 'es-toolkit';

import { readTree, writeFiles } from '../hostFiles';
import { runHostGit } from './hostGit';

/** Returns what a refused, failed or cancelled action must leave unchanged. */
export function readRepositoryState(directory: string) {
  return {
    head: runHostGit(directory, 'rev-parse', 'HEAD'),
    stashes: runHostGit(directory, 'stash', 'list', '--format=%H'),
    index: runHostGit(directory, 'ls-files', '--stage'),
    files: omitBy(readTree(directory), (_content, path) => /^\.git(\/|$)/.test(path)),
  };
}

export function installHook(directory: string, hookName: string, script: string) {
  const path = `.git/hooks/${hookName}`;
  writeFiles(directory, { [path]: `#!/bin/sh\n${script}\n` });
  chmodSync(`${directory}/${path}`, 0o755);
}
