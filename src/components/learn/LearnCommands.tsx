import bookmarkLine from '@iconify-icons/ri/bookmark-line';
import graduationCapLine from '@iconify-icons/ri/graduation-cap-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useContinueReading } from '@/hooks/learn/useContinueReading';

/** Registers the commands that lead into Learn from any screen. */
export function LearnCommands(): ReactNode {
  const { description, continueReading } = useContinueReading();
  useCommands([
    {
      id: 'showLearn',
      label: 'Learn',
      icon: graduationCapLine,
      runCommand: () => router.navigate('/learn'),
    },
    {
      id: 'continueReading',
      label: 'Continue reading',
      icon: bookmarkLine,
      isEnabled: description !== undefined,
      runCommand: continueReading,
    },
  ]);
  return null;
}
