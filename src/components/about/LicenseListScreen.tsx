import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { listLicenseNotices } from '@/api/toolchain/licenseNotices';
import { useApp } from '@/hooks/useApp';

import { CenteredColumn } from '../layout/CenteredColumn';
import { StackScreen } from '../layout/StackScreen';
import { AsyncContent } from '../ui/AsyncContent';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

function SourceNotice(): ReactNode {
  return (
    <Text variant="caption" tone="mutedForeground" className="border-b border-border p-4">
      The tools are Debian packages, whose source code is at snapshot.debian.org. Peacrab modifies
      the GNU C Library (libc6) so that it makes no system call that Android forbids.
    </Text>
  );
}

export function LicenseListScreen(): ReactNode {
  const { system } = useApp();
  const loadNotices = useCallback(() => listLicenseNotices(system), [system]);

  return (
    <StackScreen title="Tool licenses">
      <AsyncContent subject="the licenses" loadValue={loadNotices}>
        {(notices) => (
          <CenteredColumn>
            <FlashList
              keyboardShouldPersistTaps="handled"
              data={notices}
              keyExtractor={({ name }) => name}
              ListHeaderComponent={SourceNotice}
              renderItem={({ item: { name, summary } }) => (
                <Row
                  title={name}
                  subtitle={summary}
                  trailing={<Icon icon={arrowRightSLine} />}
                  onPress={() =>
                    router.navigate({ pathname: '/licenses/[name]', params: { name } })
                  }
                />
              )}
            />
          </CenteredColumn>
        )}
      </AsyncContent>
    </StackScreen>
  );
}
