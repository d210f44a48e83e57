import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import { getBaseName, getRelativePath } from '@/lib/paths';

import type { FakeProgramContext } from '../../FakeProgram';

const dependencyTableSchema = z
  .record(z.string(), z.union([z.string(), z.object({ version: z.string().default('*') })]))
  .default({});

const manifestSchema = z.object({
  package: z.object({ name: z.string(), version: z.string().default('0.0.0') }),
  bin: z.array(z.object({ name: z.string(), path: z.string().optional() })).default([]),
  dependencies: dependencyTableSchema,
  features: z.record(z.string(), z.array(z.string())).default({}),
});

const TARGET_KINDS_BY_PATTERN: [RegExp, string][] = [
  [/^src\/lib\.rs$/, 'lib'],
  [/^src\/(main|bin\/[^/]+)\.rs$/, 'bin'],
  [/^examples\/[^/]+\.rs$/, 'example'],
  [/^tests\/[^/]+\.rs$/, 'test'],
];

interface FakeTarget {
  name: string;
  kind: string[];
  src_path: string;
}

/**
 * The fake supports single packages with cargo's default layout or `[[bin]]`, and no workspaces.
 */
export interface FakePackage {
  name: string;
  version: string;
  features: Record<string, string[]>;
  dependencies: { name: string; req: string }[];
  targets: FakeTarget[];
  /** What is compiled, relative to the package. With `[[bin]]`, that is the targets' roots alone. */
  sourcePaths: string[];
}

export function readFakePackage({ cwd, fileSystem }: FakeProgramContext): FakePackage {
  const manifest = manifestSchema.parse(parseToml(fileSystem.readText(`${cwd}/Cargo.toml`)));
  const rustPaths = fileSystem
    .listFilePaths(cwd)
    .map((path) => getRelativePath(cwd, path))
    .filter((path) => path.endsWith('.rs'));

  const targets = rustPaths.flatMap((path) => {
    const binary = manifest.bin.find((declaredBinary) => declaredBinary.path === path);
    if (binary) return [{ name: binary.name, kind: ['bin'], src_path: `${cwd}/${path}` }];
    const kind = TARGET_KINDS_BY_PATTERN.find(([pattern]) => pattern.test(path))?.[1];
    const name = /^src\/\w+\.rs$/.test(path) ? manifest.package.name : getBaseName(path, '.rs');
    return kind === undefined ? [] : [{ name, kind: [kind], src_path: `${cwd}/${path}` }];
  });
  const dependencies = Object.entries(manifest.dependencies).map(([name, value]) => ({
    name,
    req: `^${typeof value === 'string' ? value : value.version}`,
  }));
  const sourcePaths =
    manifest.bin.length > 0
      ? targets.map(({ src_path }) => getRelativePath(cwd, src_path))
      : rustPaths;
  return { ...manifest.package, features: manifest.features, dependencies, targets, sourcePaths };
}

export function formatStatus(verb: string, detail: string): string {
  return `\x1b[1m\x1b[92m${verb.padStart(12)}\x1b[0m ${detail}\n`;
}
