import { setBackend } from '../backend';
import { createTestHostServices } from '../testServices';

setBackend(createTestHostServices);
