import { Text } from '@codemirror/state';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { serializeTextFormat } from '@/lib/documents/textFormat';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createPosixError } from '@dev/posixError';
import { type EditingSession, relaunchEditor, startEditing } from '@tests/support/editingSession';
import { createTextArbitrary, rawTextArbitrary } from '@tests/support/textArbitraries';

const MAIN = 'src/main.rs';
const LARGE_TEXT = 'let total = a + b;\n'.repeat(20_000);
const MAX_ENTRY_SIZE_BYTES = 250;

jest.useFakeTimers();

/** Opens `text`, and types `a`, which writes the snapshot. */
async function startJournal(text = '') {
  const services = createFakeServices();
  const { fileSystem } = services;
  const session = await startEditing({ [MAIN]: text }, { services });
  async function typeAndFlush(typedText: string) {
    session.typeText(session.fileId, typedText);
    await session.actions.flushSession();
  }
  await typeAndFlush('a');
  const listCopyPaths = () => fileSystem.listFilePaths('/data/project-data');
  return { ...session, services, fileSystem, typeAndFlush, listCopyPaths };
}

async function countWrittenBytes({ services }: EditingSession, runEdit: () => Promise<void>) {
  const writeFile = jest.spyOn(services.fileSystem, 'writeFileAtomically');
  const appendFile = jest.spyOn(services.fileSystem, 'appendFile');
  await runEdit();
  return sumBy([...writeFile.mock.calls, ...appendFile.mock.calls], ([, bytes]) => bytes.length);
}

async function readRecoveredText(session: EditingSession) {
  return (await relaunchEditor(session)).getActiveFile().content.toString();
}

test('a flush syncs the entry that it has appended', async () => {
  const { fileSystem, typeAndFlush } = await startJournal(LARGE_TEXT);
  const syncedTexts: string[] = [];
  jest.spyOn(fileSystem, 'syncFile').mockImplementation((path) => {
    syncedTexts.push(fileSystem.readText(path));
    return Promise.resolve();
  });

  await typeAndFlush('b');

  expect(syncedTexts).toEqual([expect.stringContaining('"insert":"b"')]);
});

test('a key in a large file writes only its own change', async () => {
  const session = await startJournal(LARGE_TEXT);

  const byteCount = await countWrittenBytes(session, () => session.typeAndFlush('b'));

  expect(byteCount).toBeLessThan(MAX_ENTRY_SIZE_BYTES);
});

test('the first key after a save writes only its own change', async () => {
  const session = await startJournal(LARGE_TEXT);
  await session.actions.saveFile(session.fileId);
  await session.actions.flushSession();

  const byteCount = await countWrittenBytes(session, () => session.typeAndFlush('b'));

  expect(byteCount).toBeLessThan(MAX_ENTRY_SIZE_BYTES);
});

test('the journal of a long session stays bounded', async () => {
  const { actions, fileId, fileSystem, listCopyPaths, typeAndFlush } = await startJournal();

  for (let index = 0; index < 100; index++) {
    await typeAndFlush('b'.repeat(10_000));
    actions.dispatchTransaction(fileId, { changes: { from: 1, to: 10_001 } });
  }

  expect(fileSystem.readText(listCopyPaths()[0]!).length).toBeLessThan(300_000);
});

test('an append that a kill tears at any byte loses only its own edit', async () => {
  const session = await startJournal();
  const { fileSystem } = session;
  const path = session.listCopyPaths()[0]!;
  await session.typeAndFlush('b');
  const intactLength = (await fileSystem.readFile(path)).length;
  await session.typeAndFlush('🦀');
  const bytes = await fileSystem.readFile(path);

  for (let length = intactLength; length < bytes.length; length++) {
    await fileSystem.writeFileAtomically(path, bytes.subarray(0, length));

    expect(await readRecoveredText(session)).toBe('ab');
  }
});

test('edits after the recovery of a torn journal survive the next kill', async () => {
  const session = await startJournal();
  await session.fileSystem.appendFile(session.listCopyPaths()[0]!, Buffer.from('\n{"proj'));
  const secondSession = await relaunchEditor(session);

  secondSession.typeText(secondSession.getActiveFile().id, 'b');
  await secondSession.actions.flushSession();

  expect(await readRecoveredText(secondSession)).toBe('ab');
});

test('an append that a full disk tears is repaired by the next flush', async () => {
  const session = await startJournal();
  const { appendFile } = session.fileSystem;
  jest.spyOn(session.fileSystem, 'appendFile').mockImplementationOnce(async (path, bytes) => {
    await appendFile(path, bytes.subarray(0, 20));
    throw createPosixError('ENOSPC', path);
  });
  await session.typeAndFlush('b');

  await session.typeAndFlush('c');

  expect(await readRecoveredText(session)).toBe('abc');
});

describe('the copy of a saved file', () => {
  async function saveJournaledFile() {
    const session = await startJournal();
    await session.actions.saveFile(session.fileId);
    await session.actions.flushSession();
    return session;
  }

  test('does not hide a later change of the file', async () => {
    const session = await saveJournaledFile();

    await session.disk.writeFile(MAIN, 'theirs');

    expect(await readRecoveredText(session)).toBe('theirs');
  });

  test('is deleted when its tab closes', async () => {
    const { actions, fileId, listCopyPaths } = await saveJournaledFile();

    await actions.closeFile(fileId);
    await actions.flushSession();

    expect(listCopyPaths()).toEqual([]);
  });

  test('is deleted at the next start', async () => {
    const session = await saveJournaledFile();

    await relaunchEditor(session);

    expect(session.listCopyPaths()).toEqual([]);
  });

  test('is not recovered when the terminal deletes its project', async () => {
    const { disk, fileSystem, stores } = await saveJournaledFile();
    await disk.deletePath(disk.directory);

    await stores.projects.getState().refreshProjects();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(fileSystem.listFilePaths('/data/workspace')).toEqual([]);
  });
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'undo', 'redo', 'flush', 'flush', 'startFlush'),
  offsetSeed: fc.nat(),
  deletedLength: fc.nat(4),
  insert: createTextArbitrary(['x', '\n', '\r', '🦀', '\uFEFF'], 3),
});

function describeActiveFile({ getActiveFile }: EditingSession) {
  const { content, textFormat } = getActiveFile();
  return { lines: content.toJSON(), ...serializeTextFormat(textFormat) };
}

test('any edits are recovered with the same text and line endings', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  await fc.assert(
    fc.asyncProperty(rawTextArbitrary, stepsArbitrary, async (text, steps) => {
      const session = await startJournal(text);
      const { actions, fileId } = session;
      for (const { action, offsetSeed, deletedLength, insert } of steps) {
        const { length } = session.getFile(fileId).content;
        const from = offsetSeed % (length + 1);
        const to = Math.min(from + deletedLength, length);
        const changes = { from, to, insert: Text.of(insert.split('\n')) };
        if (action === 'edit') actions.dispatchTransaction(fileId, { changes });
        else if (action === 'undo') actions.undoEdit(fileId);
        else if (action === 'redo') actions.redoEdit(fileId);
        else if (action === 'flush') await actions.flushSession();
        else await Promise.race([actions.flushSession(), Promise.resolve()]);
      }
      await session.typeAndFlush('end');

      expect(describeActiveFile(await relaunchEditor(session))).toEqual(
        describeActiveFile(session),
      );
    }),
    { numRuns: 300 },
  );
});

describe('on a full disk', () => {
  const RESERVE_PATH = '/data/storage-reserve';

  /** Writes fail until the reserve is deleted. */
  async function startOnFullDisk() {
    const session = await startJournal();
    const { fileSystem, services } = session;
    services.device.state.freeStorageBytes = 0;
    for (const methodName of ['appendFile', 'writeFileAtomically'] as const) {
      const writeBytes = fileSystem[methodName];
      jest.spyOn(fileSystem, methodName).mockImplementation(async (path, bytes) => {
        if (fileSystem.hasPath(RESERVE_PATH)) throw createPosixError('ENOSPC', path);
        await writeBytes(path, bytes);
      });
    }
    return session;
  }

  test('typed text survives a kill', async () => {
    const session = await startOnFullDisk();

    await session.typeAndFlush('b');

    expect(await readRecoveredText(session)).toBe('ab');
  });

  test('the user is asked to free some space', async () => {
    const session = await startOnFullDisk();

    await session.typeAndFlush('b');

    expect(session.getToast()).toContain('Your text is backed up for now');
  });

  test('the reserve is allocated again once it fits', async () => {
    const session = await startOnFullDisk();
    await session.typeAndFlush('b');
    session.services.device.state.freeStorageBytes = 1024 ** 3;

    await session.typeAndFlush('c');

    expect(session.fileSystem.hasPath(RESERVE_PATH)).toBe(true);
  });
});
