import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';

import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** More chips than this would push the form's other fields off the screen. */
const MAX_COLLAPSED_CHIP_COUNT = 8;

interface Chip {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

interface ChipGroupProps {
  label: string;
  role: 'radio' | 'checkbox';
  chips: readonly Chip[];
}

function ChipButton({ chip, role }: { chip: Chip; role: ChipGroupProps['role'] }): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={chip.isChecked}
      className={clsx(
        'min-h-11 max-w-full min-w-11 items-center justify-center rounded-lg border px-3',
        chip.isChecked
          ? 'border-accent bg-accent active:opacity-80'
          : 'border-border active:bg-muted',
      )}
      onPress={() => {
        playHaptic('selection');
        chip.onPress();
      }}
    >
      <Text variant="mono" tone={chip.isChecked ? 'accentForeground' : 'foreground'}>
        {chip.label}
      </Text>
    </Pressable>
  );
}

/**
 * A field whose options are too many, or their names too long, for a segmented control. A long list
 * gets a filter, and collapses to its first chips and the checked ones.
 */
export function ChipGroup({ label, role, chips }: ChipGroupProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const hasFilter = chips.length > MAX_COLLAPSED_CHIP_COUNT;
  const query = hasFilter ? filterText.trim().toLowerCase() : '';
  const matchingChips = chips.filter((chip) => chip.label.toLowerCase().includes(query));
  const visibleChips = matchingChips.filter(
    (chip, index) => isExpanded || chip.isChecked || index < MAX_COLLAPSED_CHIP_COUNT,
  );
  const hiddenCount = matchingChips.length - visibleChips.length;

  return (
    <Field label={label} hint={matchingChips.length === 0 ? 'No name matches.' : undefined}>
      {hasFilter && (
        <Input
          label={`${label} filter`}
          placeholder="Filter by name"
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {visibleChips.map((chip) => (
          <ChipButton key={chip.label} chip={chip} role={role} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`Show ${hiddenCount} more`}
            variant="ghost"
            size="medium"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
}
