import closeLine from '@iconify-icons/ri/close-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TerminalSelection } from '@/hooks/terminal/useTerminalSelection';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface SelectionActionsProps {
  selection: TerminalSelection;
  onPaste?: () => void;
}

export function SelectionActions({ selection, onPaste }: SelectionActionsProps): ReactNode {
  return (
    <>
      <Button label="Copy" variant="ghost" size="medium" onPress={selection.copySelection} />
      {onPaste && <Button label="Paste" variant="ghost" size="medium" onPress={onPaste} />}
      <Button label="Select all" variant="ghost" size="medium" onPress={selection.selectAll} />
      <View className="flex-1" />
      <IconButton icon={closeLine} label="Clear selection" onPress={selection.clearSelection} />
    </>
  );
}
