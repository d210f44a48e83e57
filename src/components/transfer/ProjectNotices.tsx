import closeLine from '@iconify-icons/ri/close-line';
import type { ReactNode } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

/** The warnings about a cloned or imported project. */
export function ProjectNotices({ variant = 'banner' }: { variant?: 'card' | 'banner' }): ReactNode {
  const { dismissNotices, retrySubmodules } = useApp().stores.notices.getState();
  const notices = useAppStore('notices', (state) => state.notices);
  if (notices.length === 0) return null;

  return (
    <Notice
      variant={variant}
      tone="warning"
      message={notices.map(({ message }) => message).join('\n')}
    >
      {notices.some(({ canRetry }) => canRetry) && (
        <Button
          label="Retry"
          variant="ghost"
          size="medium"
          className="-mx-2"
          onPress={() => void retrySubmodules()}
        />
      )}
      <IconButton icon={closeLine} label="Dismiss" onPress={() => void dismissNotices()} />
    </Notice>
  );
}
