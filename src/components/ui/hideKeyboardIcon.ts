import arrowDownLine from '@iconify-icons/ri/arrow-down-s-line';
import keyboardLine from '@iconify-icons/ri/keyboard-box-line';

import type { IconData } from './Icon';

/** Remix has no such icon, so this stacks its keyboard on its chevron. */
export const HIDE_KEYBOARD_ICON: IconData = {
  body:
    `<g transform="translate(1.2 -2) scale(0.9)">${keyboardLine.body}</g>` +
    `<g transform="translate(3.6 12.6) scale(0.7)">${arrowDownLine.body}</g>`,
};
