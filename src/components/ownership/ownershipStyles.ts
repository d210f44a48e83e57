import arrowRightLine from '@iconify-icons/ri/arrow-right-line';
import checkboxBlankCircleLine from '@iconify-icons/ri/checkbox-blank-circle-line';
import closeLine from '@iconify-icons/ri/close-line';
import cornerDownLeftLine from '@iconify-icons/ri/corner-down-left-line';
import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import equalLine from '@iconify-icons/ri/equal-line';
import errorWarningFill from '@iconify-icons/ri/error-warning-fill';
import eyeLine from '@iconify-icons/ri/eye-line';
import fileCopyLine from '@iconify-icons/ri/file-copy-line';
import pencilLine from '@iconify-icons/ri/pencil-line';
import radioButtonLine from '@iconify-icons/ri/radio-button-line';
import searchLine from '@iconify-icons/ri/search-line';

import type { EventKind, LineState } from '@/lib/ownership/OwnershipReport';

import type { IconData } from '../ui/Icon';
import type { Tone } from '../ui/Text';

interface StateStyle {
  label: string;
  tone: Tone;
  /** The width of each of the parallel lines, in dp. */
  lineWidth: number;
  isDouble?: boolean;
  /** Alternating lengths of dashes and gaps, in dp. */
  dashes?: number[];
}

/** Each label has its own line pattern, so that color is not the only difference. */
export const STATE_STYLES: Record<LineState, StateStyle> = {
  live: { label: 'Owned', tone: 'success', lineWidth: 2.5 },
  borrowed: { label: 'Borrowed', tone: 'info', lineWidth: 2, isDouble: true },
  mutablyBorrowed: { label: 'Mutably borrowed', tone: 'accent', lineWidth: 7 },
  conflict: { label: 'Overlap', tone: 'error', lineWidth: 10, dashes: [2, 1.5] },
  partlyMoved: { label: 'Partly moved', tone: 'warning', lineWidth: 2.5, dashes: [8, 2, 2, 2] },
  maybeMoved: { label: 'Maybe moved', tone: 'warning', lineWidth: 2.5, dashes: [5, 3] },
  moved: { label: 'Moved', tone: 'mutedForeground', lineWidth: 2, dashes: [2, 3] },
  uninitialized: { label: 'No value yet', tone: 'mutedForeground', lineWidth: 1 },
  maybeUninitialized: { label: 'Maybe no value', tone: 'warning', lineWidth: 1, dashes: [8, 3] },
  captured: { label: 'Captured', tone: 'info', lineWidth: 2, isDouble: true, dashes: [2, 3] },
};

export const EVENT_STYLES: Record<EventKind, { label: string; icon: IconData; tone: Tone }> = {
  declare: { label: 'Declared', icon: checkboxBlankCircleLine, tone: 'mutedForeground' },
  own: { label: 'Gets a value', icon: radioButtonLine, tone: 'success' },
  assign: { label: 'Changed', icon: equalLine, tone: 'success' },
  copy: { label: 'Copied', icon: fileCopyLine, tone: 'success' },
  read: { label: 'Read', icon: searchLine, tone: 'success' },
  borrow: { label: 'Borrowed', icon: eyeLine, tone: 'info' },
  mutableBorrow: { label: 'Mutably borrowed', icon: pencilLine, tone: 'accent' },
  borrowEnd: { label: 'Borrow ends', icon: cornerDownLeftLine, tone: 'info' },
  move: { label: 'Moved', icon: arrowRightLine, tone: 'warning' },
  drop: { label: 'Dropped', icon: deleteBinLine, tone: 'mutedForeground' },
  scopeEnd: { label: 'Out of scope', icon: closeLine, tone: 'mutedForeground' },
  error: { label: 'Not allowed', icon: errorWarningFill, tone: 'error' },
};
