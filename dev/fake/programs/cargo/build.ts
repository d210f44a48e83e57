import { OVERLAY_TEXT_SUFFIX } from '@/api/lsp/check/overlay';

import type { FakeProgramContext } from '../../FakeProgram';
import { findOption } from '../findOption';
import { fetchCrates } from './dependencies';
import { type FakePackage, formatStatus, readFakePackage } from './fakePackage';
// Recorded from cargo 1.95 with --message-format=json-diagnostic-rendered-ansi.
import recordedMessages from './recordings/messages.json';
import { replayMirDump } from './replayMirDump';

/** The one error that the fake detects. `recordedMessages.mismatchedTypes` reports it. */
const TYPE_ERROR_PATTERN = /(?<=: i32 = )"[^"]*"/;

/** Stands in for the overlay library, through which a check reads unsaved text. */
function readSource({ env, fileSystem }: FakeProgramContext, path: string): string {
  const overlayDirectory = env.PEACRAB_OVERLAY_DIRECTORY;
  if (overlayDirectory === undefined) return fileSystem.readText(path);
  const entryPath = overlayDirectory + path + OVERLAY_TEXT_SUFFIX;
  const hasEntry = fileSystem.listFilePaths(overlayDirectory).includes(entryPath);
  return fileSystem.readText(hasEntry ? entryPath : path);
}

/** Moves the recorded message to the first line that has the same error. */
function findTypeError(
  context: FakeProgramContext,
  { sourcePaths }: FakePackage,
): typeof recordedMessages.mismatchedTypes | undefined {
  const { message } = recordedMessages.mismatchedTypes;
  for (const path of sourcePaths) {
    const lines = readSource(context, `${context.cwd}/${path}`).split('\n');
    for (const [index, text] of lines.entries()) {
      const match = TYPE_ERROR_PATTERN.exec(text);
      if (match === null) continue;
      const position = {
        file_name: path,
        line_start: index + 1,
        line_end: index + 1,
        column_start: match.index + 1,
        column_end: match.index + 1 + match[0].length,
      };
      const spans = message.spans.slice(0, 1).map((span) => ({ ...span, ...position }));
      const location = `${path}:${position.line_start}:${position.column_start}`;
      const rendered = message.rendered.replace('src/main.rs:2:18', location);
      return { ...recordedMessages.mismatchedTypes, message: { ...message, spans, rendered } };
    }
  }
  return undefined;
}

/** A build for another target is a GUI project's, which makes a shared library. */
function writeArtifact({ args, cwd, fileSystem }: FakeProgramContext, packageName: string): object {
  const target = findOption(args, '--target');
  const targetDirectory = findOption(args, '--target-dir') ?? `${cwd}/target`;
  const profile = args.includes('--release') ? 'release' : 'debug';
  const name = target === undefined ? packageName : packageName.replaceAll('-', '_');
  const path =
    target === undefined
      ? `${targetDirectory}/${profile}/${name}`
      : `${targetDirectory}/${target}/${profile}/lib${name}.so`;
  fileSystem.writeText(`${targetDirectory}/CACHEDIR.TAG`, '');
  fileSystem.writeText(path, `\x7fELF ${name}`);
  const { artifact } = recordedMessages;
  return { ...artifact, target: { ...artifact.target, name }, filenames: [path] };
}

/** Replays a build of the package in `context.cwd`. Throws with cargo's message when it fails. */
export function replayBuild(context: FakeProgramContext): void {
  const { args, cwd, writeStderr, writeStdout } = context;
  const isJsonFormat = findOption(args, '--message-format')?.startsWith('json') ?? false;
  function writeMessages(...messages: object[]): void {
    if (isJsonFormat)
      writeStdout(messages.map((message) => `${JSON.stringify(message)}\n`).join(''));
  }

  fetchCrates(context);
  const fakePackage = readFakePackage(context);
  const { name, version } = fakePackage;
  writeStderr(formatStatus('Compiling', `${name} v${version} (${cwd})`));
  writeStderr(`    Building [                             ] 0/1: ${name}\r\x1b[K`);

  const typeError = findTypeError(context, fakePackage);
  if (typeError !== undefined) {
    writeMessages(typeError, recordedMessages.failureNote, recordedMessages.buildFailed);
    if (!isJsonFormat) writeStderr(typeError.message.rendered);
    throw new Error(`could not compile \`${name}\` due to 1 previous error`);
  }
  replayMirDump(context, () => readSource(context, `${cwd}/src/main.rs`));
  writeMessages(writeArtifact(context, name), recordedMessages.buildSucceeded);
  writeStderr(
    formatStatus('Finished', '`dev` profile [unoptimized + debuginfo] target(s) in 0.25s'),
  );
}
