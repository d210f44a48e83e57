import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import type { CargoDependency } from '@/lib/cargo/workspace';
import type { PackageTarget } from '@/stores/cargo/dependencyEditActions';

import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { CrateRow } from './CrateRow';

export const KIND_LABELS = { normal: null, dev: 'tests', build: 'build script' };

function describeSource({ source, versionRequirement }: CargoDependency): string {
  if (source === null) return 'Local folder';
  if (source.startsWith('git+')) return 'Git repository';
  return `Version ${versionRequirement.replace(/^\^/, '')}`;
}

interface DependencyListProps {
  target: PackageTarget;
  onSelect: (dependency: CargoDependency) => void;
  onChange: () => void;
}

export function DependencyList({ target, onSelect, onChange }: DependencyListProps): ReactNode {
  const { stores } = useApp();
  const { dependencies } = target.cargoPackage;

  async function removeDependency(dependency: CargoDependency): Promise<void> {
    const { reportError, requestConfirmation } = stores.feedback.getState();
    const isConfirmed = await requestConfirmation({
      title: `Remove “${dependency.name}”?`,
      message: 'Its entry is deleted from Cargo.toml. Code that uses it will no longer build.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await stores.dependencies.getState().removeDependency(target, dependency);
    } catch (error) {
      reportError(`Cannot remove ${dependency.name}`, error);
    }
    onChange();
  }

  return (
    <Section
      title="In Cargo.toml"
      footer={dependencies.length === 0 ? 'No dependencies yet. Search for one above.' : undefined}
    >
      {dependencies.map((dependency) => {
        const { name, kind, platform } = dependency;
        return (
          <CrateRow
            key={[name, kind, platform].join()}
            name={name}
            description={compact([describeSource(dependency), KIND_LABELS[kind], platform]).join(
              ' · ',
            )}
            onPress={() => onSelect(dependency)}
            trailing={
              <IconButton
                icon={deleteBinLine}
                label={`Remove ${name}`}
                onPress={() => void removeDependency(dependency)}
              />
            }
          />
        );
      })}
    </Section>
  );
}
