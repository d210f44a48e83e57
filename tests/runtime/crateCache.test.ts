import { defineRandomProjectsTest } from '../support/crateCache/defineRandomProjectsTest';
import { defineSharingTests } from '../support/crateCache/defineSharingTests';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

defineSharingTests(createSandboxServices);
defineRandomProjectsTest(createSandboxServices);
