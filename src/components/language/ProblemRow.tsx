import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowUpSLine from '@iconify-icons/ri/arrow-up-s-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGoToProblem } from '@/hooks/language/useGoToProblem';
import { getProblemLocation } from '@/lib/language/findAdjacentProblem';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { getHeadline } from '@/lib/report/reportLabels';

import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { LocationLabel } from './LocationLabel';
import { MessageText } from './MessageText';
import { ProblemDetails } from './ProblemDetails';
import { SeverityIcon } from './SeverityIcon';

interface ProblemRowProps {
  diagnostic: Diagnostic;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ProblemRow({ diagnostic, isExpanded, onToggle }: ProblemRowProps): ReactNode {
  const { severity, message } = diagnostic;
  const goToProblem = useGoToProblem();
  const location = getProblemLocation(diagnostic);
  return (
    <View className="border-b border-border">
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          accessibilityHint={`Goes to the ${severity}`}
          className="flex-1 flex-row gap-3 py-3 pl-4 active:bg-muted"
          onPress={() => goToProblem(diagnostic)}
        >
          <SeverityIcon severity={severity} />
          <View className="flex-1 gap-1">
            {isExpanded ? (
              <MessageText message={getHeadline(diagnostic)} variant="label" />
            ) : (
              <MessageText message={message} variant="caption" numberOfLines={4} />
            )}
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
