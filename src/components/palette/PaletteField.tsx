import closeLine from '@iconify-icons/ri/close-line';
import searchLine from '@iconify-icons/ri/search-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { parsePaletteQuery, PREFIXES_BY_MODE } from '@/lib/palette/paletteQuery';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { ToggleChip } from '../ui/ToggleChip';

const MODE_CHIPS = [
  { mode: 'all', label: 'All' },
  { mode: 'symbols', label: 'Symbols' },
  { mode: 'commands', label: 'Commands' },
  { mode: 'line', label: 'Line' },
] as const;

interface PaletteFieldProps {
  text: string;
  onSubmit: () => void;
  onClose: () => void;
}

/** The field, and chips that type the prefixes, which a phone keyboard keeps on other pages. */
export function PaletteField({ text, onSubmit, onClose }: PaletteFieldProps): ReactNode {
  const { setText } = useApp().stores.palette.getState();
  const query = parsePaletteQuery(text);
  return (
    <View className="flex-row flex-wrap items-center border-b border-border pt-1">
      <View className="grow basis-72 flex-row items-center pr-1 pl-4">
        <Icon icon={searchLine} />
        <Input
          label="Palette"
          placeholder="File, symbol, command or line"
          className="flex-1 border-0"
          autoFocus
          value={text}
          inputMode={query.mode === 'line' ? 'numeric' : 'text'}
          enterKeyHint="go"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={onSubmit}
        />
        <IconButton icon={closeLine} label="Close" onPress={onClose} />
      </View>
      <View
        role="radiogroup"
        aria-label="Search for"
        className="max-w-full flex-row flex-wrap gap-x-2 px-4"
      >
        {MODE_CHIPS.map(({ mode, label }) => (
          <ToggleChip
            key={mode}
            role="radio"
            label={label}
            isChecked={mode === query.mode}
            onPress={() => setText(PREFIXES_BY_MODE[mode] + (mode === 'line' ? '' : query.term))}
          />
        ))}
      </View>
    </View>
  );
}
