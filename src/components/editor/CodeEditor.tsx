import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeInput } from './CodeInput';
import { CodeViewport } from './CodeViewport';
import { FloatingLayer } from './FloatingLayer';
import { StickyScopes } from './StickyScopes';

/** The active file's code. */
export function CodeEditor(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <CodeInput />
      <CodeViewport />
      <StickyScopes />
      <FloatingLayer />
    </View>
  );
}
