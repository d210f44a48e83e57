import bugLine from '@iconify-icons/ri/bug-line';
import checkDoubleLine from '@iconify-icons/ri/check-double-line';
import flaskLine from '@iconify-icons/ri/flask-line';
import footprintLine from '@iconify-icons/ri/footprint-line';
import hammerLine from '@iconify-icons/ri/hammer-line';
import lightbulbLine from '@iconify-icons/ri/lightbulb-line';
import playFill from '@iconify-icons/ri/play-fill';

import type { RunCommand } from '@/lib/cargo/RunCommand';

import type { IconData } from '../ui/Icon';

export const RUN_COMMAND_ICONS: Record<RunCommand['kind'], IconData> = {
  run: playFill,
  debug: bugLine,
  trace: footprintLine,
  build: hammerLine,
  clippy: lightbulbLine,
  check: checkDoubleLine,
  test: flaskLine,
  failedTests: flaskLine,
};
