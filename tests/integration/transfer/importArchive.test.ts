import { execFileSync } from 'node:child_process';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';

import {
  createTarGzip,
  createUnfinishedZip,
  createZip,
  createZipSymlink,
} from '@tests/support/git/archives';
import { cancelAtStep, expectNoProjectFiles, importPath } from '@tests/support/git/transfers';
import { readTree, writeFiles } from '@tests/support/hostFiles';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';

const MIB = 1024 ** 2;

/** Leaves 5 MB for an import, above the storage that it keeps in reserve. */
const LOW_FREE_STORAGE_BYTES = 105 * MIB;

async function startImporter() {
  const services = await createTestHostServices();
  const app = await startTestApp(services);
  const archivePath = `${await createTemporaryDirectory()}/download`;
  return {
    app,
    deviceState: services.device.state,
    directory: `${app.system.directories.workspace}/demo`,
    importArchive: (bytes: Uint8Array) => {
      writeFileSync(archivePath, bytes);
      return importPath(app, archivePath);
    },
  };
}

/** Writes `files` into the directory `demo`, and returns the archive that `args` make of it. */
async function packWithBsdtar(files: Record<string, string>, args: string[]) {
  const cwd = await createTemporaryDirectory();
  writeFiles(`${cwd}/demo`, files);
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  return execFileSync('bsdtar', ['-cf', '-', ...args], { cwd, env });
}

test.each([
  ['a zip without a wrapper', createZip({ 'Cargo.toml': 'x', 'target/debug/a': 'x' })],
  ['a zip from macOS', createZip({ 'demo/Cargo.toml': 'x', '__MACOSX/demo/._Cargo.toml': 'x' })],
  [
    'a zip with backslashes',
    createZip({ 'demo\\Cargo.toml': 'x', 'demo\\target\\CACHEDIR.TAG': 'x' }),
  ],
  [
    'a wrapper with pattern characters',
    createZip({ '-a [1]/Cargo.toml': 'x', '-a [1]/target/CACHEDIR.TAG': 'x' }),
  ],
  ['a tarball of "."', createTarGzip({ './Cargo.toml': 'x', './target/CACHEDIR.TAG': 'x' })],
  ['a tarball from macOS', createTarGzip({ 'demo/._Cargo.toml': '', 'demo/Cargo.toml': 'x' })],
  [
    'a wrapper that bsdtar lists with escapes',
    createTarGzip({ 'a\\b\t\x01/Cargo.toml': 'x', 'a\\b\t\x01/target/CACHEDIR.TAG': 'x' }),
  ],
  ['a crate', createTarGzip({ 'demo-0.1.0/Cargo.toml': 'x' })],
])('imports only the project from %s', async (_description, archive) => {
  const { directory, importArchive } = await startImporter();

  await importArchive(archive);

  expect(readTree(directory)).toEqual({ 'Cargo.toml': 'x' });
});

test('keeps a ._ file of a zip that comes directly before the file of the same name', async () => {
  const { directory, importArchive } = await startImporter();
  const files = { 'Cargo.toml': 'x', '._logo.png': 'tracked', 'logo.png': 'image' };

  await importArchive(createZip(files));

  expect(readTree(directory)).toEqual(files);
});

test('keeps both spellings of a name in a zip that marks them as Unicode', async () => {
  const { directory, importArchive } = await startImporter();
  const files = { 'Cargo.toml': 'x', 'caf\u00E9': 'NFC', 'cafe\u0301': 'NFD' };

  await importArchive(await packWithBsdtar(files, ['--format=zip', 'demo']));

  expect(readTree(directory)).toEqual(files);
});

test('refuses a tarball in which one file would overwrite another', async () => {
  const { importArchive } = await startImporter();
  const archive = await packWithBsdtar({ 'Cargo.toml': 'x', é: 'x' }, ['-z', 'demo', 'demo/é']);

  await expect(importArchive(archive)).rejects.toThrow('two files named “demo/é”');
});

test.each(['src/target/mod.rs', 'targets.json', '._notes', 'größe мир.rs', 'a -> b #%.rs'])(
  'keeps the file %s',
  async (path) => {
    const { directory, importArchive } = await startImporter();

    await importArchive(createZip({ 'Cargo.toml': 'x', [path]: 'text' }));

    expect(readTree(directory)[path]).toBe('text');
  },
);

test('makes a read-only project editable', async () => {
  const { directory, importArchive } = await startImporter();
  const cwd = await createTemporaryDirectory();
  writeFiles(cwd, { 'Cargo.toml': 'x' });
  chmodSync(`${cwd}/Cargo.toml`, 0o400);

  await importArchive(execFileSync('bsdtar', ['-czf', '-', '.'], { cwd }));

  expect(statSync(`${directory}/Cargo.toml`).mode & 0o700).toBe(0o600);
});

test.each<[string, (outsideDirectory: string) => Uint8Array]>([
  ['a ../ entry in a zip', () => createZip({ 'Cargo.toml': 'x', '../../escaped': 'x' })],
  [
    'a ../ entry in a tarball',
    () => createTarGzip({ 'Cargo.toml': 'x', 'a/../../../escaped': 'x' }),
  ],
  ['an absolute path', (outside) => createTarGzip({ 'Cargo.toml': 'x', [`${outside}/a`]: 'x' })],
  [
    'a link to another project',
    () => createZip({ 'Cargo.toml': 'x', a: createZipSymlink('../other') }),
  ],
  [
    'a file behind a link',
    (outside) => createZip({ 'Cargo.toml': 'x', a: createZipSymlink(outside), 'a/b': 'x' }),
  ],
])('refuses %s and writes nothing', async (_description, createArchive) => {
  const { app, importArchive } = await startImporter();
  const outsideDirectory = await createTemporaryDirectory();

  await expect(importArchive(createArchive(outsideDirectory))).rejects.toThrow('points outside');

  expect(readdirSync(outsideDirectory)).toEqual([]);
  await expectNoProjectFiles(app);
});

test('refuses a link that leaves the project by way of another link', async () => {
  const { importArchive } = await startImporter();
  const links = { here: createZipSymlink('.'), 'here/up': createZipSymlink('..') };

  await expect(importArchive(createZip({ 'Cargo.toml': 'x', ...links }))).rejects.toThrow(
    'could not be unpacked',
  );
});

test('refuses an archive past the limit before it unpacks anything', async () => {
  const { app, deviceState, importArchive } = await startImporter();
  deviceState.freeStorageBytes = LOW_FREE_STORAGE_BYTES;
  const startProcess = jest.spyOn(app.system.processRunner, 'startProcess');
  const archive = createZip({ 'Cargo.toml': 'x', zeros: new Uint8Array(6 * MIB) });

  await expect(importArchive(archive)).rejects.toThrow('does not fit in the free storage');

  expect(startProcess.mock.calls.flatMap(([command]) => command.args)).not.toContain('-xf');
});

test('refuses a zip whose entry is larger than it declares', async () => {
  const { app, importArchive } = await startImporter();
  const archive = Buffer.from(createZip({ 'Cargo.toml': new Uint8Array(6 * MIB) }));
  const localSizeOffset = 22;
  const centralSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  for (const offset of [localSizeOffset, centralSizeOffset]) archive.writeUInt32LE(100, offset);

  await expect(importArchive(archive)).rejects.toThrow('could not be unpacked');

  await expectNoProjectFiles(app);
});

test('stops a zip that declares no sizes once it passes the limit', async () => {
  const { deviceState, importArchive } = await startImporter();
  deviceState.freeStorageBytes = LOW_FREE_STORAGE_BYTES;

  const archive = createUnfinishedZip('Cargo.toml', new Uint8Array(6 * MIB));

  await expect(importArchive(archive)).rejects.toThrow('does not fit in the free storage');
});

test('explains a file that is not an archive', async () => {
  const { importArchive } = await startImporter();

  await expect(importArchive(Buffer.from('%PDF-1.7'))).rejects.toThrow('is not a .zip');
});

test('explains a zip from Windows whose names are in a legacy code page', async () => {
  const { importArchive } = await startImporter();
  const archiveText = Buffer.from(createZip({ 'Ubung/Cargo.toml': 'x' })).toString('latin1');
  const archive = Buffer.from(archiveText.replaceAll('Ubung', '\x9Abung'), 'latin1');

  await expect(importArchive(archive)).rejects.toThrow('not stored as Unicode');
});

test('explains a zip with a password', async () => {
  const { importArchive } = await startImporter();
  const cwd = await createTemporaryDirectory();
  writeFiles(cwd, { 'Cargo.toml': 'x' });
  const args = [
    '--format=zip',
    '--options=encryption=aes256',
    '--passphrase=secret',
    '-cf',
    '-',
    'Cargo.toml',
  ];

  await expect(importArchive(execFileSync('bsdtar', args, { cwd }))).rejects.toThrow(
    'has a password',
  );
});

test.each(['Copying', 'Checking', 'Unpacking'])(
  'Cancel during “%s” leaves no partial project',
  async (step) => {
    const { app, importArchive } = await startImporter();
    cancelAtStep(app, step);

    expect(await importArchive(createZip({ 'Cargo.toml': 'x' }))).toBeNull();

    await expectNoProjectFiles(app);
  },
);
