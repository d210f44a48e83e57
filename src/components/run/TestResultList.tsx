import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import indeterminateCircleLine from '@iconify-icons/ri/indeterminate-circle-line';
import { partition } from 'es-toolkit';
import { usePathname } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenLocation } from '@/hooks/useOpenLocation';
import { parseAnsiLines } from '@/lib/output/ansiLines';
import type { TestResult } from '@/lib/output/outputEvent';

import { Icon, type IconData } from '../ui/Icon';
import { SelectableList } from '../ui/SelectableList';
import { Text, type Tone } from '../ui/Text';
import { LinkCard, LinkCardLines } from './LinkCard';

const CONTENT_STYLE = { paddingHorizontal: 12, paddingVertical: 8 };

/** Lets a long name wrap between its words. */
const ZERO_WIDTH_SPACE = '\u200b';

const OUTCOME_ICONS: Record<TestResult['outcome'], { icon: IconData; tone: Tone }> = {
  passed: { icon: checkboxCircleLine, tone: 'success' },
  failed: { icon: closeCircleLine, tone: 'error' },
  ignored: { icon: indeterminateCircleLine, tone: 'mutedForeground' },
};

function TestName({ result: { name, outcome } }: { result: TestResult }): ReactNode {
  return (
    <View accessible aria-label={`${name} ${outcome}`} className="flex-row gap-2 py-1">
      <Icon {...OUTCOME_ICONS[outcome]} />
      <Text variant="mono" className="min-w-0 flex-1">
        {name.replace(/::|_/g, `$&${ZERO_WIDTH_SPACE}`)}
      </Text>
    </View>
  );
}

function TestFailure({ result }: { result: TestResult }): ReactNode {
  return (
    <LinkCard title={<TestName result={result} />} location={result.location}>
      <LinkCardLines lines={result.output === '' ? [] : parseAnsiLines(result.output)} />
    </LinkCard>
  );
}

/** Memoized, because the list renders again for each batch of output while the tests run. */
const TestRow = memo(function TestRow({ result }: { result: TestResult }): ReactNode {
  if (result.outcome === 'failed') return <TestFailure result={result} />;
  return (
    <View className="px-3 py-1">
      <TestName result={result} />
    </View>
  );
});

/** Lists the failures first. */
export function TestResultList({ results }: { results: readonly TestResult[] }): ReactNode {
  const openLocation = useOpenLocation();
  // In the Editor's panel, the arrow keys belong to the code.
  const isFullScreen = usePathname() === '/run';
  return (
    <SelectableList
      data={partition(results, ({ outcome }) => outcome === 'failed').flat()}
      renderItem={({ item }) => <TestRow result={item} />}
      keyExtractor={(result) => String(result.index)}
      getItemType={(result) => result.outcome}
      contentContainerStyle={CONTENT_STYLE}
      initialIndex={-1}
      areKeysEnabled={isFullScreen}
      onActivateItem={({ location }) => {
        if (location !== null) void openLocation(location);
      }}
    />
  );
}
