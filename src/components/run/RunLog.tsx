import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useRunOutput } from '@/hooks/useRuns';
import type { TestResult } from '@/lib/output/outputEvent';

import { LoadingState } from '../ui/LoadingState';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FailureNotice } from './FailureNotice';
import { OutputList } from './OutputList';
import { TestResultList } from './TestResultList';

function summarizeTestResults(results: readonly TestResult[]): string {
  const countOutcome = (outcome: TestResult['outcome']): number =>
    results.filter((result) => result.outcome === outcome).length;
  return `${countOutcome('passed')} passed, ${countOutcome('failed')} failed`;
}

/** A run's output, its test results if it has any, and the reason for its failure. */
export function RunLog({ runId }: { runId: string }): ReactNode {
  const output = useRunOutput(runId);
  const [view, setView] = useState<'tests' | 'output'>('tests');
  if (output === null) return <LoadingState message="Reading the log…" />;

  const { rows, testResults, failure } = output;
  const hasTests = testResults.length > 0;
  return (
    <View key={runId} className="flex-1">
      {hasTests && (
        <View className="px-3 pt-3">
          <SegmentedControl
            label="View"
            options={[
              { value: 'tests', label: summarizeTestResults(testResults) },
              { value: 'output', label: 'Full output' },
            ]}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      {hasTests && view === 'tests' ? (
        <TestResultList results={testResults} />
      ) : (
        <OutputList rows={rows} />
      )}
      {failure && <FailureNotice runId={runId} failure={failure} />}
    </View>
  );
}
