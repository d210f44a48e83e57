import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { HighlightedCode } from '../editor/HighlightedCode';
import { Text } from '../ui/Text';

const FONT_SIZE = 13;

/** Lines do not wrap. The gesture handler's scroll view can be dragged sideways inside a sheet. */
export function CodeBlock({ code, isRust }: { code: string; isRust: boolean }): ReactNode {
  const fontSize = FONT_SIZE * useWindowDimensions().fontScale;
  return (
    <View className="overflow-hidden rounded-lg border border-border bg-background">
      <ScrollView keyboardShouldPersistTaps="handled" horizontal>
        <View className="px-3 py-2">
          {isRust ? (
            <HighlightedCode code={code} fontSize={fontSize} />
          ) : (
            <Text selectable variant="mono" className="text-xs leading-5">
              {code}
            </Text>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

/** Wraps its lines, so that a long type is fully visible. */
export function DeclarationBlock({ code }: { code: string }): ReactNode {
  return (
    <View className="mt-3 rounded-lg border border-border bg-background px-3 py-2">
      <HighlightedCode code={code} fontSize={FONT_SIZE * useWindowDimensions().fontScale} />
    </View>
  );
}
