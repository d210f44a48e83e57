import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useApp } from '@/hooks/useApp';

import { StackScreen } from '../layout/StackScreen';
import { AsyncContent } from '../ui/AsyncContent';
import { EmptyState } from '../ui/EmptyState';
import { ERROR_REPORT_NOTE, ReportSection } from './ReportSection';

export function LastErrorScreen(): ReactNode {
  const { readLastReport } = useApp().stores.errors.getState();
  return (
    <StackScreen title="Last error">
      <AsyncContent subject="error report" loadValue={readLastReport}>
        {(report) =>
          report === null ? (
            <EmptyState
              icon={checkboxCircleLine}
              title="No error so far"
              message="If Peacrab itself fails, its report is kept here."
            />
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="w-full max-w-2xl self-center pb-8"
            >
              <ReportSection reportText={report.text} note={ERROR_REPORT_NOTE} />
            </ScrollView>
          )
        }
      </AsyncContent>
    </StackScreen>
  );
}
