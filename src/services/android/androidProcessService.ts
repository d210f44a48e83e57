import { noop } from 'es-toolkit';

import { buildLaunchCommand } from '@/lib/runtime/launchCommand';
import {
  encodeCloseInputFrame,
  encodeInputFrame,
  encodeResizeFrame,
  encodeSignalFrame,
} from '@/lib/runtime/launcherProtocol';
import type { RuntimeLayout } from '@/lib/runtime/layout';
import type { ProcessModule } from '@modules/toolchain/src/ProcessModule';

import type { ProcessService } from '../ProcessService';
import { type LaunchedProcess, launchProcess } from './LaunchedProcess';

export function createAndroidProcessService(
  native: ProcessModule,
  layout: RuntimeLayout,
): ProcessService {
  const children = new Map<number, LaunchedProcess>();

  return {
    async spawn(command, args, cwd, env, options) {
      const argv = buildLaunchCommand(layout, { command, args, cwd, pty: options?.pty });
      const child = await launchProcess(native, argv, env);
      children.set(child.pid, child);
      child.onExit(() => children.delete(child.pid));
      return child.pid;
    },
    write: (pid, bytes) => children.get(pid)?.sendFrame(encodeInputFrame(bytes)),
    closeStdin: (pid) => children.get(pid)?.sendFrame(encodeCloseInputFrame()),
    signal: (pid, signal) => children.get(pid)?.sendFrame(encodeSignalFrame(signal)),
    resizePty: (pid, size) => children.get(pid)?.sendFrame(encodeResizeFrame(size)),
    pauseOutput: (pid) => children.get(pid)?.setPaused(true),
    resumeOutput: (pid) => children.get(pid)?.setPaused(false),
    onStdout: (pid, listener) => children.get(pid)?.onStdout(listener) ?? noop,
    onStderr: (pid, listener) => children.get(pid)?.onStderr(listener) ?? noop,
    onExit: (pid, listener) => children.get(pid)?.onExit(listener) ?? noop,
  };
}
