import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowUpSLine from '@iconify-icons/ri/arrow-up-s-line';
import bookOpenLine from '@iconify-icons/ri/book-open-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isExplainableCode } from '@/api/lsp/check/explainErrorCode';
import { useAppStore } from '@/hooks/useApp';
import { getProblemLocation } from '@/lib/language/findAdjacentProblem';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { CodeActionRow } from './CodeActionRow';
import { CodeBlock } from './CodeBlock';
import { LocationLabel } from './LocationLabel';
import { MessageText } from './MessageText';
import { SeverityIcon } from './SeverityIcon';

function ProblemDetails({ diagnostic }: { diagnostic: Diagnostic }): ReactNode {
  const { code, message, fullMessage, fixes = [] } = diagnostic;
  const applyCompilerFix = useAppStore('languageTools', (state) => state.applyCompilerFix);
  const showExplanation = useAppStore('languageTools', (state) => state.showExplanation);
  const isChecking = useAppStore('diagnostics', (state) => state.isChecking);
  return (
    <View className="gap-2 px-4 pb-3">
      {!isChecking &&
        fixes.map((fix, index) => (
          <CodeActionRow
            key={index}
            title={fix.title}
            isQuickFix
            className="rounded-lg border px-3 py-2"
            onPress={() => void applyCompilerFix(fix)}
          />
        ))}
      <CodeBlock code={fullMessage ?? message} isRust={false} />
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

interface ProblemRowProps {
  diagnostic: Diagnostic;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ProblemRow({ diagnostic, isExpanded, onToggle }: ProblemRowProps): ReactNode {
  const { severity, message } = diagnostic;
  const jumpToLocation = useAppStore('languageTools', (state) => state.jumpToLocation);
  const location = getProblemLocation(diagnostic);
  return (
    <View className="border-b border-border">
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          accessibilityHint={`Goes to the ${severity}`}
          className="flex-1 flex-row gap-3 py-3 pl-4 active:bg-muted"
          onPress={() => void jumpToLocation(location)}
        >
          <SeverityIcon severity={severity} />
          <View className="flex-1 gap-1">
            <MessageText message={message} variant="caption" numberOfLines={4} />
            <LocationLabel path={location.path} line={location.line} />
          </View>
        </Pressable>
        <IconButton
          icon={isExpanded ? arrowUpSLine : arrowDownSLine}
          label={isExpanded ? 'Hide details' : 'Show details'}
          onPress={onToggle}
        />
      </View>
      {isExpanded && <ProblemDetails diagnostic={diagnostic} />}
    </View>
  );
}
