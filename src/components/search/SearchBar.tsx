import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/hooks/navigation';

import { IconButton } from '../ui/IconButton';
import { Input, type InputProps } from '../ui/Input';
import { Spinner } from '../ui/Spinner';

interface SearchBarProps extends InputProps {
  isSearching?: boolean;
  /** Beside the field where the window is wide enough, and otherwise below it. */
  options?: ReactNode;
  /** An icon button after the field. */
  action?: ReactNode;
}

/** Back and a search field. It replaces the title bar, to leave room for results above the keyboard. */
export function SearchBar({
  isSearching = false,
  options,
  action,
  ...inputProps
}: SearchBarProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center border-b border-border py-1 pr-1">
      <View className="grow basis-72 flex-row items-center gap-1 pl-1">
        <IconButton icon={arrowLeftLine} label="Back" tone="foreground" onPress={navigateBack} />
        <View className="flex-1 justify-center">
          <Input isMonospace className="pr-10" {...inputProps} />
          {isSearching && (
            <View className="absolute right-3">
              <Spinner label="Searching" />
            </View>
          )}
        </View>
        {action}
      </View>
      {options !== undefined && <View className="max-w-full pr-2 pl-3">{options}</View>}
    </View>
  );
}
