import { createTestHostServices } from '@tests/support/testServices';
import { defineTraceTests } from '@tests/support/values/defineTraceTests';

defineTraceTests(createTestHostServices);
