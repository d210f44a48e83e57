import fc from 'fast-check';

import { runCleanups } from '../cleanup';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 1) });

afterEach(runCleanups);
