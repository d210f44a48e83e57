import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useProblemCounts } from '@/hooks/language/useProblemCounts';
import type { TreeEntry } from '@/lib/fileTree/treeRows';
import { formatCount } from '@/lib/formatCount';
import { isSameOrInside } from '@/lib/paths';

import { SeverityIcon } from '../language/SeverityIcon';
import { Text } from '../ui/Text';

/** Counts the errors in a file or directory, or its warnings when it has no error. */
export function ProblemCount({ entry }: { entry: TreeEntry }): ReactNode {
  const fileCounts = [...useProblemCounts()].filter(([path]) => isSameOrInside(path, entry.path));
  const errorCount = sumBy(fileCounts, ([, counts]) => counts.errorCount);
  const warningCount = sumBy(fileCounts, ([, counts]) => counts.warningCount);
  const severity = errorCount > 0 ? 'error' : 'warning';
  const problemCount = errorCount > 0 ? errorCount : warningCount;

  if (problemCount === 0) return null;
  return (
    <View
      accessible
      aria-label={`${formatCount(problemCount, severity)} in ${entry.name}`}
      className="flex-row items-center gap-1"
    >
      <SeverityIcon severity={severity} />
      <Text variant="label">{problemCount}</Text>
    </View>
  );
}
