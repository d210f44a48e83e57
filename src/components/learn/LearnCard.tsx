import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Icon, type IconData } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface LearnCardProps {
  icon: IconData;
  title: string;
  description: string;
  /** Shown once `doneCount` is above zero. */
  progress?: { doneCount: number; totalCount: number };
  onPress: () => void;
}

/** An outlined card that opens one part of Learn. */
export function LearnCard({
  icon,
  title,
  description,
  progress,
  onPress,
}: LearnCardProps): ReactNode {
  return (
    <Card>
      <Pressable
        role="button"
        className="flex-row items-center gap-3 p-3 active:bg-muted"
        onPress={onPress}
      >
        <View className="size-10 items-center justify-center rounded-[10px] bg-accent/10">
          <Icon icon={icon} tone="accent" />
        </View>
        <View className="flex-1">
          <Text variant="header">{title}</Text>
          <Text variant="caption" tone="mutedForeground">
            {description}
          </Text>
          {progress !== undefined && progress.doneCount > 0 && (
            <View className="flex-row items-center gap-3 pt-1">
              <View className="flex-1">
                <ProgressBar
                  label={`Progress in ${title}`}
                  fraction={progress.doneCount / progress.totalCount}
                />
              </View>
              <Text variant="caption" tone="mutedForeground">
                {`${progress.doneCount} of ${progress.totalCount}`}
              </Text>
            </View>
          )}
        </View>
        <Icon icon={arrowRightSLine} />
      </Pressable>
    </Card>
  );
}
