import { sweepCodeActions } from '@tests/support/codeActionSweep';
import { openPublishedCrate } from '@tests/support/publishedCrate';

const TIMEOUT_MS = 20 * 60_000;

test(
  'every code action at 100 positions of semver applies and is undone whole',
  async () => {
    const session = await openPublishedCrate('semver', '1.0.26');
    await session.startServer();

    const { appliedTitles, failures } = await sweepCodeActions(session, 100);

    expect(failures).toEqual([]);
    expect(appliedTitles.length).toBeGreaterThan(100);
  },
  TIMEOUT_MS,
);
