import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';
import { defineTraceTests } from '../support/values/defineTraceTests';
import { defineValueTests } from '../support/values/defineValueTests';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

describe('values in the bundled gdb', () => {
  defineValueTests(createSandboxServices);
});

describe('Trace', () => {
  defineTraceTests(createSandboxServices);
});
