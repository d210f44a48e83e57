import bookmarkLine from '@iconify-icons/ri/bookmark-line';
import type { ReactNode } from 'react';

import { useContinueReading } from '@/hooks/learn/useContinueReading';

import { LearnCard } from './LearnCard';

/** Renders nothing until a page has been read. */
export function ContinueCard(): ReactNode {
  const { description, continueReading } = useContinueReading();
  if (description === undefined) return null;
  return (
    <LearnCard
      icon={bookmarkLine}
      title="Continue"
      description={description}
      onPress={continueReading}
    />
  );
}
