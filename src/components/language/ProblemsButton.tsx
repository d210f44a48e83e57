import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import loaderLine from '@iconify-icons/ri/loader-2-line';
import questionLine from '@iconify-icons/ri/question-line';
import type { ReactNode } from 'react';

import { playHaptic } from '@/hooks/haptics';
import { useAnalysisNotice } from '@/hooks/language/useAnalysisNotice';
import { useProblems } from '@/hooks/language/useProblems';
import { useAppStore } from '@/hooks/useApp';
import type { Severity } from '@/lib/model/diagnostic';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { useTooltip } from '../ui/Tooltip';
import { NextProblemButton } from './NextProblemButton';
import { SeverityIcon } from './SeverityIcon';

/** Two digits fit beside the icon. */
const MAX_SHOWN_COUNT = 99;

function StatusIcon({ severity }: { severity: Severity | undefined }): ReactNode {
  const isIndexing = useAppStore('languageServer', (state) => state.status === 'indexing');
  const isWaiting = useAppStore('languageTools', (state) => state.isWaiting);
  const isChecking = useAppStore('diagnostics', (state) => state.isChecking);
  const notice = useAnalysisNotice();
  if (isIndexing || isWaiting) return <Spinner label={isIndexing ? 'Indexing' : 'Searching'} />;
  if (severity !== undefined) return <SeverityIcon severity={severity} />;
  if (notice !== null) return <Icon icon={questionLine} />;
  // A check follows every edit, so an animated spinner would run constantly during typing.
  return <Icon icon={isChecking ? loaderLine : checkboxCircleLine} />;
}

export function ProblemsButton(): ReactNode {
  const problems = useProblems();
  const showPanel = useAppStore('languageTools', (state) => state.showPanel);
  const isChecking = useAppStore('diagnostics', (state) => state.isChecking);
  const { tooltip, pressHandlers } = useTooltip(isChecking ? 'Checking for problems' : 'Problems');
  const severity = problems[0]?.severity;
  return (
    <>
      {(severity === 'error' || severity === 'warning') && (
        <NextProblemButton severity={severity} />
      )}
      <Pressable
        {...pressHandlers}
        role="button"
        aria-label="Problems"
        aria-valuetext={String(problems.length)}
        className="h-11 min-w-11 flex-row items-center justify-center gap-0.5 rounded-lg active:bg-muted"
        onPress={() => {
          playHaptic('light');
          showPanel({ type: 'problems' });
        }}
      >
        <StatusIcon severity={severity} />
        {problems.length > 0 && (
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {problems.length > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : problems.length}
          </Text>
        )}
        {tooltip}
      </Pressable>
    </>
  );
}
