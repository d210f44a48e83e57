import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { CargoDependency } from '@/lib/cargo/workspace';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

const KIND_LABELS = { normal: null, dev: 'tests', build: 'build script' };

function describeSource({ source, versionRequirement }: CargoDependency): string {
  if (source === null) return 'Local folder';
  if (source.startsWith('git+')) return 'Git repository';
  return `Version ${versionRequirement.replace(/^\^/, '')}`;
}

interface DependencyRowProps {
  dependency: CargoDependency;
  onRemove: () => void;
}

export function DependencyRow({ dependency, onRemove }: DependencyRowProps): ReactNode {
  const { name, kind, platform } = dependency;
  return (
    <Row
      title={name}
      subtitle={compact([describeSource(dependency), KIND_LABELS[kind], platform]).join(' · ')}
      trailing={<IconButton icon={deleteBinLine} label={`Remove ${name}`} onPress={onRemove} />}
    />
  );
}
