import { defineOracleTests } from '../support/ownership/defineOracleTests';
import { defineProjectTests } from '../support/ownership/defineProjectTests';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

describe("the bundled rustc's dumps", () => {
  defineOracleTests(createSandboxServices);
});

describe('in a project', () => {
  defineProjectTests(createSandboxServices);
});
