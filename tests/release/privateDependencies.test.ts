import { readFile } from 'node:fs/promises';

import { difference, groupBy, intersection, snakeCase, xor } from 'es-toolkit';

import { runCargoCommand } from '@/api/cargo/runCargoCommand';
import {
  type AnalysisScope,
  computeProjectScope,
  FULL_SCOPE,
  listExcludedCrates,
} from '@/api/lsp/AnalysisScope';
import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { requestCompletions } from '@/api/lsp/requests/completion';
import { requestServerTokens } from '@/api/lsp/requests/semanticTokens';
import { parseDependencyGraph } from '@/lib/cargo/dependencyGraph';
import { parseCargoMetadata } from '@/lib/cargo/workspace';
import { getOffsetAtPosition, getOffsetRange, getTextRange } from '@/lib/documents/positions';
import { createDocument } from '@/lib/documents/textFormat';
import { PRIVATE_DEPENDENCIES } from '@/lib/language/privateDependencies';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { listExportedCrates, listPublicItems, type PublicItem } from '@tests/support/publicApi';
import { describeDefaultProject, startLanguageServer } from '@tests/support/startLanguageServer';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

const TIMEOUT_MS = 20 * 60_000;

/** Features that need nightly Rust, a compiler flag, another platform or a system library. */
const UNAVAILABLE_FEATURE_PATTERN =
  /^_|nightly|unstable|wasm|native|^(capi|compiler_builtins|core|debugger_visualizer|ffi|http3|io-uring|js|nasm|pattern|rustc-dep-of-std|simd_support|taskdump|tracing)$/;

/** Matches an item up to its body or its fields. A public field is an item of its own. */
const DECLARATION_PATTERN = /^pub struct [^({]*|^[^{]*/;

/** The server applies an `impl` for `&Unknown` to every reference, which would give `value` methods. */
const PROBE_SOURCE = 'struct Probe; fn run(value: &mut &Box<Probe>) { value.x }';

jest.setTimeout(TIMEOUT_MS);

/** Creates a project whose only dependency is `crateSpec`, with every available feature. */
async function createFixture(crateSpec: string) {
  const [crateName, crateVersion] = crateSpec.split('@') as [string, string];
  const app = await startTestApp(await createTestHostServices());
  const { project, directory, writeText } = await createTestProject(app, 'demo', {
    'examples/probe.rs': PROBE_SOURCE,
  });

  async function resolveDependency(features: string[]) {
    const line = `${crateName} = { version = "=${crateVersion}", features = ${JSON.stringify(features)} }`;
    await writeText('Cargo.toml', formatManifest('demo', `[dependencies]\n${line}`));
    const args = ['metadata', '--format-version=1', '--filter-platform=host-tuple'];
    const json = await runCargoCommand(app.system.processRunner, args, { cwd: directory });
    const dependency = parseCargoMetadata(json).packages.find(
      ({ name, version }) => name === crateName && version === crateVersion,
    )!;
    return { packages: parseDependencyGraph(json), dependency };
  }

  const { featureNames } = (await resolveDependency([])).dependency;
  const features = featureNames.filter((name) => !UNAVAILABLE_FEATURE_PATTERN.test(name));
  const analyzedProject = describeDefaultProject(app.system, project);
  return { system: app.system, analyzedProject, ...(await resolveDependency(features)) };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Returns `<location> <token type> <name>` for each name in the declarations of `items`. */
async function classifyNames(client: LanguageClient, path: string, items: PublicItem[]) {
  const content = createDocument(await readFile(path, 'utf8'));
  const declarations = items.map(({ range }) => {
    const { from, to } = getOffsetRange(content, range);
    return { from, to: from + DECLARATION_PATTERN.exec(content.sliceString(from, to))![0].length };
  });
  const fileRange = getTextRange(content, { from: 0, to: content.length });
  const tokens = await requestServerTokens(client, path, fileRange);
  return tokens!.flatMap((token) => {
    const offset = getOffsetAtPosition(content, token);
    if (!declarations.some(({ from, to }) => from <= offset && offset < to)) return [];
    const name = content.sliceString(offset, offset + token.length);
    return `${path}:${token.line + 1}:${token.column + 1} ${token.type} ${name}`;
  });
}

async function queryServer(
  { system, analyzedProject }: Fixture,
  items: PublicItem[],
  scope: AnalysisScope,
) {
  let isQuiescent = false;
  const { client, stopServer } = await startLanguageServer(
    system,
    analyzedProject,
    () => Promise.resolve({ ...scope, stdView: 'reduced' }),
    ({ quiescent }) => (isQuiescent = quiescent),
  );
  await waitUntil(() => isQuiescent, TIMEOUT_MS);
  const names = [];
  for (const [path, fileItems] of Object.entries(groupBy(items, (item) => item.path))) {
    names.push(...(await classifyNames(client, path, fileItems)));
  }
  const completions = await requestCompletions(client, {
    path: `${analyzedProject.projectDirectory}/examples/probe.rs`,
    line: 0,
    column: PROBE_SOURCE.lastIndexOf('x'),
  });
  await stopServer();
  return { names, methodNames: completions.map(({ filterText }) => filterText) };
}

/**
 * rustc sees through macros and private type aliases, but misses a macro or an alias that a
 * dependency provides. The server shows those, as names that it no longer resolves.
 */
async function findPublicUses(
  crateSpec: string,
  crateNames: readonly string[],
  scopeChanges: Partial<AnalysisScope> = {},
) {
  const fixture = await createFixture(crateSpec);
  const { system, analyzedProject, packages, dependency } = fixture;
  const exportedCrates = await listExportedCrates(
    system,
    analyzedProject.projectDirectory,
    dependency,
  );
  const publicItems = await listPublicItems(system, analyzedProject.projectDirectory, dependency);
  const listedPackages = packages.filter(({ name }) => crateNames.includes(name));

  const scope = await computeProjectScope(system, analyzedProject);
  // The server has an excluded file as an empty document.
  const items = publicItems.filter(({ path }) => !scope.excludedFilePaths.includes(path));
  const expected = await queryServer(fixture, items, FULL_SCOPE);
  const actual = await queryServer(fixture, items, {
    ...scope,
    excludedCrates: [...scope.excludedCrates, ...listExcludedCrates(system, listedPackages)],
    ...scopeChanges,
  });
  return {
    exportedCrates: intersection(exportedCrates.map(snakeCase), crateNames.map(snakeCase)),
    unresolvedNames: difference(expected.names, actual.names),
    changedMethodNames: xor(expected.methodNames, actual.methodNames),
  };
}

test.each(Object.entries(PRIVATE_DEPENDENCIES))(
  'the public API of %s needs none of %j',
  async (crateSpec, crateNames) => {
    const publicUses = await findPublicUses(crateSpec, crateNames);

    expect(publicUses).toEqual({ exportedCrates: [], unresolvedNames: [], changedMethodNames: [] });
  },
);

test('serde_derive adds no method to an unrelated type without syn', async () => {
  const { changedMethodNames } = await findPublicUses('serde_derive@1.0.230', []);

  expect(changedMethodNames).toEqual([]);
});

describe('negative controls', () => {
  test('rustc reports a re-exported dependency', async () => {
    const { exportedCrates } = await findPublicUses('rand@0.9.5', ['rand_core']);

    expect(exportedCrates).toEqual(['rand_core']);
  });

  test('the server reports an impl for a type of the dependency', async () => {
    const { changedMethodNames } = await findPublicUses('serde_derive@1.0.230', ['syn'], {
      excludedFilePaths: [],
    });

    expect(changedMethodNames).toContain('eq');
  });

  test.each([
    ['a macro that defines a public type', 'crossterm@0.29.0', 'bitflags', 'macro bitflags'],
    ['a derive on a public type', 'kasuari@0.4.13', 'thiserror', 'derive Error'],
    ['a type alias in a signature', 'signal-hook-registry@1.4.9', 'libc', 'typeAlias c_int'],
  ])('the server reports %s', async (_description, crateSpec, crateName, expectedName) => {
    const { unresolvedNames } = await findPublicUses(crateSpec, [crateName]);

    expect(unresolvedNames).toContainEqual(expect.stringContaining(expectedName));
  });
});
