import { createHostSource } from '@dev/host/prepareLearnContent';
import { defineBookTests } from '@tests/support/learn/defineBookTests';

defineBookTests(createHostSource);
