import { computeProjectScope } from '@/api/lsp/AnalysisScope';
import { getAnalysisTarget } from '@/api/lsp/AnalysisTarget';
import { defineAnalysisScopeTests } from '@tests/support/analysisScopeTests';
import { createLanguageSession } from '@tests/support/languageSession';
import { createTestHostServices } from '@tests/support/testServices';

defineAnalysisScopeTests(createTestHostServices);

test.each([
  ['use core::arch::asm;', 'full'],
  ['use std::{\n    arch::asm,\n    fmt,\n};', 'full'],
  ['use std::{env, fmt};\nfn run(arch: &str) {}', 'reduced'],
])('a project with %j gets the %s standard library', async (source, expectedView) => {
  const services = await createTestHostServices();
  const { system, project } = await createLanguageSession(services, { 'src/main.rs': source });

  const scope = await computeProjectScope(system, getAnalysisTarget(system.directories, project));

  expect(scope.stdView).toBe(expectedView);
});
