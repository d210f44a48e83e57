import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ApiCards } from '../apiDocs/ApiCards';
import { SearchDocsCard } from '../docSearch/SearchDocsCard';
import { StackScreen } from '../layout/StackScreen';
import { ExercisesCard } from '../practice/ExercisesCard';
import { Text } from '../ui/Text';
import { BookCard } from './BookCard';
import { ContinueCard } from './ContinueCard';

function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" tone="mutedForeground" className="px-1 pt-3">
      {title}
    </Text>
  );
}

export function LearnScreen(): ReactNode {
  return (
    <StackScreen title="Learn">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-2xl gap-2 self-center p-3"
      >
        <ContinueCard />
        <SearchDocsCard />
        <GroupHeading title="Learn Rust" />
        <BookCard bookId="book" />
        <BookCard bookId="rust-by-example" />
        <ExercisesCard />
        <GroupHeading title="Look up" />
        <ApiCards />
        <BookCard bookId="reference" />
        <BookCard bookId="error_codes" />
        <BookCard bookId="guide" />
      </ScrollView>
    </StackScreen>
  );
}
