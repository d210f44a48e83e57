import type { ReportMark } from '@/lib/model/compilerReport';

export const MARK_CLASSES = {
  error: { fill: 'bg-error', tint: 'bg-error/20', outline: 'border-error' },
  warning: { fill: 'bg-warning', tint: 'bg-warning/20', outline: 'border-warning' },
  info: { fill: 'bg-info', tint: 'bg-info/20', outline: 'border-info' },
  success: { fill: 'bg-success', tint: 'bg-success/20', outline: 'border-success' },
};

export type MarkTone = keyof typeof MARK_CLASSES;

/** `level` is that of the message or note to which the mark belongs. */
export function getMarkTone({ isPrimary }: Pick<ReportMark, 'isPrimary'>, level: string): MarkTone {
  return isPrimary && (level === 'error' || level === 'warning') ? level : 'info';
}
