import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { useRunOutput } from '@/hooks/useRuns';
import type { TestResult } from '@/lib/output/outputEvent';

import { LoadingState } from '../ui/LoadingState';
import { FailureNotice } from './FailureNotice';
import { OutputList } from './OutputList';
import { TestBar, type TestView } from './TestBar';
import { TestResultList } from './TestResultList';

function countResults(results: readonly TestResult[], outcome: TestResult['outcome']): number {
  return results.filter((result) => result.outcome === outcome).length;
}

/** A run's output, its test results if it has any, and the reason for its failure. */
export function RunLog({ runId }: { runId: string }): ReactNode {
  const output = useRunOutput(runId);
  const hasFailed = useAppStore('builds', (state) => state.runs[runId]?.state === 'failed');
  const [selectedView, setSelectedView] = useState<TestView>();
  if (output === null) return <LoadingState message="Reading the log…" />;

  const { testResults, failure } = output;
  const hasTests = testResults.length > 0;
  const passedCount = countResults(testResults, 'passed');
  const failedCount = countResults(testResults, 'failed');
  // When the run fails and no test does, only the output shows the cause.
  const view = selectedView ?? (hasFailed && failedCount === 0 ? 'output' : 'tests');
  return (
    <View key={runId} className="flex-1">
      {failure && <FailureNotice runId={runId} failure={failure} />}
      {hasTests && (
        <TestBar
          summary={`${passedCount} passed, ${failedCount} failed`}
          view={view}
          canRerunFailed={hasFailed && failedCount > 0}
          onViewChange={setSelectedView}
        />
      )}
      {hasTests && view === 'tests' ? (
        <TestResultList results={testResults} />
      ) : (
        <OutputList output={output} />
      )}
    </View>
  );
}
