import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';
import { FAKE_MANIFEST } from '@dev/fake/fakeToolchainService';

import { createAndroidToolchainService, getRuntimeLayout } from './androidToolchainService';

function createFixture() {
  const native = {
    dataDirectory: '/data/files',
    nativeLibraryDirectory: '/app/lib/arm64',
    startDnsForwarder: () => Promise.resolve(5300),
    readAssetText: () => Promise.resolve(JSON.stringify(FAKE_MANIFEST)),
    extractArchive: jest.fn(),
    cancelExtraction: jest.fn(),
    waitForFile: jest.fn(),
    cancelFileWait: jest.fn(),
    addListener: jest.fn(),
  };
  const fileSystem = createFakeFileSystem();
  return { native, fileSystem, service: createAndroidToolchainService(native, fileSystem) };
}

test('takes the loader from the only directory in which Android allows execution', () => {
  expect(getRuntimeLayout(createFixture().native).loaderPath).toBe('/app/lib/arm64/libloader.so');
});

test("gives child processes the DNS forwarder's port", async () => {
  const { baseEnvironment } = await createFixture().service.getLayout();

  expect(baseEnvironment.PEACRAB_DNS_PORT).toBe('5300');
});

test('has a layout without DNS when network access is denied', async () => {
  const { native, service } = createFixture();
  native.startDnsForwarder = () => Promise.reject(new Error('socket failed: EPERM'));

  const { baseEnvironment } = await service.getLayout();

  expect(baseEnvironment).not.toHaveProperty('PEACRAB_DNS_PORT');
});

test('creates a home directory outside the toolchain, which an update replaces', async () => {
  const { fileSystem, service } = createFixture();

  const { baseEnvironment } = await service.getLayout();

  expect(baseEnvironment.HOME).toBe('/data/files/home');
  expect(fileSystem.hasPath('/data/files/home')).toBe(true);
});

test.each([
  ['main', 'toolchain.tar.zst'],
  ['buildTools', 'build-tools.tar.zst'],
] as const)(
  "extracts the archive %s against the manifest's size and hash",
  async (name, assetName) => {
    const { native, service } = createFixture();
    const { sizeBytes, sha256 } = FAKE_MANIFEST.archives[name];

    await service.extractArchive(name, '/out');

    expect(native.extractArchive).toHaveBeenCalledWith(assetName, sizeBytes, sha256, '/out');
  },
);
