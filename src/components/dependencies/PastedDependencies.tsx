import addLine from '@iconify-icons/ri/add-line';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { useCargoOperation } from '@/hooks/useCargoOperation';
import type { DependencyRequest } from '@/lib/crates/DependencyRequest';
import { parsePastedDependencies } from '@/lib/crates/parsePastedDependencies';
import type { PackageTarget } from '@/stores/cargo/dependencyEditActions';

import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { KIND_LABELS } from './DependencyList';
import { OperationButton } from './OperationButton';

function describeRequest(request: DependencyRequest): string {
  const { versionRequirement, source, features } = request;
  const version = versionRequirement ? `Version ${versionRequirement}` : 'Latest version';
  return compact([
    source?.git ?? source?.path ?? version,
    features.join(', '),
    !request.hasDefaultFeatures && 'no default features',
    KIND_LABELS[request.kind],
    request.platform,
  ]).join(' · ');
}

interface PastedDependenciesProps {
  target: PackageTarget;
  text: string;
  onChange: () => void;
  onAdded: () => void;
}

export function PastedDependencies({
  target,
  text,
  onChange,
  onAdded,
}: PastedDependenciesProps): ReactNode {
  const { addDependencies } = useApp().stores.dependencies.getState();
  const operation = useCargoOperation(target.project.id);
  const requests = parsePastedDependencies(text);
  if (requests.length === 0) {
    return (
      <Text variant="caption" tone="mutedForeground" className="px-4 pt-3">
        Write a line of Cargo.toml, such as {'rand = "0.8"'}, or a whole cargo add command.
      </Text>
    );
  }

  const failureSummary = `Cannot add ${requests.map(({ name }) => name).join(', ')}`;
  return (
    <Section title="To add">
      {requests.map((request, index) => (
        <Row key={index} title={request.name} subtitle={describeRequest(request)} />
      ))}
      <OperationButton
        operation={operation}
        label="Add"
        icon={addLine}
        onPress={() =>
          operation.runOperation(failureSummary, () =>
            addDependencies(target, requests).finally(onChange).then(onAdded),
          )
        }
      />
    </Section>
  );
}
