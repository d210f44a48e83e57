import cornerDownLeftLine from '@iconify-icons/ri/corner-down-left-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ProgramInput } from '@/api/build/ProgramConsole';
import { useApp } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';

export function StdinBar({ input }: { input: ProgramInput }): ReactNode {
  const { setFocus } = useApp().stores.runPanel.getState();
  const [text, setText] = useState('');

  function changeText(newText: string): void {
    setText(newText);
    input.setDraft(newText);
  }

  function sendLine(): void {
    input.sendLine(text);
    setText('');
  }

  function endInput(): void {
    if (text !== '') sendLine();
    input.endInput();
  }

  return (
    <View className="flex-row items-center gap-1 border-t border-border px-2 py-1">
      <Input
        label="Program input"
        placeholder="Program input"
        isMonospace
        className="flex-1"
        enterKeyHint="send"
        submitBehavior="submit"
        value={text}
        onChangeText={changeText}
        onFocus={() => setFocus(true)}
        onSubmitEditing={sendLine}
      />
      <IconButton icon={cornerDownLeftLine} label="Send" tone="accent" onPress={sendLine} />
      <Button label="End input" variant="outline" size="medium" onPress={endInput} />
    </View>
  );
}
