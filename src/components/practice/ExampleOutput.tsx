import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listExampleItems } from '@/lib/practice/exampleOutput';
import type { ExampleRun } from '@/stores/practice/examplesStore';

import { LineBlock } from '../run/LineBlock';
import { OutputRowView } from '../run/OutputRowView';
import { StdinBar } from '../run/StdinBar';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const RESULT_LABELS: Record<NonNullable<ExampleRun['result']>, string> = {
  success: 'Finished',
  compileError: 'Does not compile',
  failure: 'Failed',
  stopped: 'Stopped',
  error: 'Did not run',
};

/** Most examples of API pages print nothing, and state their results with these macros. */
const ASSERTION_PATTERN = /\bassert(_eq|_ne)?!/;

function describeRun({ example, result, stepLabel }: ExampleRun, hasOutput: boolean): string {
  if (result === null) return stepLabel;
  if (result === 'success' && example.subcommand === 'build')
    return 'Compiles. Its authors do not run it';
  if (result === 'success' && !hasOutput) {
    return ASSERTION_PATTERN.test(example.visibleCode)
      ? 'Finished. No assertion failed'
      : 'Finished with no output';
  }
  if (result === 'success') return RESULT_LABELS.success;
  return RESULT_LABELS[result] + (result === example.expectedResult ? ', as intended' : '');
}

/** Without an explanation, a beginner would assume that they caused the failure. */
function explainUnexpectedFailure({ example, result }: ExampleRun): string | null {
  const hasFailed = result === 'compileError' || result === 'failure';
  if (!hasFailed || result === example.expectedResult) return null;
  return example.expectedResult === null
    ? 'You did nothing wrong. The book leaves this example unfinished, or shows an error on purpose. Read on, or tap Edit to fix it.'
    : 'This example may need a crate, a file or an operating system that is not here.';
}

export function ExampleOutput({ run }: { run: ExampleRun }): ReactNode {
  const { example, result, output, input } = run;
  const items = output === null ? [] : listExampleItems(output);
  const explanation = explainUnexpectedFailure(run);
  return (
    <View className="border-t border-border bg-background">
      <View className="gap-1 px-3 py-2">
        <View className="flex-row items-center gap-2">
          {result === null && <Spinner size={14} />}
          <Text
            aria-live="polite"
            variant="label"
            tone={result === 'success' ? 'success' : 'mutedForeground'}
            className="flex-1"
          >
            {describeRun(run, items.length > 0)}
          </Text>
        </View>
        {explanation !== null && <Notice tone="info" message={explanation} />}
        {output?.failure && <Notice tone="error" message={output.failure.message} />}
        <View role="log" aria-label="Example output">
          {items.map((item) =>
            item.kind === 'lines' ? (
              <LineBlock key={item.index} rows={item.rows} />
            ) : (
              <OutputRowView key={item.index} row={item} />
            ),
          )}
        </View>
      </View>
      {input && example.source.includes('stdin') && <StdinBar input={input} />}
    </View>
  );
}
