import type { FakeProgram } from '../FakeProgram';
import { BRANCH_COMMANDS } from './git/branchCommands';
import { runFakeClone } from './git/clone';
import { COMMIT_COMMANDS } from './git/commitCommands';
import { type FakeGitCommand, loadGitContext } from './git/FakeRepository';
import { MERGE_COMMANDS } from './git/mergeCommands';
import { OBJECT_COMMANDS } from './git/objectCommands';
import { READ_COMMANDS } from './git/readCommands';
import { STASH_COMMANDS } from './git/stashCommands';
import { WRITE_COMMANDS } from './git/writeCommands';

/** A key is a command's name, with its first argument where that chooses another function. */
const COMMANDS: Record<string, FakeGitCommand> = {
  ...READ_COMMANDS,
  ...WRITE_COMMANDS,
  ...OBJECT_COMMANDS,
  ...COMMIT_COMMANDS,
  ...STASH_COMMANDS,
  ...BRANCH_COMMANDS,
  ...MERGE_COMMANDS,
  'ls-remote': () => '0\trefs/heads/main\n',
};

/** The git commands that the app runs, on linear histories of text files. */
export const runFakeGit: FakeProgram = async (context) => {
  const args = context.args.slice(context.args[0] === '-c' ? 2 : 0);
  if (args[0] === 'clone') return runFakeClone(context);
  const runCommand = COMMANDS[args.slice(0, 2).join(' ')] ?? COMMANDS[args[0] ?? ''];
  if (runCommand === undefined) throw new Error(`Unknown command: args=${args.join(' ')}`);
  context.writeStdout(await runCommand(loadGitContext(context)));
  return 0;
};
