import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsEditorFocused } from '@/hooks/editor/useEditor';

import { CodeViewport } from './CodeViewport';
import { FloatingLayer } from './FloatingLayer';
import { StickyScopes } from './StickyScopes';
import { ViewCommands } from './ViewCommands';

/** The code of one pane. Its keys come from the `CodeInput` that the panes share. */
export function CodeEditor(): ReactNode {
  const isFocused = useIsEditorFocused();
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <CodeViewport />
      <StickyScopes />
      {isFocused && <FloatingLayer />}
      {isFocused && <ViewCommands />}
    </View>
  );
}
