import { defineProjectTests } from '../../support/ownership/defineProjectTests';
import { createTestHostServices } from '../../support/testServices';

defineProjectTests(createTestHostServices);
