import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CratePageData } from '@/api/crates/readCratePage';
import { useApp } from '@/hooks/useApp';
import { useCargoOperation } from '@/hooks/useCargoOperation';
import type { CargoDependency } from '@/lib/cargo/workspace';
import type { PackageTarget } from '@/stores/cargo/dependencyEditActions';

import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { FeatureChips } from './FeatureChips';
import { OperationButton } from './OperationButton';

const KIND_OPTIONS = [
  { value: 'normal', label: 'Code' },
  { value: 'dev', label: 'Tests' },
  { value: 'build', label: 'Build script' },
] as const;

interface CrateFormProps extends CratePageData {
  target: PackageTarget;
  /** The existing manifest entry. Undefined when the form adds a new crate. */
  dependency?: CargoDependency;
  onSaved: () => void;
}

export function CrateForm({
  target,
  dependency,
  details,
  initialRequest,
  isInherited,
  onSaved,
}: CrateFormProps): ReactNode {
  const { addDependencies, setFeatures } = useApp().stores.dependencies.getState();
  const operation = useCargoOperation(target.project.id);
  const [request, setRequest] = useState(initialRequest);
  const failureSummary = `Cannot ${dependency ? 'change' : 'add'} ${request.name}`;

  async function saveRequest(): Promise<void> {
    if (dependency) await setFeatures(target, dependency, request);
    else await addDependencies(target, [request]);
    onSaved();
  }

  return (
    <>
      <View className="gap-4 px-4">
        {details === null ? (
          <Text tone="mutedForeground">
            This crate is not from crates.io. To add a feature, edit Cargo.toml.
          </Text>
        ) : (
          <View className="gap-1">
            {details.description !== '' && <Text>{details.description}</Text>}
            <Text variant="caption" tone="mutedForeground">
              {compact([`Version ${details.version}`, details.license]).join(' · ')}
            </Text>
          </View>
        )}
        {!dependency && (
          <Field label="Used by">
            <SegmentedControl
              label="Used by"
              options={KIND_OPTIONS}
              value={request.kind}
              onChange={(kind) => setRequest({ ...request, kind })}
            />
          </Field>
        )}
        <FeatureChips
          crateFeatures={details?.features ?? []}
          canDisableDefaults={!isInherited}
          value={request}
          onChange={(selection) => setRequest({ ...request, ...selection })}
        />
      </View>
      <OperationButton
        operation={operation}
        label={dependency ? 'Save features' : 'Add'}
        isDisabled={dependency !== undefined && request === initialRequest}
        onPress={() => operation.runOperation(failureSummary, saveRequest)}
      />
    </>
  );
}
