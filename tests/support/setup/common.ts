import fc from 'fast-check';

import { runCleanups } from '../cleanup';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 1) });
jest.retryTimes(Number(process.env.TEST_RETRY_COUNT ?? 0), { logErrorsBeforeRetry: true });

afterEach(runCleanups);
