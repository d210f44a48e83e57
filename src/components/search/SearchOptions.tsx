import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import type { SearchQuery } from '@/lib/search/SearchQuery';

import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const OPTIONS = [
  { name: 'isCaseSensitive', label: 'Match case' },
  { name: 'isWholeWord', label: 'Whole word' },
  { name: 'isRegex', label: 'Regex' },
] as const;

interface SearchOptionsProps {
  query: SearchQuery;
  onChange: (changes: Partial<SearchQuery>) => void;
}

export function SearchOptions({ query, onChange }: SearchOptionsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {OPTIONS.map(({ name, label }) => (
        <Pressable
          key={name}
          role="checkbox"
          aria-checked={query[name]}
          className="min-h-11 justify-center active:opacity-60"
          onPress={() => {
            playHaptic('selection');
            onChange({ [name]: !query[name] });
          }}
        >
          <View
            className={clsx(
              'rounded-lg border px-3 py-1',
              query[name] ? 'border-accent bg-accent' : 'border-border',
            )}
          >
            <Text variant="label" tone={query[name] ? 'accentForeground' : 'mutedForeground'}>
              {label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
