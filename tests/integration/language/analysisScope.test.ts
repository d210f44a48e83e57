import { defineAnalysisScopeTests } from '@tests/support/analysisScopeTests';
import { createTestHostServices } from '@tests/support/testServices';

defineAnalysisScopeTests(createTestHostServices);
