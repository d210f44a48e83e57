import fontSize from '@iconify-icons/ri/font-size';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import { hasSearchOption } from '@/lib/search/SearchQuery';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { FindInput } from './FindInput';
import { SearchOptions } from './SearchOptions';

function ReplaceRow({ className }: { className: string }): ReactNode {
  const { setReplacement, replaceMatch, replaceAllMatches } = useApp().stores.find.getState();
  const replacement = useAppStore('find', (state) => state.replacement);
  const isDisabled = useAppStore(
    'find',
    (state) => state.isSearching || state.matches.length === 0,
  );
  return (
    <View className={clsx('flex-row items-center gap-2', className)}>
      <FindInput
        label="Replace with"
        value={replacement}
        onChangeText={setReplacement}
        onSubmitEditing={replaceMatch}
      />
      <Button
        label="Replace"
        variant="outline"
        size="medium"
        isDisabled={isDisabled}
        isRepeatable
        onPress={replaceMatch}
      />
      <Button
        label="All"
        accessibilityLabel="Replace all"
        variant="outline"
        size="medium"
        isDisabled={isDisabled}
        onPress={replaceAllMatches}
      />
    </View>
  );
}

interface ReplaceControlsProps {
  isReadOnly: boolean;
  /** When true, one row shows either Replace or the options. */
  isCompact: boolean;
  /** Runs before the Replace field is removed, which would otherwise close the keyboard. */
  onToggleOptions: () => void;
}

/** The part of the find bar that its "Replace and options" button shows. */
export function ReplaceControls({
  isReadOnly,
  isCompact,
  onToggleOptions,
}: ReplaceControlsProps): ReactNode {
  const { updateQuery } = useApp().stores.find.getState();
  const query = useAppStore('find', (state) => state.query);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const options = <SearchOptions query={query} onChange={updateQuery} />;

  if (isReadOnly) return options;
  const hasReplaceRow = !isCompact || !areOptionsVisible;
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        {hasReplaceRow ? (
          <ReplaceRow className={clsx('flex-1', !isCompact && 'pr-2')} />
        ) : (
          <View className="shrink">{options}</View>
        )}
        {isCompact && (
          <IconButton
            icon={fontSize}
            label="Search options"
            isSelected={areOptionsVisible || hasSearchOption(query)}
            onPress={() => {
              onToggleOptions();
              setAreOptionsVisible(!areOptionsVisible);
            }}
          />
        )}
      </View>
      {!isCompact && options}
    </View>
  );
}
