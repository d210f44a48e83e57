import { open } from 'node:fs/promises';

import { getPlainText } from '@/lib/output/OutputBuffer';
import { testProgramContract } from '@tests/support/contracts/programContract';
import { createRunFixture } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

testProgramContract(createTestHostServices);

test('starts a binary once another process has finished writing it', async () => {
  const { stores, directory, runToEnd, startRun, waitForRunEnd } = await createRunFixture(
    await createTestHostServices(),
  );
  await runToEnd();
  const binary = await open(`${directory}/target/debug/hello`, 'r+');
  const runId = await startRun();
  const readText = async () => getPlainText(await stores.builds.getState().readOutput(runId));
  await waitUntil(async () => (await readText()).includes('Text file busy'));

  await binary.close();

  expect((await waitForRunEnd(runId)).state).toBe('succeeded');
});
