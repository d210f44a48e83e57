import { useBottomSheet } from '@gorhom/bottom-sheet';
import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import questionLine from '@iconify-icons/ri/question-line';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useAnalysisNotice } from '@/hooks/language/useAnalysisNotice';
import { useGoToProblem } from '@/hooks/language/useGoToProblem';
import { useProblems } from '@/hooks/language/useProblems';
import { useAppStore } from '@/hooks/useApp';
import { type Diagnostic, getDiagnosticKey } from '@/lib/model/diagnostic';

import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { SheetList } from '../ui/SheetList';
import { Text } from '../ui/Text';
import { FixAllBanner } from './FixAllBanner';
import { ProblemRow } from './ProblemRow';
import { SheetMessage } from './SheetMessage';

function NoProblemsState({ notice }: { notice: string | null }): ReactNode {
  const isChecking = useAppStore('diagnostics', (state) => state.isChecking);
  if (notice !== null) {
    return <EmptyState icon={questionLine} title="Not fully checked" message={notice} />;
  }
  if (isChecking) return <LoadingState message="Checking your code" />;
  return (
    <EmptyState
      icon={checkboxCircleLine}
      tone="success"
      title="No problems"
      message="Errors and warnings appear here as you type."
    />
  );
}

export function ProblemList({ initialDiagnostic }: { initialDiagnostic?: Diagnostic }): ReactNode {
  const problems = useProblems();
  const notice = useAnalysisNotice();
  const goToProblem = useGoToProblem();
  const sheet = useBottomSheet();
  const initialKey = initialDiagnostic && getDiagnosticKey(initialDiagnostic);
  const [expandedKey, setExpandedKey] = useState(initialKey);
  // A sheet resets its list's scroll offset while it opens, so the selected problem is first.
  const [initialProblems, otherProblems] = partition(
    problems,
    (problem) => getDiagnosticKey(problem) === initialKey,
  );

  function toggleDetails(key: string): void {
    const isOpening = key !== expandedKey;
    setExpandedKey(isOpening ? key : undefined);
    // In a half-open sheet the details would open below the edge of the screen.
    if (isOpening) sheet.expand();
  }

  if (problems.length === 0) {
    return (
      <SheetMessage>
        <NoProblemsState notice={notice} />
      </SheetMessage>
    );
  }
  return (
    <>
      {notice !== null && <Notice variant="banner" tone="warning" message={notice} />}
      <FixAllBanner problems={problems} />
      <SheetList
        data={[...initialProblems, ...otherProblems]}
        onActivateItem={(problem) => goToProblem(problem)}
        renderItem={({ item, index }) => {
          const key = getDiagnosticKey(item);
          return (
            <>
              {index > 0 && index === initialProblems.length && (
                <Text role="heading" variant="label" tone="mutedForeground" className="px-4 pt-4">
                  Other problems
                </Text>
              )}
              <ProblemRow
                diagnostic={item}
                isExpanded={key === expandedKey}
                onToggle={() => toggleDetails(key)}
              />
            </>
          );
        }}
      />
    </>
  );
}
