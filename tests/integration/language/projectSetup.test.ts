import { MissingDependenciesError } from '@/api/lsp/check/checkProject';
import { createLanguageSession, type LanguageSession } from '@tests/support/languageSession';
import { GREETING_PROJECT_FILES, startLoopbackRegistry } from '@tests/support/loopbackRegistry';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

/** The server reloads in the background, and finds nothing before that has finished. */
function waitForJumpOutOfMain({ tools, getActiveFile }: LanguageSession) {
  return waitUntil(async () => {
    await tools.navigateToSymbol('definition');
    return !getActiveFile().path.endsWith('main.rs');
  });
}

test('a dependency becomes known when it is downloaded, and opens read-only', async () => {
  const services = await createTestHostServices();
  const session = await createLanguageSession(services, GREETING_PROJECT_FILES);
  await startLoopbackRegistry(session.system);
  await session.setText('fn main() { greeting::$0prepare_greeting(); }');
  await session.startServer();
  await session.waitForCheck();
  expect(session.stores.diagnostics.getState().checkError).toBeInstanceOf(MissingDependenciesError);

  await session.stores.dependencies.getState().downloadDependencies(session.project);
  await waitForJumpOutOfMain(session);
  await session.waitForCheck();

  expect(session.getMarkedText()).toBe('pub fn $0prepare_greeting() {}\n');
  expect(session.getActiveFile().isReadOnly).toBe(true);
  expect(session.stores.diagnostics.getState().checkError).toBeNull();
});

test('a missing workspace member is reported by its path in the project', async () => {
  const session = await createLanguageSession(await createTestHostServices(), {
    'Cargo.toml': '[workspace]\nmembers = ["tools/codegen"]\n',
  });

  await session.startServer();
  await session.waitForCheck();

  expect(session.stores.languageServer.getState().statusMessage).toMatch(/Check Cargo\.toml/);
  expect(session.listDiagnostics()).toMatchObject([
    { message: expect.stringContaining('manifest for workspace member `tools/codegen`') },
  ]);
});

test('a file that another program creates becomes known', async () => {
  const session = await createLanguageSession(await createTestHostServices());
  await session.startServer();

  await session.writeText('src/extra.rs', 'pub fn run() {}');
  await session.setText('mod extra; fn main() { extra::$0run(); }');
  await waitForJumpOutOfMain(session);

  expect(session.getMarkedText()).toBe('pub fn $0run() {}');
});
