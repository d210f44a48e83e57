import bookLine from '@iconify-icons/ri/book-2-line';
import smartphoneLine from '@iconify-icons/ri/smartphone-line';
import terminalLine from '@iconify-icons/ri/terminal-line';

import type { ProjectKind } from '@/lib/model/project';

import type { IconData } from '../ui/Icon';

interface ProjectKindPresentation {
  label: string;
  description: string;
  icon: IconData;
}

export const PROJECT_KINDS: Record<ProjectKind, ProjectKindPresentation> = {
  bin: {
    label: 'Binary',
    description: 'A program that runs and prints text. Start here if you are new to Rust.',
    icon: terminalLine,
  },
  lib: {
    label: 'Library',
    description: 'Code for other crates to use. Run starts its tests.',
    icon: bookLine,
  },
  gui: {
    label: 'GUI',
    description: 'An app with a touch screen, which you can package and install.',
    icon: smartphoneLine,
  },
};
