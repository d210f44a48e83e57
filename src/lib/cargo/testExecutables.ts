import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import { getRelativePath } from '@/lib/paths';

import type { CargoPackage, CargoTarget } from './workspace';

const sectionSchema = z.object({ name: z.string().optional(), harness: z.boolean().optional() });
const sectionsSchema = z.array(sectionSchema).default([]);
const manifestSchema = z.object({
  lib: sectionSchema.optional(),
  bin: sectionsSchema,
  example: sectionsSchema,
  test: sectionsSchema,
  bench: sectionsSchema,
});

/** A target, as `cargo test` compiles and starts it. */
export interface TestExecutable {
  /** `<package>/<crate>`, the only identity of the executable that is available to a runner. */
  key: string;
  crateName: string;
  /** Relative to the project's directory. */
  sourcePath: string;
  /** True with `harness = false`. Such a program does not take libtest's options. */
  hasCustomHarness: boolean;
}

/** `cargo metadata` does not report `harness`, so it is read from the package's manifest. */
export function listTestExecutables(
  cargoPackage: CargoPackage,
  manifestText: string,
  projectDirectory: string,
): TestExecutable[] {
  const manifest = manifestSchema.parse(parseToml(manifestText));

  function findSection({ kind, name }: CargoTarget): z.infer<typeof sectionSchema> | undefined {
    if (kind === 'custom-build') return undefined;
    return kind === 'lib' ? manifest.lib : manifest[kind].find((section) => section.name === name);
  }

  return cargoPackage.targets.map((target) => {
    const crateName = target.name.replaceAll('-', '_');
    return {
      key: `${cargoPackage.name}/${crateName}`,
      crateName,
      sourcePath: getRelativePath(projectDirectory, target.sourcePath),
      hasCustomHarness: findSection(target)?.harness === false,
    };
  });
}
