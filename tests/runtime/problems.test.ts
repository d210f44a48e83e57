import { defineAgreementTests } from '../support/problems/defineAgreementTests';
import { defineManifestTests } from '../support/problems/defineManifestTests';
import { PACKAGE_SHAPES } from '../support/problems/packageShapes';
import { startCheckSession } from '../support/problems/problemsSession';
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

test("Fix all applies the bundled Clippy's suggestion to unsaved text", async () => {
  const session = await startCheckSession({}, createSandboxServices);
  await session.stores.settings.getState().updateSettings({ clippyHints: true });
  await session.setText('fn main() { dbg!(String::new().len() == 0); }');

  await session.stores.problems.getState().fixAllProblems();

  expect(session.getActiveFile().content.toString()).toContain('String::new().is_empty()');
});
