import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import type { ApiRow, ItemRow } from '@/lib/apiDocs/ApiPage';

import { READING_COLUMN_CLASSES } from '../markdown/readingColumn';
import { Badge } from '../ui/Badge';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SignatureText } from './SignatureText';

const ROW_CLASSES = `${READING_COLUMN_CLASSES} min-h-11 justify-center border-b border-border py-2`;

function RowContent({ row: { name, suffix, summary, badge } }: { row: ItemRow }): ReactNode {
  const isStatement = name.includes(' ');
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {isStatement ? (
            <SignatureText signature={{ code: name, links: [] }} />
          ) : (
            <Text variant="mono" tone="mutedForeground" numberOfLines={2}>
              <NativeText className="font-mono-semibold text-accent">{name}</NativeText>
              {suffix}
            </Text>
          )}
        </View>
        {badge && <Badge label={badge} tone="warning" />}
      </View>
      {Boolean(summary) && (
        <Text variant="caption" numberOfLines={2}>
          {summary}
        </Text>
      )}
    </>
  );
}

interface ApiRowViewProps {
  row: ApiRow;
  onOpenTarget: (target: string) => void;
}

export function ApiRowView({ row, onOpenTarget }: ApiRowViewProps): ReactNode {
  if (typeof row === 'string') {
    return (
      <Text role="heading" variant="header" className={`${READING_COLUMN_CLASSES} pt-5 pb-1`}>
        {row}
      </Text>
    );
  }
  const { name, badge, summary, target } = row;
  if (target === undefined) {
    return (
      <View className={ROW_CLASSES}>
        <RowContent row={row} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={compact([name, badge, summary]).join(', ')}
      className={`${ROW_CLASSES} active:bg-muted`}
      onPress={() => onOpenTarget(target)}
    >
      <RowContent row={row} />
    </Pressable>
  );
}
