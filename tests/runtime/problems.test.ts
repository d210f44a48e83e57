import { defineAgreementTests } from '../support/problems/defineAgreementTests';
import { defineManifestTests } from '../support/problems/defineManifestTests';
import { PACKAGE_SHAPES } from '../support/problems/packageShapes';
import { WORKSPACE_SHAPES } from '../support/problems/workspaceShapes';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

defineAgreementTests(
  createSandboxServices,
  [...PACKAGE_SHAPES, ...WORKSPACE_SHAPES].filter((shape) => shape.isInSandboxSample),
);

describe('a mistake in Cargo.toml', () => {
  defineManifestTests(createSandboxServices);
});
