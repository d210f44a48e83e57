import { testFileSystemServiceContract } from '@tests/support/contracts/fileSystemServiceContract';
import { testProcessServiceContract } from '@tests/support/contracts/processServiceContract';

import { createFakeServices } from './createFakeServices';

function createServicesWithCat() {
  const services = createFakeServices();
  services.fileSystem.writeText('/data/marker', '');
  services.process.programs.set('cat', async ({ stdinText, writeStdout }) => {
    writeStdout(await stdinText);
    return 0;
  });
  return Promise.resolve(services);
}

describe('fake ProcessService', () => {
  testProcessServiceContract(createServicesWithCat);
});

describe('fake FileSystemService', () => {
  testFileSystemServiceContract(createServicesWithCat);
});
