import bookOpenLine from '@iconify-icons/ri/book-open-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function MissingPageState(): ReactNode {
  return (
    <EmptyState
      icon={bookOpenLine}
      title="This page is not here"
      message="It may have moved in this version of Rust."
    >
      <Button label="Open Learn" variant="outline" onPress={() => router.navigate('/learn')} />
    </EmptyState>
  );
}
