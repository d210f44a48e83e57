import cornerDownLeftLine from '@iconify-icons/ri/corner-down-left-line';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import type { ProgramInput } from '@/api/build/ProgramConsole';
import { useCommands } from '@/hooks/commands/useCommands';
import { useContainerWidth } from '@/hooks/useContainerWidth';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';

/** A narrower panel hides Send to widen the field. The keyboard's Enter still sends. */
const MIN_WIDTH_FOR_SEND = 300;

interface StdinBarProps {
  input: ProgramInput;
  onFocus?: () => void;
}

export function StdinBar({ input, onFocus }: StdinBarProps): ReactNode {
  const [text, setText] = useState('');
  const fieldRef = useRef<TextInput>(null);
  const hasSendButton = useContainerWidth() >= MIN_WIDTH_FOR_SEND;
  useCommands([
    {
      id: 'focusProgramInput',
      label: 'Type into the program',
      icon: cornerDownLeftLine,
      shortcuts: ['Ctrl+Shift+J'],
      runCommand: () => fieldRef.current?.focus(),
    },
  ]);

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
        ref={fieldRef}
        label="Program input"
        placeholder={hasSendButton ? 'Program input' : 'Input'}
        isMonospace
        className="flex-1"
        enterKeyHint="send"
        submitBehavior="submit"
        value={text}
        onChangeText={changeText}
        onFocus={onFocus}
        onSubmitEditing={sendLine}
      />
      {hasSendButton && (
        <IconButton icon={cornerDownLeftLine} label="Send" tone="accent" onPress={sendLine} />
      )}
      <Button label="End input" variant="outline" size="medium" onPress={endInput} />
    </View>
  );
}
