import searchLine from '@iconify-icons/ri/search-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LearnCard } from '../learn/LearnCard';

export function SearchDocsCard(): ReactNode {
  return (
    <LearnCard
      icon={searchLine}
      title="Search docs"
      description="Types, methods and the text of every book"
      onPress={() => router.navigate('/search-docs')}
    />
  );
}
