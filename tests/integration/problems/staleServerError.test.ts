import { registerCleanup } from '@tests/support/cleanup';
import { createProblemsSession } from '@tests/support/problems/problemsSession';
import { MODULE_PROJECT_FILES, VALID_FUNCTION } from '@tests/support/problems/sources';
import { createTestHostServices } from '@tests/support/testServices';
import { trackServerPid } from '@tests/support/trackServerPid';
import { waitUntil } from '@tests/support/waitUntil';

const FUNCTION_WITH_PARAMETER = 'pub fn get_value(_: u8) -> i32 { 1 }\n';

test('shows an error of the server again, although a check passed while it was stale', async () => {
  const services = await createTestHostServices();
  const getServerPid = trackServerPid(services.process);
  const session = await createProblemsSession(services, {
    ...MODULE_PROJECT_FILES,
    'src/value.rs': FUNCTION_WITH_PARAMETER,
  });
  let isListedByServer = false;
  await session.startServer();
  session.stores.languageServer.getState().onDiagnostics(({ path, diagnostics }) => {
    if (path.endsWith('main.rs')) isListedByServer = diagnostics.length > 0;
  });
  await session.setText(`\n${MODULE_PROJECT_FILES['src/main.rs']}`);
  await waitUntil(() => isListedByServer);
  await session.waitForCheck();

  process.kill(getServerPid(), 'SIGSTOP');
  await session.setText(VALID_FUNCTION, 'src/value.rs');
  await session.waitForCheck();
  process.kill(getServerPid(), 'SIGCONT');
  await waitUntil(() => !isListedByServer);

  const request = { projectId: null, priority: 'user', cause: 'no check' } as const;
  registerCleanup((await session.system.cargoScheduler.acquireLease(request)).release);
  await session.setText(FUNCTION_WITH_PARAMETER, 'src/value.rs');
  await waitUntil(() => session.describeErrors().length > 0);

  expect(session.describeErrors()).toEqual([expect.stringContaining('src/main.rs E0107')]);
});
