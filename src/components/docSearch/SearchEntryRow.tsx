import bookOpenLine from '@iconify-icons/ri/book-open-line';
import bracesLine from '@iconify-icons/ri/braces-line';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import type { SearchEntry } from '@/lib/docSearch/SearchIndex';
import { splitWords } from '@/lib/docSearch/words';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

function highlightWords(text: string, query: string): ReactNode {
  const words = splitWords(query);
  if (words.length === 0) return text;
  // A word has no special characters, and `split` puts each match at an odd index.
  return text.split(new RegExp(`(${words.join('|')})`, 'i')).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} className="font-sans-semibold text-accent">
        {part}
      </NativeText>
    ),
  );
}

interface SearchEntryRowProps {
  entry: SearchEntry;
  query: string;
  onPress: () => void;
}

export function SearchEntryRow({ entry, query, onPress }: SearchEntryRowProps): ReactNode {
  const subtitle = compact([upperFirst(entry.kind), entry.context]).join(' in ');
  return (
    <Pressable
      role="button"
      aria-label={`${entry.title}, ${subtitle}`}
      className="min-h-11 flex-row items-center gap-3 px-4 py-1.5 active:bg-muted"
      onPress={onPress}
    >
      <Icon icon={entry.kind === '' ? bookOpenLine : bracesLine} size={18} />
      <View className="flex-1">
        <Text numberOfLines={2}>{highlightWords(entry.title, query)}</Text>
        <Text variant="caption" tone="mutedForeground" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}
