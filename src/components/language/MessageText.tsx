import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { Text } from '../ui/Text';

interface MessageTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  message: string;
}

/** A message from a Rust tool, with the code that it quotes in backticks set in monospace. */
export function MessageText({ message, ...textProps }: MessageTextProps): ReactNode {
  return (
    <Text {...textProps}>
      {message.split(/`([^`]+)`/).map((part, index) => {
        const isCode = index % 2 === 1;
        return isCode ? (
          <NativeText key={index} className="font-mono-semibold">
            {part}
          </NativeText>
        ) : (
          part
        );
      })}
    </Text>
  );
}
