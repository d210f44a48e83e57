import { defineEdgeCaseTests } from '../support/crateCache/defineEdgeCaseTests';
import { defineProjectAccessTests } from '../support/crateCache/defineProjectAccessTests';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

defineEdgeCaseTests(createSandboxServices);
defineProjectAccessTests(createSandboxServices);
