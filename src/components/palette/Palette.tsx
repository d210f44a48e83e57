import { Portal } from '@gorhom/portal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useScreenScope } from '@/hooks/commands/useScreenScope';
import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { usePaletteActions } from '@/hooks/palette/usePaletteActions';
import { useApp } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import { isCommandAvailable } from '@/lib/commands/Command';
import { selectCommands } from '@/stores/commands/CommandRegistry';

import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { PaletteContent } from './PaletteContent';

/** One field for files, symbols, commands and lines, in a card at the top of the window. */
export function Palette(): ReactNode {
  const registry = useApp().stores.commands;
  const actions = usePaletteActions();
  const scope = useScreenScope() === 'editor' ? 'code' : 'app';
  const [commands] = useState(() =>
    selectCommands(registry.getState()).filter(
      (command) => command.id !== 'showCommands' && isCommandAvailable(command, scope),
    ),
  );
  useBackHandler(true, actions.dismissPalette);
  useKeyLayer({ Escape: actions.dismissPalette }, { isModal: true });

  return (
    <Portal>
      <Pressable
        role="button"
        aria-label="Close palette"
        className="absolute inset-0 bg-black/40"
        onPress={actions.dismissPalette}
      />
      <View pointerEvents="box-none" className="absolute inset-0 items-center p-2">
        <Card className="max-h-140 w-full max-w-2xl flex-1 shadow-lg">
          <PaletteContent commands={commands} {...actions} />
        </Card>
      </View>
    </Portal>
  );
}
