import type { FakeProgram, FakeProgramContext } from '../../FakeProgram';
import { formatStatus, readFakePackage } from './fakePackage';

const REGISTRY_SOURCE = 'registry+https://github.com/rust-lang/crates.io-index';

function getCratePath({ env }: FakeProgramContext, name: string): string {
  return `${env.CARGO_HOME ?? ''}/registry/cache/${name}.crate`;
}

/** Every crate name exists in the fake registry. Throws with cargo's message when it is offline. */
export function fetchCrates(context: FakeProgramContext): void {
  const { args, deviceState, fileSystem, writeStderr } = context;
  for (const { name } of readFakePackage(context).dependencies) {
    if (fileSystem.hasPath(getCratePath(context, name))) continue;
    if (args.includes('--offline') || args.includes('--frozen')) {
      throw new Error(
        `no matching package named \`${name}\` found\nAs a reminder, you're using offline mode (--offline)`,
      );
    }
    if (!deviceState.isOnline) {
      throw new Error(`failed to get \`${name}\`\n\nCaused by:\n  [6] Could not resolve hostname`);
    }
    fileSystem.writeText(getCratePath(context, name), name);
    writeStderr(formatStatus('Downloaded', `${name} v1.0.0`));
  }
}

export const runCargoFetch: FakeProgram = (context) => {
  fetchCrates(context);
  return 0;
};

function describeDownload(
  { env }: FakeProgramContext,
  name: string,
): Record<string, unknown> & { id: string } {
  const directory = `${env.CARGO_HOME ?? ''}/registry/src/${name}`;
  return {
    id: `${REGISTRY_SOURCE}#${name}@1.0.0`,
    name,
    version: '1.0.0',
    source: REGISTRY_SOURCE,
    features: {},
    targets: [{ name, kind: ['lib'], src_path: `${directory}/src/lib.rs` }],
    manifest_path: `${directory}/Cargo.toml`,
    dependencies: [],
  };
}

export const runCargoMetadata: FakeProgram = (context) => {
  const { dependencies, features, name, targets, version } = readFakePackage(context);
  const id = `path+file://${context.cwd}#${version}`;
  const dependencyDefaults = { rename: null, kind: null, target: null, source: REGISTRY_SOURCE };
  const cargoPackage = {
    id,
    name,
    version,
    features,
    targets,
    manifest_path: `${context.cwd}/Cargo.toml`,
    default_run: null,
    dependencies: dependencies.map((dependency) => ({ ...dependency, ...dependencyDefaults })),
  };
  const isResolved = !context.args.includes('--no-deps');
  if (isResolved) fetchCrates(context);
  const downloads = isResolved
    ? dependencies.map(({ name }) => describeDownload(context, name))
    : [];
  const node = {
    id,
    dependencies: downloads.map((download) => download.id),
    deps: downloads.map((download) => ({ pkg: download.id, dep_kinds: [{ kind: null }] })),
    features: [],
  };
  context.writeStdout(
    JSON.stringify({
      packages: [cargoPackage, ...downloads],
      resolve: isResolved ? { nodes: [node] } : null,
      target_directory: `${context.cwd}/target`,
      workspace_members: [id],
      workspace_default_members: [id],
    }),
  );
  return 0;
};
