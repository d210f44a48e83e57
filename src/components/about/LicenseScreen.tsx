import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { readLicenseParagraphs } from '@/api/toolchain/licenseNotices';
import { useApp } from '@/hooks/useApp';

import { CenteredColumn } from '../layout/CenteredColumn';
import { StackScreen } from '../layout/StackScreen';
import { AsyncContent } from '../ui/AsyncContent';
import { Text } from '../ui/Text';

export function LicenseScreen(): ReactNode {
  const { system } = useApp();
  const { name } = useLocalSearchParams<{ name: string }>();
  const loadParagraphs = useCallback(() => readLicenseParagraphs(system, name), [system, name]);

  return (
    <StackScreen title={name}>
      <AsyncContent subject="the license" loadValue={loadParagraphs}>
        {(paragraphs) => (
          <CenteredColumn>
            <FlashList
              keyboardShouldPersistTaps="handled"
              data={paragraphs}
              renderItem={({ item }) => (
                <Text variant="mono" className="px-4 py-2 text-xs">
                  {item}
                </Text>
              )}
            />
          </CenteredColumn>
        )}
      </AsyncContent>
    </StackScreen>
  );
}
