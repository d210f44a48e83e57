import type { ProcessService } from '@/services/ProcessService';

/** Returns a function that gives the pid of the rust-analyzer that started last. */
export function trackServerPid(processService: ProcessService): () => number {
  const { spawn } = processService;
  let serverPid: number | undefined;
  processService.spawn = async (command, ...parameters) => {
    const pid = await spawn(command, ...parameters);
    if (command === 'rust-analyzer') serverPid = pid;
    return pid;
  };
  return () => {
    if (serverPid === undefined) throw new Error('rust-analyzer has not started');
    return serverPid;
  };
}
