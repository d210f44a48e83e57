import { defineStdDocsTests } from '@tests/support/apiDocs/defineStdDocsTests';
import { createDebianSource } from '@toolchain/learn/debianSource';

defineStdDocsTests(createDebianSource);
