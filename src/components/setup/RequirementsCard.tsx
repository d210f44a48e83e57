import alertLine from '@iconify-icons/ri/alert-line';
import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DeviceRequirements, Requirement } from '@/api/device/requirements';
import { formatBytes } from '@/lib/formatBytes';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface RequirementRowProps {
  label: string;
  requirement: Requirement;
}

function RequirementRow({ label, requirement }: RequirementRowProps): ReactNode {
  const { measuredBytes, requiredBytes, isMet } = requirement;
  const requiredSize = formatBytes(requiredBytes);
  const roundedSize = formatBytes(measuredBytes);
  const measuredSize =
    !isMet && roundedSize === requiredSize ? `Under ${roundedSize}` : roundedSize;
  return (
    <View
      accessible
      aria-label={`${label}: ${measuredSize}, ${requiredSize} needed`}
      className="flex-row items-center gap-3"
    >
      <Icon icon={isMet ? checkboxCircleLine : alertLine} tone={isMet ? 'success' : 'warning'} />
      <View className="flex-1">
        <Text>{label}</Text>
        <Text variant="caption" tone="mutedForeground">
          {requiredSize} needed
        </Text>
      </View>
      <Text variant="header" tone={isMet ? 'foreground' : 'warning'}>
        {measuredSize}
      </Text>
    </View>
  );
}

export function RequirementsCard({
  requirements,
}: {
  requirements: DeviceRequirements;
}): ReactNode {
  const { storage, memory } = requirements;
  return (
    <View className="gap-3">
      <Card className="gap-4 p-4">
        <RequirementRow label="Free storage" requirement={storage} />
        <RequirementRow label="RAM" requirement={memory} />
      </Card>
      {!storage.isMet && (
        <Notice tone="warning" message="Storage is low. Setup or builds may run out of space." />
      )}
      {!memory.isMet && (
        <Notice tone="warning" message="This phone has little RAM. Builds may be slow or fail." />
      )}
    </View>
  );
}
