import { configure } from '@testing-library/react-native';

import { setBackend } from '../backend';
import { createTestHostServices } from '../testServices';

setBackend(createTestHostServices);
configure({ asyncUtilTimeout: 120_000 });
