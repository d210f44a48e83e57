import { uniq } from 'es-toolkit';

import { type BuildConfiguration, listWorkspaceFeatures } from '@/lib/cargo/BuildConfiguration';

import { STD_CRATE_NAMES } from './apiPaths';
import type { ProjectCrate } from './projectCrates';

/**
 * A rustdoc wrapper. It skips every crate but PEACRAB_DOCUMENTED_CRATE, and sets RUSTC_BOOTSTRAP,
 * which rustdoc's unstable options need, without exposing it to rustc and build scripts.
 */
export const RUSTDOC_SCRIPT = `#!/bin/bash
[[ -n $CARGO_CRATE_NAME && $CARGO_CRATE_NAME != "$PEACRAB_DOCUMENTED_CRATE" ]] && exit 0
RUSTC_BOOTSTRAP=1 exec rustdoc "$@"
`;

/** The URLs in these flags are never requested. The converter only parses them out of the HTML. */
export function getRustdocFlags(crates: readonly ProjectCrate[]): string[] {
  const rootUrls = [
    ...STD_CRATE_NAMES.map((name) => `${name}=https://doc.rust-lang.org/stable/`),
    ...crates.map(
      (crate) => `${crate.name}=https://docs.rs/${crate.packageName}/${crate.version}/`,
    ),
  ];
  return [
    '-Zunstable-options',
    '--cap-lints=allow',
    // An example's hidden lines appear only in its playground link.
    '--playground-url=https://play.rust-lang.org/',
    '--extern-html-root-takes-precedence',
    ...rootUrls.map((rootUrl) => `--extern-html-root-url=${rootUrl}`),
  ];
}

export function getFeatureArgs(configuration: BuildConfiguration): string[] {
  const features = listWorkspaceFeatures(configuration);
  return [
    ...(configuration.usesDefaultFeatures ? [] : ['--no-default-features']),
    ...(features.length === 0 ? [] : [`--features=${features.join(',')}`]),
  ];
}

/** Returns the arguments of `cargo doc` that select `crate`, with the features that Run gives it. */
export function getCrateSelectionArgs(
  crate: ProjectCrate,
  crates: readonly ProjectCrate[],
  configuration: BuildConfiguration,
): string[] {
  const featureArgs = getFeatureArgs(configuration);
  // Cargo accepts features only for selected members.
  const members = featureArgs.length === 0 ? [] : crates.filter(({ role }) => role === 'member');
  const args = uniq([crate, ...members].map(({ packageId }) => `--package=${packageId}`));
  args.push(crate.binaryName === null ? '--lib' : `--bin=${crate.binaryName}`, ...featureArgs);
  if (crate.role === 'member') args.push('--document-private-items');
  // Cargo resolves dev-dependencies only for a command that selects a target which can use them.
  if (crate.isDevOnly) args.push('--examples');
  if (configuration.compileTarget !== null) args.push(`--target=${configuration.compileTarget}`);
  return args;
}
