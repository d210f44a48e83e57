import type { ProcessService } from '@/services/ProcessService';
import { createRunFixture, TYPE_ERROR_SOURCE } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';

/** Delivers the stdout of each process after all of its stderr, as two pipes allow. */
function delayStdout(service: ProcessService): ProcessService {
  return {
    ...service,
    onStdout(pid, listener) {
      const chunks: Uint8Array[] = [];
      service.onExit(pid, () => chunks.forEach((chunk) => listener(chunk)));
      return service.onStdout(pid, (chunk) => chunks.push(chunk));
    },
  };
}

test('shows “could not compile” after the error when stderr is read first', async () => {
  const services = await createTestHostServices();
  const { runToEnd } = await createRunFixture(
    { ...services, process: delayStdout(services.process) },
    { 'src/main.rs': TYPE_ERROR_SOURCE },
  );

  expect((await runToEnd()).text).toMatch(/mismatched types.*could not compile/s);
});
