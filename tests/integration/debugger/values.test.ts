import { createTestHostServices } from '@tests/support/testServices';
import { defineValueTests } from '@tests/support/values/defineValueTests';

defineValueTests(createTestHostServices);
