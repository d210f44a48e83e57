import { readFile } from 'node:fs/promises';

import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { runCargoCommand } from '@/api/cargo/runCargoCommand';
import type { System } from '@/api/System';
import type { CargoPackage } from '@/lib/cargo/workspace';
import type { TextRange } from '@/lib/model/position';
import { getParentDirectory, resolvePath } from '@/lib/paths';

/** Makes rustc report each dependency that appears in the public API of a downloaded crate. */
const LINT_ENVIRONMENT = {
  RUSTC_BOOTSTRAP: '1',
  CARGO_UNSTABLE_PUBLIC_DEPENDENCY: 'true',
  RUSTFLAGS: '--force-warn=exported_private_dependencies',
};

const positionSchema = z.tuple([z.number(), z.number()]);
const spanSchema = z.object({ filename: z.string(), begin: positionSchema, end: positionSchema });
const itemSchema = z.object({
  id: z.number(),
  crate_id: z.number(),
  span: spanSchema.nullable(),
  inner: z.object({
    module: z.object({ is_stripped: z.boolean(), items: z.array(z.number()) }).optional(),
    use: z.object({ id: z.number().nullable() }).optional(),
  }),
});
const rustdocSchema = z.object({ index: z.record(z.string(), itemSchema) });

export interface PublicItem {
  path: string;
  range: TextRange;
}

function getLibraryName({ targets }: CargoPackage) {
  return targets.find(({ kind }) => kind === 'lib')!.name;
}

/** Returns the names, with underscores, of the crates that rustc finds in the API of `dependency`. */
export async function listExportedCrates(system: System, cwd: string, dependency: CargoPackage) {
  const { exitCode, stderr } = await system.processRunner.runCommand({
    program: 'cargo',
    args: ['check', '--message-format=short', '--color=never'],
    cwd,
    env: LINT_ENVIRONMENT,
  });
  if (exitCode !== 0) throw new Error(`cargo check failed: stderr=${stderr.slice(-2_000)}`);
  const crateDirectory = `${getParentDirectory(dependency.manifestPath)}/`;
  const warnings = stderr.split('\n').filter((line) => line.startsWith(crateDirectory));
  return uniq(warnings.flatMap((line) => /private dependency '(\w+)'/.exec(line)?.[1] ?? []));
}

/** rustdoc also lists a `pub use` in a private module, even when nothing re-exports that module. */
function omitPrivateImports(items: z.infer<typeof itemSchema>[]) {
  const reexportedIds = items.map(({ inner }) => inner.use?.id);
  const publicMemberIds = items
    .filter(({ id, inner }) => inner.module?.is_stripped === false || reexportedIds.includes(id))
    .flatMap(({ inner }) => inner.module?.items ?? []);
  return items.filter(({ id, inner }) => inner.use === undefined || publicMemberIds.includes(id));
}

/** Returns the items that rustdoc lists for `dependency`, with hidden ones and without modules. */
export async function listPublicItems(system: System, cwd: string, dependency: CargoPackage) {
  const rustdocArgs = ['-Zunstable-options', '--output-format=json', '--document-hidden-items'];
  const args = ['rustdoc', `--package=${dependency.id}`, '--lib', '--', ...rustdocArgs];
  await runCargoCommand(system.processRunner, args, { cwd, env: LINT_ENVIRONMENT });
  const json = await readFile(`${cwd}/target/doc/${getLibraryName(dependency)}.json`, 'utf8');

  const items = Object.values(rustdocSchema.parse(JSON.parse(json)).index);
  return omitPrivateImports(items).flatMap(({ crate_id, span, inner }): PublicItem[] => {
    if (crate_id !== 0 || span === null || inner.module !== undefined) return [];
    const { filename, begin, end } = span;
    const range = {
      startLine: begin[0] - 1,
      startCol: begin[1] - 1,
      endLine: end[0] - 1,
      endCol: end[1] - 1,
    };
    return [{ path: resolvePath(getParentDirectory(dependency.manifestPath), filename), range }];
  });
}
