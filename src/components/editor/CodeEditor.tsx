import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeInput } from './CodeInput';
import { CodeMenu } from './CodeMenu';
import { CodeViewport } from './CodeViewport';
import { SelectionBar } from './SelectionBar';
import { StickyScopes } from './StickyScopes';

/** The active file's code. `children` are overlays, which `useCursorAnchor` positions. */
export function CodeEditor({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <CodeInput />
      <CodeViewport />
      <StickyScopes />
      <SelectionBar />
      <CodeMenu />
      {children}
    </View>
  );
}
