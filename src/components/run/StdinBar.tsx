import cornerDownLeftLine from '@iconify-icons/ri/corner-down-left-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ProgramInput } from '@/api/cargo/streamCargo';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';

export function StdinBar({ input }: { input: ProgramInput }): ReactNode {
  const [text, setText] = useState('');

  function sendLine(): void {
    input.sendLine(text);
    setText('');
  }

  function endInput(): void {
    if (text !== '') sendLine();
    input.endInput();
  }

  return (
    <View className="flex-row items-center gap-1 border-t border-border p-2">
      <Input
        label="Program input"
        placeholder="Program input"
        isMonospace
        className="flex-1"
        enterKeyHint="send"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendLine}
      />
      <IconButton icon={cornerDownLeftLine} label="Send" tone="accent" onPress={sendLine} />
      <Button label="End input" variant="outline" size="medium" onPress={endInput} />
    </View>
  );
}
