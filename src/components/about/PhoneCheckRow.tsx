import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PhoneCheck } from '@/api/device/phoneCheck/PhoneCheck';
import { useAppStore } from '@/hooks/useApp';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const STATUS_STYLES = {
  passed: { label: 'Passed', tone: 'success', icon: checkboxCircleLine },
  failed: { label: 'Failed', tone: 'error', icon: closeCircleLine },
} as const;

function CheckStatus({ check }: { check: PhoneCheck }): ReactNode {
  const status = useAppStore('phoneCheck', (state) => state.results.get(check)?.status);
  const queueIndex = useAppStore('phoneCheck', (state) => state.pendingChecks.indexOf(check));
  if (queueIndex === 0) return <Spinner label="Running" />;
  if (status === undefined) {
    return (
      <Text variant="caption" tone="mutedForeground">
        {queueIndex > 0 ? 'Waiting' : 'Not run'}
      </Text>
    );
  }
  const { label, tone, icon } = STATUS_STYLES[status];
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function PhoneCheckRow({ check }: { check: PhoneCheck }): ReactNode {
  const result = useAppStore('phoneCheck', (state) => state.results.get(check));
  return (
    <Row
      title={check.title}
      subtitle={result?.status === 'failed' ? result.fixHint : undefined}
      trailing={<CheckStatus check={check} />}
    />
  );
}
