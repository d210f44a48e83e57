import { canBypassTerminal } from './shortcuts';

test.each(['Ctrl+Shift+P', 'Ctrl+`', 'Ctrl+Tab', 'Ctrl+Shift+Tab'])(
  '%s can leave the terminal',
  (shortcut) => {
    expect(canBypassTerminal(shortcut)).toBe(true);
  },
);

test.each(['Ctrl+P', 'Ctrl+R', 'Ctrl+O', 'Escape', 'F8', 'Ctrl+Shift+V'])(
  '%s stays in the terminal',
  (shortcut) => {
    expect(canBypassTerminal(shortcut)).toBe(false);
  },
);
