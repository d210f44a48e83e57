import type { FakeGitCommand } from './FakeRepository';

export const MERGE_COMMANDS: Record<string, FakeGitCommand> = {
  'rev-parse --absolute-git-dir': ({ cwd }) => `${cwd}/.git\n`,
};
