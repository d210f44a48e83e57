import fileCopyLine from '@iconify-icons/ri/file-copy-line';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { getLanguageByPath } from '@/lib/editor/syntax/languages';
import type { CodeToken } from '@/lib/markdown/tokens';

import { HighlightedCode } from '../editor/HighlightedCode';
import { FileIcon } from '../files/FileIcon';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** A listing does not wrap, so it is a little smaller than the editor's code. */
const FONT_SIZE_REDUCTION = 1;

/** The shown lines are one native text view, which is laid out whole. */
const LINE_COUNT_STEP = 150;

const EXTENSIONS_BY_LANGUAGE = new Map([
  ['rust', 'rs'],
  ['markdown', 'md'],
  ['bash', 'sh'],
  ['shell', 'sh'],
  ['console', 'sh'],
]);

interface CodeCardProps {
  token: CodeToken;
  /** Buttons in the header row, before Copy. */
  actions?: ReactNode;
  /** Under the code, such as its output. */
  children?: ReactNode;
}

/** A listing under a header row with its file name or language, and Copy. */
export function CodeCard({ token, actions, children }: CodeCardProps): ReactNode {
  const { text: code, lang: infoString = '', fileName } = token;
  const { reportError, showToast } = useApp().stores.feedback.getState();
  const { fontScale } = useWindowDimensions();
  const fontSize = useSetting('fontSize').value - FONT_SIZE_REDUCTION;
  const [shownLineCount, setShownLineCount] = useState(LINE_COUNT_STEP);
  const languageName = /^[\w+#-]+/.exec(infoString)?.[0].toLowerCase() ?? 'text';
  const path = `code.${EXTENSIONS_BY_LANGUAGE.get(languageName) ?? languageName}`;
  const lines = code.split('\n');

  function copyCode(): void {
    setStringAsync(code).then(
      () => showToast('Code copied'),
      (error: unknown) => reportError('Cannot copy', error),
    );
  }

  return (
    <Card>
      <View className="flex-row items-center gap-2 border-b border-border pl-3">
        <FileIcon path={path} />
        <Text variant="label" tone="mutedForeground" numberOfLines={1} className="flex-1">
          {fileName ?? languageName}
        </Text>
        {actions}
        <IconButton icon={fileCopyLine} label="Copy code" onPress={copyCode} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" horizontal>
        <View className="p-3">
          <HighlightedCode
            code={lines.slice(0, shownLineCount).join('\n')}
            language={getLanguageByPath(path)}
            fontSize={fontSize * fontScale}
          />
        </View>
      </ScrollView>
      {lines.length > shownLineCount && (
        <Button
          label="Show more lines"
          variant="ghost"
          size="medium"
          onPress={() => setShownLineCount(shownLineCount + LINE_COUNT_STEP)}
        />
      )}
      {children}
    </Card>
  );
}
