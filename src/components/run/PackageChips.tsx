import type { ReactNode } from 'react';

import type { CargoWorkspace } from '@/lib/cargo/workspace';

import { ChipGroup } from './ChipGroup';

interface PackageChipsProps {
  workspace: CargoWorkspace;
  selectedName: string;
  onSelect: (packageName: string) => void;
}

/** Renders nothing for a single package. */
export function PackageChips({ workspace, selectedName, onSelect }: PackageChipsProps): ReactNode {
  if (workspace.packages.length === 1) return null;
  const chips = workspace.packages.map(({ name }) => ({
    label: name,
    isChecked: name === selectedName,
    onPress: () => onSelect(name),
  }));
  return <ChipGroup label="Package" role="radio" chips={chips} />;
}
