import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';
import { defineTestResultChecks } from '../support/testResults/defineTestResultChecks';
import { TEST_SHAPES } from '../support/testResults/testShapes';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

defineTestResultChecks(
  createSandboxServices,
  TEST_SHAPES.filter(({ isSample }) => isSample),
);
