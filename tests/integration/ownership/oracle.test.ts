import { defineOracleTests } from '../../support/ownership/defineOracleTests';
import { createTestHostServices } from '../../support/testServices';

defineOracleTests(createTestHostServices);
