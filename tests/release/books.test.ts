import { defineBookTests } from '@tests/support/learn/defineBookTests';
import { createDebianSource } from '@toolchain/learn/debianSource';

defineBookTests(createDebianSource);
