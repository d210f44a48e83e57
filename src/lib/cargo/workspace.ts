import { z } from 'zod';

const NAMED_TARGET_KINDS = ['bin', 'example', 'test', 'bench', 'custom-build'] as const;

type TargetKind = (typeof NAMED_TARGET_KINDS)[number] | 'lib';

/** Cargo reports a library's kind as its crate types, such as `rlib` or `proc-macro`. */
export function getTargetKind(reportedKinds: readonly string[]): TargetKind {
  return NAMED_TARGET_KINDS.find((kind) => reportedKinds.includes(kind)) ?? 'lib';
}

const targetSchema = z
  .object({ name: z.string(), kind: z.array(z.string()), src_path: z.string() })
  .extend({ 'required-features': z.array(z.string()).default([]) })
  .transform((target) => ({
    name: target.name,
    kind: getTargetKind(target.kind),
    isProceduralMacro: target.kind.includes('proc-macro'),
    sourcePath: target.src_path,
    requiredFeatures: target['required-features'],
  }));

const dependencySchema = z
  .object({
    name: z.string(),
    rename: z.string().nullable(),
    req: z.string(),
    kind: z.enum(['dev', 'build']).nullable(),
    target: z.string().nullable(),
    source: z.string().nullable(),
    path: z.string().optional(),
  })
  .transform((dependency) => ({
    /** The dependency's key in the manifest. */
    name: dependency.rename ?? dependency.name,
    versionRequirement: dependency.req,
    kind: dependency.kind ?? ('normal' as const),
    /** The `cfg(...)` expression or triple of a platform-specific dependency. */
    platform: dependency.target,
    /** `registry+URL`, `git+URL`, or null for a path dependency. */
    source: dependency.source,
    /** The directory of a path dependency. */
    ...(dependency.path !== undefined && { path: dependency.path }),
  }));

const packageSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    version: z.string(),
    manifest_path: z.string(),
    default_run: z.string().nullable(),
    targets: z.array(targetSchema),
    dependencies: z.array(dependencySchema),
    features: z.record(z.string(), z.array(z.string())),
  })
  .transform(({ manifest_path, default_run, features, ...fields }) => ({
    ...fields,
    manifestPath: manifest_path,
    defaultBinaryName: default_run,
    featureNames: Object.keys(features),
  }));

const workspaceSchema = z
  .object({
    packages: z.array(packageSchema),
    workspace_default_members: z.array(z.string()),
    target_directory: z.string(),
  })
  .transform((metadata) => ({
    packages: metadata.packages,
    defaultPackageIds: metadata.workspace_default_members,
    targetDirectory: metadata.target_directory,
  }));

export type CargoTarget = z.infer<typeof targetSchema>;
export type CargoDependency = z.infer<typeof dependencySchema>;
export type CargoPackage = z.infer<typeof packageSchema>;
export type CargoWorkspace = z.infer<typeof workspaceSchema>;

/** Parses the output of `cargo metadata --no-deps --format-version 1`. */
export function parseCargoMetadata(json: string): CargoWorkspace {
  return workspaceSchema.parse(JSON.parse(json));
}
