import bookOpenLine from '@iconify-icons/ri/book-open-line';
import lightbulbLine from '@iconify-icons/ri/lightbulb-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isExplainableCode } from '@/api/lsp/check/explainErrorCode';
import { useGoToProblem } from '@/hooks/language/useGoToProblem';
import { useAppStore } from '@/hooks/useApp';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';

import { AddCrateButton } from '../dependencies/AddCrateButton';
import { ReportView } from '../report/ReportView';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function FixButton({ fix }: { fix: DiagnosticFix }): ReactNode {
  const applyCompilerFix = useAppStore('languageTools', (state) => state.applyCompilerFix);
  const isChecking = useAppStore('diagnostics', (state) => state.isChecking);
  return (
    <Button
      label="Fix"
      accessibilityLabel={`Fix: ${fix.title}`}
      icon={lightbulbLine}
      variant="ghost"
      size="medium"
      isDisabled={isChecking}
      className="rounded-none border-t border-border"
      onPress={() => void applyCompilerFix(fix)}
    />
  );
}

export function ProblemDetails({ diagnostic }: { diagnostic: Diagnostic }): ReactNode {
  const { severity, code, report, fullMessage, fixes = [] } = diagnostic;
  const showExplanation = useAppStore('languageTools', (state) => state.showExplanation);
  const goToProblem = useGoToProblem();

  function renderFixButton(suggestionIndex: number): ReactNode {
    const fix = fixes.find((candidate) => candidate.suggestionIndex === suggestionIndex);
    return fix && <FixButton fix={fix} />;
  }

  return (
    <View className="gap-3 px-4 pb-4">
      {report !== undefined && (
        <ReportView
          report={report}
          level={severity}
          onOpenLocation={(location) => goToProblem(diagnostic, location)}
          renderSuggestionAction={renderFixButton}
        />
      )}
      {fullMessage !== undefined && (
        <View className="rounded-lg border border-border bg-background p-2">
          <Text selectable variant="mono" className="text-xs leading-5">
            {fullMessage}
          </Text>
        </View>
      )}
      {report === undefined && fullMessage === undefined && (
        <Text variant="caption" tone="mutedForeground">
          Reported by rust-analyzer.
        </Text>
      )}
      <AddCrateButton diagnostic={diagnostic} variant="outline" />
      {isExplainableCode(code) && (
        <Button
          label={`Explain ${code}`}
          icon={bookOpenLine}
          variant="outline"
          size="medium"
          className="self-start"
          onPress={() => void showExplanation(diagnostic)}
        />
      )}
    </View>
  );
}
