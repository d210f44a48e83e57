import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import downloadLine from '@iconify-icons/ri/download-2-line';
import installLine from '@iconify-icons/ri/install-line';
import shareLine from '@iconify-icons/ri/share-line';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { formatBytes } from '@/lib/formatBytes';
import type { PackageArtifact } from '@/lib/model/packageArtifact';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { VARIANTS } from './variants';

export function ArtifactCard({ artifact }: { artifact: PackageArtifact }): ReactNode {
  const { installArtifact, shareArtifact, saveArtifact, deleteArtifact } =
    useApp().stores.packaging.getState();
  const { label, packageId, version, variant, sizeBytes, createdAt } = artifact;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <Text variant="header" numberOfLines={1} className="shrink">
              {label}
            </Text>
            <Badge
              label={VARIANTS[variant].label}
              tone={variant === 'release' ? 'success' : 'info'}
            />
          </View>
          <Text variant="mono" numberOfLines={1}>
            {packageId}
          </Text>
          <Text variant="caption" tone="mutedForeground">
            {[version, formatBytes(sizeBytes), format(createdAt, 'd MMM y, HH:mm')].join(' · ')}
          </Text>
        </View>
        <View className="-mt-2 -mr-2">
          <IconButton
            icon={deleteBinLine}
            label="Delete"
            tone="error"
            onPress={() => void deleteArtifact(artifact)}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Install"
          icon={installLine}
          size="medium"
          className="grow"
          onPress={() => void installArtifact(artifact)}
        />
        <Button
          label="Share"
          icon={shareLine}
          variant="outline"
          size="medium"
          className="grow"
          onPress={() => void shareArtifact(artifact)}
        />
        <Button
          label="Save to storage"
          icon={downloadLine}
          variant="outline"
          size="medium"
          className="grow"
          onPress={() => void saveArtifact(artifact)}
        />
      </View>
    </Card>
  );
}
