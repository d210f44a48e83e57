import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SearchQuery } from '@/lib/search/SearchQuery';

import { ToggleChip } from '../ui/ToggleChip';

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
        <ToggleChip
          key={name}
          role="checkbox"
          label={label}
          isChecked={query[name]}
          onPress={() => onChange({ [name]: !query[name] })}
        />
      ))}
    </View>
  );
}
