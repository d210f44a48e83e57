import fileCopyLine from '@iconify-icons/ri/file-copy-line';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Confirms in the row itself, because the error screen has no toasts. */
export function CopyReportRow({ reportText }: { reportText: string }): ReactNode {
  const [copiedText, setCopiedText] = useState<string | null>(null);
  return (
    <Row
      title="Copy report"
      aria-label="Copy report"
      tone="accent"
      trailing={
        copiedText === reportText ? (
          <Text aria-live="polite" variant="caption" tone="success">
            Copied
          </Text>
        ) : (
          <Icon icon={fileCopyLine} />
        )
      }
      onPress={() => void setStringAsync(reportText).then(() => setCopiedText(reportText))}
    />
  );
}
