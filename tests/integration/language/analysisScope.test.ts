import { computeProjectScope } from '@/api/lsp/AnalysisScope';
import { defineAnalysisScopeTests } from '@tests/support/analysisScopeTests';
import { createLanguageSession } from '@tests/support/languageSession';
import { describeDefaultProject } from '@tests/support/startLanguageServer';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

defineAnalysisScopeTests(createTestHostServices);

test.each([
  ['use core::arch::asm;', 'full'],
  ['use std::{\n    arch::asm,\n    fmt,\n};', 'full'],
  ['use std::{env, fmt};\nfn run(arch: &str) {}', 'reduced'],
])('a project with %j gets the %s standard library', async (source, expectedView) => {
  const services = await createTestHostServices();
  const { system, project } = await createLanguageSession(services, { 'src/main.rs': source });

  const scope = await computeProjectScope(system, describeDefaultProject(system, project));

  expect(scope.stdView).toBe(expectedView);
});

test('the first unsaved use of std::arch loads it, with no manual restart', async () => {
  const session = await createLanguageSession(await createTestHostServices());
  await session.startServer();

  await session.setText('use core::arch::$0asm;');
  await waitUntil(() => session.stores.languageServer.getState().client?.scope.stdView === 'full');
  await session.tools.navigateToSymbol('definition');

  expect(session.getMarkedText()).toContain('macro $0asm');
});
