import { defineRuntimeChecks } from '@tests/runtime/checks/defineRuntimeChecks';
import { startEmulatedMachine } from '@tests/support/sandbox/emulatedMachine';

// Emulation runs a compiler some twenty times slower.
jest.setTimeout(15 * 60_000);

const getSandbox = defineRuntimeChecks(startEmulatedMachine);

test('the checks ran on an arm64 kernel with 16 KB pages', async () => {
  expect(await getSandbox().runScript('uname --machine; getconf PAGESIZE')).toBe('aarch64\n16384');
});
