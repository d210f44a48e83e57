import codeLine from '@iconify-icons/ri/code-s-slash-line';
import gitBranchLine from '@iconify-icons/ri/git-branch-line';
import settingsLine from '@iconify-icons/ri/settings-3-line';
import stackLine from '@iconify-icons/ri/stack-line';
import terminalLine from '@iconify-icons/ri/terminal-box-line';

export const MAIN_TABS = [
  { routeName: 'index', path: '/', label: 'Projects', icon: stackLine, shortcut: 'Ctrl+O' },
  { routeName: 'editor', path: '/editor', label: 'Editor', icon: codeLine, shortcut: 'Ctrl+1' },
  {
    routeName: 'terminal',
    path: '/terminal',
    label: 'Terminal',
    icon: terminalLine,
    shortcut: 'Ctrl+`',
  },
  { routeName: 'git', path: '/git', label: 'Git', icon: gitBranchLine, shortcut: 'Ctrl+Shift+G' },
  {
    routeName: 'settings',
    path: '/settings',
    label: 'Settings',
    icon: settingsLine,
    shortcut: 'Ctrl+,',
  },
] as const;
