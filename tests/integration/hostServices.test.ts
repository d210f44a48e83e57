import { chmod, lstat, readFile, stat, symlink, writeFile } from 'node:fs/promises';

import { encodeUtf8 } from '@/lib/utf8';
import { createHostFileSystemService } from '@dev/host/services/hostFileSystemService';

import { testFileSystemServiceContract } from '../support/contracts/fileSystemServiceContract';
import {
  testProcessServiceContract,
  testRealProcessServiceContract,
} from '../support/contracts/processServiceContract';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createTestHostServices } from '../support/testServices';

describe('host ProcessService', () => {
  testProcessServiceContract(createTestHostServices);
  testRealProcessServiceContract(createTestHostServices);
});

describe('host FileSystemService', () => {
  testFileSystemServiceContract(createTestHostServices);

  test('keeps the mode of the file that it replaces', async () => {
    const path = `${await createTemporaryDirectory()}/run.sh`;
    await writeFile(path, 'old');
    await chmod(path, 0o775);

    await createHostFileSystemService().writeFileAtomically(path, encodeUtf8('new'));

    expect((await stat(path)).mode & 0o777).toBe(0o775);
  });

  test('writes through a symlink', async () => {
    const directory = await createTemporaryDirectory();
    await writeFile(`${directory}/target`, 'old');
    await symlink('target', `${directory}/link`);

    await createHostFileSystemService().writeFileAtomically(`${directory}/link`, encodeUtf8('new'));

    expect((await lstat(`${directory}/link`)).isSymbolicLink()).toBe(true);
    expect(await readFile(`${directory}/target`, 'utf8')).toBe('new');
  });
});
