import {
  BUILD_SCRIPT_CHECK,
  COMPILE_CHECK,
  FILE_LOCK_CHECK,
  PROC_MACRO_CHECK,
} from './buildChecks';
import { NETWORK_CHECK } from './networkCheck';
import type { PhoneCheck } from './PhoneCheck';
import {
  PROCFS_CHECK,
  PROGRAM_CHECK,
  PTRACE_CHECK,
  PTY_CHECK,
  SIGNAL_CHECK,
} from './processChecks';
import { SCREEN_OFF_CHECK } from './screenOffCheck';

/** The checks that need no user interaction. */
export const AUTOMATIC_CHECKS: readonly PhoneCheck[] = [
  PROGRAM_CHECK,
  PTY_CHECK,
  SIGNAL_CHECK,
  PROCFS_CHECK,
  PTRACE_CHECK,
  COMPILE_CHECK,
  BUILD_SCRIPT_CHECK,
  PROC_MACRO_CHECK,
  FILE_LOCK_CHECK,
  NETWORK_CHECK,
];

export const ALL_CHECKS: readonly PhoneCheck[] = [...AUTOMATIC_CHECKS, SCREEN_OFF_CHECK];
