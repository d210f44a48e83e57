import type { ReactNode } from 'react';

import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CopyReportRow } from './CopyReportRow';

interface ReportSectionProps {
  reportText: string;
  /** Tells the user which private data the report can contain. */
  note: string;
}

export const ERROR_REPORT_NOTE =
  'Nothing is sent anywhere. The report can quote your files, so read it before you share it.';

/** Shows exactly the text that it offers to copy. */
export function ReportSection({ reportText, note }: ReportSectionProps): ReactNode {
  return (
    <>
      <Section title="Report" footer={note}>
        <CopyReportRow reportText={reportText} />
      </Section>
      <Card className="mx-4 mt-3">
        <Text selectable variant="mono" className="p-3 text-xs">
          {reportText}
        </Text>
      </Card>
    </>
  );
}
