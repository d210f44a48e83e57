import { createProcessRunner } from '@/api/process/ProcessRunner';
import { detachCleanups } from '@tests/support/cleanup';
import { defineSessionTests } from '@tests/support/debugger/defineSessionTests';
import { createTestHostServices } from '@tests/support/testServices';

let closeMachine: () => Promise<void>;

afterAll(() => closeMachine());

defineSessionTests(async () => {
  const services = await createTestHostServices();
  closeMachine = detachCleanups();
  const { dataDirectory, baseEnvironment } = await services.toolchain.getLayout();
  const processRunner = createProcessRunner(services.process, baseEnvironment);
  return { processRunner, directory: dataDirectory };
});
