import closeLine from '@iconify-icons/ri/close-line';
import terminalLine from '@iconify-icons/ri/terminal-line';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { stripAnsi } from '@/lib/output/ansiLines';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** In characters. The text is laid out again at each step, so only its end is shown. */
const MAX_SHOWN_LENGTH = 4_000;

function getShownText(output: string): string {
  const prefix = output.length > MAX_SHOWN_LENGTH ? '…' : '';
  return prefix + stripAnsi(output.slice(-MAX_SHOWN_LENGTH)).trimEnd();
}

export function TraceOutput({ output }: { output: string }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const text = getShownText(output);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="p-3"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      <Text variant={text ? 'mono' : 'caption'} tone={text ? 'foreground' : 'mutedForeground'}>
        {text || 'No output yet'}
      </Text>
    </ScrollView>
  );
}

/** The last line of the output so far. */
export function TraceOutputRow({
  output,
  onPress,
}: {
  output: string;
  onPress: () => void;
}): ReactNode {
  const { setVisible } = useApp().stores.trace.getState();
  const lastLine = getShownText(output).split('\n').at(-1) ?? '';
  return (
    <View className="flex-row items-center border-t border-border">
      <Pressable
        role="button"
        aria-label={`Output so far: ${lastLine || 'none'}`}
        className="min-h-11 flex-1 flex-row items-center gap-2 px-3 active:bg-muted"
        onPress={onPress}
      >
        <Icon icon={terminalLine} size={16} />
        <Text
          variant={lastLine ? 'mono' : 'caption'}
          tone={lastLine ? 'foreground' : 'mutedForeground'}
          numberOfLines={1}
          className="flex-1"
        >
          {lastLine || 'No output yet'}
        </Text>
      </Pressable>
      <IconButton icon={closeLine} label="Close trace" onPress={() => setVisible(false)} />
    </View>
  );
}
