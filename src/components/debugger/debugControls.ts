import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import arrowGoForwardLine from '@iconify-icons/ri/arrow-go-forward-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-line';
import pauseFill from '@iconify-icons/ri/pause-fill';
import playFill from '@iconify-icons/ri/play-fill';
import skipForwardLine from '@iconify-icons/ri/skip-forward-line';

import type { Command } from '@/lib/commands/Command';

export interface DebugControl extends Pick<Command, 'id' | 'label' | 'icon' | 'shortcuts'> {
  caption: string;
}

/** The commands that resume or pause the program. The keys are those of VS Code. */
export const DEBUG_CONTROLS = {
  continue: {
    id: 'debugContinue',
    label: 'Continue',
    caption: 'Continue',
    icon: playFill,
    shortcuts: ['F5'],
  },
  pause: { id: 'debugPause', label: 'Pause', caption: 'Pause', icon: pauseFill, shortcuts: ['F6'] },
  stepOver: {
    id: 'stepOver',
    label: 'Step over',
    caption: 'Over',
    icon: arrowGoForwardLine,
    shortcuts: ['F10'],
  },
  stepInto: {
    id: 'stepInto',
    label: 'Step into',
    caption: 'Into',
    icon: arrowDownLine,
    shortcuts: ['F11'],
  },
  stepOut: {
    id: 'stepOut',
    label: 'Step out',
    caption: 'Out',
    icon: arrowUpLine,
    shortcuts: ['Shift+F11'],
  },
  runToCursor: {
    id: 'runToCursor',
    label: 'Run to cursor',
    caption: 'Cursor',
    icon: skipForwardLine,
    shortcuts: ['Ctrl+F10'],
  },
} satisfies Record<string, DebugControl>;
