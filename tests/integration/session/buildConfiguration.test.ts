import { requestDiagnostics } from '@/api/lsp/requests/diagnostics';
import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import { createLanguageSession } from '@tests/support/languageSession';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

const CONDITIONS = ['feature = "loud"', 'not(feature = "color")', 'not(debug_assertions)'];

const FILES = {
  'Cargo.toml': formatManifest(
    'demo',
    '[features]\ndefault = ["color"]\ncolor = []\nloud = []\n[workspace]\nmembers = ["other"]',
  ),
  'src/main.rs': [
    ...CONDITIONS.map((condition, index) => `#[cfg(${condition})] fn f${index}() -> u8 { "" }`),
    'fn main() {}',
  ].join('\n'),
  'other/Cargo.toml': formatManifest('other', '[features]\ndefault = ["std"]\nstd = []'),
  'other/src/lib.rs': '#[cfg(not(feature = "std"))] compile_error!("std is required");',
};

const CHANGES: Partial<RunConfiguration> = {
  features: ['loud'],
  usesDefaultFeatures: false,
  profile: 'release',
};

async function startConfiguredSession() {
  const session = await createLanguageSession(await createTestHostServices(), FILES);
  const { runTargets, languageServer } = session.stores;
  await runTargets.getState().updateConfiguration(session.project.id, CHANGES);
  session.showEditor();
  await waitUntil(() => languageServer.getState().project?.configuration.features.length === 1);
  await session.waitForStatus('ready');
  return { ...session, client: languageServer.getState().client! };
}

test('the server analyzes the code that the run target’s features and profile select', async () => {
  const { client, getActiveFile } = await startConfiguredSession();

  const diagnostics = await requestDiagnostics(client, getActiveFile().path);

  expect(diagnostics?.map(({ range }) => range.startLine).sort()).toEqual([0, 1, 2]);
});

test('the check configures the selected member, and leaves the others their defaults', async () => {
  const { waitForCheck, describeErrors } = await startConfiguredSession();

  await waitForCheck();

  expect(describeErrors()).toEqual(CONDITIONS.map(() => 'src/main.rs E0308 ""'));
});
