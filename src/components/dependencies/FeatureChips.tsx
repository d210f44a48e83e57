import { union, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { FeatureSelection } from '@/lib/crates/DependencyRequest';
import type { CrateDetails } from '@/lib/crates/registryOutput';

import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { ToggleChip } from '../ui/ToggleChip';

/** Generated bindings have over a thousand features, and the chips are not virtualized. */
const MAX_CHIP_COUNT = 60;

interface FeatureChipsProps {
  crateFeatures: CrateDetails['features'];
  /** False for an entry that inherits `default-features` from the workspace. */
  canDisableDefaults: boolean;
  value: FeatureSelection;
  onChange: (value: FeatureSelection) => void;
}

export function FeatureChips({
  crateFeatures,
  canDisableDefaults,
  value,
  onChange,
}: FeatureChipsProps): ReactNode {
  const { features, hasDefaultFeatures } = value;
  const [initialFeatures] = useState(features);
  const [filterText, setFilterText] = useState('');
  const defaultNames = crateFeatures.filter(({ isDefault }) => isDefault).map(({ name }) => name);
  const names = union(
    initialFeatures,
    crateFeatures.map(({ name }) => name),
  );
  if (names.length === 0) return null;

  const shownNames = names
    .filter(
      (name) => !hasDefaultFeatures || !defaultNames.includes(name) || features.includes(name),
    )
    .filter((name) => name.toLowerCase().includes(filterText.trim().toLowerCase()))
    .slice(0, MAX_CHIP_COUNT);
  return (
    <Field
      label="Features"
      hint={defaultNames.length > 0 ? `Default features: ${defaultNames.join(', ')}.` : undefined}
    >
      {names.length > MAX_CHIP_COUNT && (
        <Input
          label="Filter features"
          placeholder={`Filter ${names.length} features`}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {defaultNames.length > 0 && canDisableDefaults && (
          <ToggleChip
            role="checkbox"
            label="Default features"
            isChecked={hasDefaultFeatures}
            onPress={() => onChange({ features, hasDefaultFeatures: !hasDefaultFeatures })}
          />
        )}
        {shownNames.map((name) => (
          <ToggleChip
            key={name}
            role="checkbox"
            label={name}
            isChecked={features.includes(name)}
            onPress={() => onChange({ features: xor(features, [name]), hasDefaultFeatures })}
          />
        ))}
      </View>
    </Field>
  );
}
