import type { RunConfiguration } from './runConfiguration';
import { listExecutables } from './runTarget';
import type { CargoWorkspace } from './workspace';

export interface TargetChoice extends Pick<RunConfiguration, 'packageName' | 'target'> {
  label: string;
}

/** Lists the binaries, then the examples. A single binary is omitted, since it is the default. */
export function listTargetChoices({ packages }: CargoWorkspace): TargetChoice[] {
  const choices = packages.flatMap((cargoPackage) =>
    listExecutables(cargoPackage).map(({ kind, name }) => {
      const needsPackage = packages.length > 1 && name !== cargoPackage.name;
      const fullName = needsPackage ? `${cargoPackage.name}/${name}` : name;
      const label = kind === 'bin' ? fullName : `example ${fullName}`;
      return { label, packageName: cargoPackage.name, target: { kind, name } };
    }),
  );
  const binaries = choices.filter(({ target }) => target.kind === 'bin');
  const examples = choices.filter(({ target }) => target.kind === 'example');
  return binaries.length === 1 && examples.length === 0 ? [] : [...binaries, ...examples];
}
