import { defineBuildOutputTests } from '@tests/support/buildOutputTests';
import { createTestHostServices } from '@tests/support/testServices';

defineBuildOutputTests(createTestHostServices);
