import { existsSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  INSTALL_TIMEOUT_MS,
  installLocalToolchain,
  startLocalMachine,
} from '@tests/support/sandbox/localMachine';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { writeArchive } from '@toolchain/builder/archive';
import { runCachedStep } from '@toolchain/builder/cache';
import { HOST_ARCHITECTURE, runCompiler } from '@toolchain/builder/crossCompiler';
import { listTree } from '@toolchain/builder/fileTree';
import { runProgram } from '@toolchain/builder/runProgram';
import { checkElfFiles } from '@toolchain/debian/checkElfFiles';
import { extractPackages } from '@toolchain/debian/downloadPackages';

describe('the extracted archive', () => {
  beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

  test('has only symlinks that resolve inside it', async () => {
    const { rootDirectory } = (await startLocalMachine()).layout;

    const symlinks = (await listTree(rootDirectory)).filter((entry) => entry.isSymlink);
    const targets = symlinks.map(({ path }) => realpathSync(join(rootDirectory, path)));

    expect(targets.filter((target) => !target.startsWith(rootDirectory))).toEqual([]);
  });

  test('occupies the storage that the manifest states', async () => {
    const { layout, manifest } = await startLocalMachine();

    const usage = await runProgram('du', [
      '--summarize',
      '--block-size=1',
      '--exclude=tmp',
      layout.rootDirectory,
    ]);

    const { main, buildTools } = manifest.archives;
    const expectedBytes = main.unpackedSizeBytes + buildTools.unpackedSizeBytes;
    expect(parseInt(usage, 10) / expectedBytes).toBeCloseTo(1, 1);
  });

  test('has the copyright notice of every package', async () => {
    const { layout, manifest } = await startLocalMachine();

    const paths = manifest.packages.map(({ copyrightPath }) =>
      join(layout.rootDirectory, copyrightPath),
    );

    expect(paths.filter((path) => !existsSync(path))).toEqual([]);
  });

  test('has the Rust version that the manifest states', async () => {
    const { layout, manifest } = await startLocalMachine();

    const { version } = manifest.tools.find(({ name }) => name === 'rustc')!;

    expect(existsSync(join(layout.rootDirectory, `usr/src/rustc-${version}`))).toBe(true);
  });
});

describe('the ELF check', () => {
  async function checkLibrary(linkerFlags: string[]) {
    const directory = await createTemporaryDirectory();
    await runCompiler(HOST_ARCHITECTURE, [
      '-shared',
      '-xc',
      '/dev/null',
      `-o${directory}/sample.so`,
      ...linkerFlags,
    ]);
    await checkElfFiles(directory, { architecture: 'arm64', directory });
  }

  test('rejects a file that needs a missing library', async () => {
    await expect(checkLibrary(['-Wl,--no-as-needed', '-lm'])).rejects.toThrow(
      'sample.so: missing library libm.so.6',
    );
  });

  test('rejects a file that loads only on 4 KB pages', async () => {
    await expect(checkLibrary(['-zmax-page-size=4096'])).rejects.toThrow(
      'sample.so: segment alignment 4096 is below 16384',
    );
  });
});

test('refuses a package whose hash differs from the signed index', async () => {
  const directory = await createTemporaryDirectory();
  const path = join(directory, 'sample.deb');
  writeFileSync(path, 'damaged');
  const sample = { name: 'sample', sourceName: 'sample', version: '1', sha256: '0', path };

  await expect(extractPackages([sample], directory)).rejects.toThrow('Package hash mismatch');
});

describe('the build cache', () => {
  async function createStepRunner() {
    const cacheDirectory = await createTemporaryDirectory();
    return async (input: string, text: string) => {
      const writeOutput = (directory: string) => writeFile(join(directory, 'output'), text);
      const directory = await runCachedStep({
        name: 'sample',
        cacheDirectory,
        inputs: [input],
        writeOutput,
      });
      return readFileSync(join(directory, 'output'), 'utf8');
    };
  }

  test.each([
    ['reuses the output for the same input', 'a', 'first'],
    ['runs the step again for another input', 'b', 'second'],
  ])('%s', async (_description, secondInput, expectedText) => {
    const runStep = await createStepRunner();
    await runStep('a', 'first');

    expect(await runStep(secondInput, 'second')).toBe(expectedText);
  });
});

test.each([
  { sizeBytes: 1, unpackedSizeBytes: 10_000 },
  { sizeBytes: 10_000, unpackedSizeBytes: 1 },
])('a layer that exceeds %j fails the build', async (maxSize) => {
  const directory = await createTemporaryDirectory();
  writeFileSync(join(directory, 'page'), 'text');
  const archivePath = join(await createTemporaryDirectory(), 'archive');

  const writing = writeArchive([{ name: 'sample', directory, maxSize }], 'arm64', archivePath);

  await expect(writing).rejects.toThrow('Layer is too large: name=sample');
});
