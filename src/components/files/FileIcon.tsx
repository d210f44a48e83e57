import bracesLine from '@iconify-icons/ri/braces-line';
import fileLine from '@iconify-icons/ri/file-line';
import folderLine from '@iconify-icons/ri/folder-line';
import folderOpenLine from '@iconify-icons/ri/folder-open-line';
import imageLine from '@iconify-icons/ri/image-line';
import markdownLine from '@iconify-icons/ri/markdown-line';
import settingsLine from '@iconify-icons/ri/settings-3-line';
import terminalLine from '@iconify-icons/ri/terminal-box-line';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { getExtension } from '@/lib/paths';
import type { SyntaxColors } from '@/theme/Theme';

import { Icon, type IconData } from '../ui/Icon';

const ICON_SIZE = 18;

interface FileAppearance {
  icon: IconData;
  colorName: keyof SyntaxColors;
}

const DEFAULT_APPEARANCE: FileAppearance = { icon: fileLine, colorName: 'comment' };
const IMAGE_APPEARANCE: FileAppearance = { icon: imageLine, colorName: 'number' };

const APPEARANCES_BY_EXTENSION: Record<string, FileAppearance> = {
  '.rs': { icon: bracesLine, colorName: 'keyword' },
  '.toml': { icon: settingsLine, colorName: 'type' },
  '.md': { icon: markdownLine, colorName: 'function' },
  '.sh': { icon: terminalLine, colorName: 'string' },
  '.png': IMAGE_APPEARANCE,
  '.jpg': IMAGE_APPEARANCE,
  '.svg': IMAGE_APPEARANCE,
};

export function FileIcon({ path }: { path: string }): ReactNode {
  const { syntax } = useTheme();
  const { icon, colorName } = APPEARANCES_BY_EXTENSION[getExtension(path)] ?? DEFAULT_APPEARANCE;
  return <Icon icon={icon} size={ICON_SIZE} color={syntax[colorName]} />;
}

export function DirectoryIcon({ isExpanded }: { isExpanded: boolean }): ReactNode {
  return <Icon icon={isExpanded ? folderOpenLine : folderLine} size={ICON_SIZE} tone="accent" />;
}
