import type { ReportExcerpt } from '@/lib/model/compilerReport';
import type { Diagnostic } from '@/lib/model/diagnostic';

export interface ReportLabel {
  number: number;
  text: string;
  isPrimary: boolean;
}

export function listLabels(excerpts: readonly ReportExcerpt[] = []): ReportLabel[] {
  return excerpts
    .flatMap(({ marks }) => marks)
    .flatMap(({ label, isPrimary }) => (label ? { ...label, isPrimary } : []));
}

/** Returns the message without the label that ends it, for display above all labels. */
export function getHeadline({ message, report }: Diagnostic): string {
  const label = listLabels(report?.excerpts).find(({ text }) => message.endsWith(`\n${text}`));
  return label ? message.slice(0, -label.text.length).trimEnd() : message;
}
