import bookmarkLine from '@iconify-icons/ri/bookmark-line';
import box3Line from '@iconify-icons/ri/box-3-line';
import bracesLine from '@iconify-icons/ri/braces-line';
import graduationCapLine from '@iconify-icons/ri/graduation-cap-line';
import listCheck from '@iconify-icons/ri/list-check-2';
import searchLine from '@iconify-icons/ri/search-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useContinueReading } from '@/hooks/learn/useContinueReading';
import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useAppStore } from '@/hooks/useApp';
import { CRATE_LIST_ADDRESS, STD_ADDRESS } from '@/lib/apiDocs/apiPaths';

/** Registers the commands that open Learn from any screen. */
export function LearnCommands(): ReactNode {
  const { description, continueReading } = useContinueReading();
  const openDoc = useOpenDoc();
  const hasProject = useAppStore('projects', (state) => state.activeProjectId !== null);
  useCommands([
    {
      id: 'showLearn',
      label: 'Learn',
      icon: graduationCapLine,
      runCommand: () => router.navigate('/learn'),
    },
    {
      id: 'showExercises',
      label: 'Exercises',
      icon: listCheck,
      runCommand: () => router.navigate('/exercises'),
    },
    {
      id: 'continueReading',
      label: 'Continue reading',
      icon: bookmarkLine,
      isEnabled: description !== undefined,
      runCommand: continueReading,
    },
    {
      id: 'searchDocs',
      label: 'Search docs',
      icon: searchLine,
      runCommand: () => router.navigate('/search-docs'),
    },
    {
      id: 'showStdDocs',
      label: 'Standard library',
      icon: bracesLine,
      runCommand: () => openDoc(STD_ADDRESS),
    },
    {
      id: 'showCrateDocs',
      label: 'Crate docs',
      icon: box3Line,
      isEnabled: hasProject,
      runCommand: () => openDoc(CRATE_LIST_ADDRESS),
    },
  ]);
  return null;
}
