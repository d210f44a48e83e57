import type { CargoPackage, CargoTarget, CargoWorkspace } from '@/lib/cargo/workspace';

export function createTarget(
  kind: CargoTarget['kind'],
  name: string,
  sourcePath = '',
): CargoTarget {
  return { kind, name, isProceduralMacro: false, sourcePath, requiredFeatures: [] };
}

export function createPackage(name: string, fields: Partial<CargoPackage>): CargoPackage {
  return {
    id: name,
    name,
    version: '0.1.0',
    manifestPath: `/${name}/Cargo.toml`,
    defaultBinaryName: null,
    targets: [],
    dependencies: [],
    featureNames: [],
    ...fields,
  };
}

export function createCargoWorkspace(...packages: CargoPackage[]): CargoWorkspace {
  return { packages, targetDirectory: '/target', defaultPackageIds: packages.map(({ id }) => id) };
}
