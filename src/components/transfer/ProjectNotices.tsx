import closeLine from '@iconify-icons/ri/close-line';
import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

/** The warnings about a project that has just been cloned or imported. */
export function ProjectNotices(): ReactNode {
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  const noticesByProjectId = useAppStore('imports', (state) => state.noticesByProjectId);
  const dismissNotices = useAppStore('imports', (state) => state.dismissNotices);
  if (projectId === null) return null;
  const notices = noticesByProjectId[projectId] ?? [];
  if (notices.length === 0) return null;

  return (
    <Notice variant="banner" tone="warning" message={notices.join('\n')}>
      <IconButton icon={closeLine} label="Dismiss" onPress={() => dismissNotices(projectId)} />
    </Notice>
  );
}
