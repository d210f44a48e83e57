import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import hammerLine from '@iconify-icons/ri/hammer-line';
import moreLine from '@iconify-icons/ri/more-2-line';
import playCircleLine from '@iconify-icons/ri/play-circle-line';
import { clsx } from 'clsx';
import { formatDistance } from 'date-fns/formatDistance';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useAppStore } from '@/hooks/useApp';
import type { BuildStatus, Project } from '@/lib/model/project';
import { listProjectPrograms } from '@/stores/builds/BuildsState';

import { Badge } from '../ui/Badge';
import { Icon, type IconData } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text, type Tone } from '../ui/Text';
import { PROJECT_KINDS } from './projectKinds';

const STATUSES: Record<BuildStatus | 'running', { label: string; tone: Tone; icon?: IconData }> = {
  none: { label: 'Not built', tone: 'mutedForeground' },
  building: { label: 'Building', tone: 'info', icon: hammerLine },
  running: { label: 'Running', tone: 'accent', icon: playCircleLine },
  success: { label: 'Success', tone: 'success', icon: checkboxCircleLine },
  failed: { label: 'Failed', tone: 'error', icon: closeCircleLine },
};

interface ProjectRowProps {
  project: Project;
  isActive: boolean;
  hasUniqueWork: boolean;
  nowMs: number;
  onOpen: () => void;
  onOpenMenu: (event: GestureResponderEvent) => void;
}

export function ProjectRow({
  project,
  isActive,
  hasUniqueWork,
  nowMs,
  onOpen,
  onOpenMenu,
}: ProjectRowProps): ReactNode {
  const kind = PROJECT_KINDS[project.kind];
  const isRunning = useAppStore(
    'builds',
    (state) => listProjectPrograms(state, project.id).length > 0,
  );
  const status = STATUSES[isRunning ? 'running' : project.lastBuildStatus];
  return (
    <View
      className={clsx(
        'flex-row items-center border-b border-border pr-1',
        isActive && 'bg-surface',
      )}
    >
      <Pressable
        role="button"
        aria-label={`${project.name}, ${kind.label}, ${status.label}`}
        accessibilityHint={hasUniqueWork ? 'Has work with no backup' : undefined}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
        onPress={onOpen}
        onLongPress={(event) => {
          playHaptic('medium');
          onOpenMenu(event);
        }}
      >
        <Icon icon={kind.icon} tone={isActive ? 'accent' : 'mutedForeground'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="header" numberOfLines={1} className="shrink">
              {project.name}
            </Text>
            <Badge label={kind.label} />
            {!project.isTrusted && <Badge label="Not trusted" tone="warning" />}
            {hasUniqueWork && <Badge label="No backup" tone="warning" />}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="caption" tone="mutedForeground" className="shrink">
              {formatDistance(project.lastOpenedAt, nowMs)} ago
            </Text>
            <View className="flex-row items-center gap-1">
              {status.icon && <Icon icon={status.icon} size={16} tone={status.tone} />}
              <Text variant="caption" tone={status.tone}>
                {status.label}
              </Text>
            </View>
          </View>
        </View>
      </Pressable>
      <IconButton icon={moreLine} label={`Actions for ${project.name}`} onPress={onOpenMenu} />
    </View>
  );
}
