import { createFakeServices } from '@dev/fake/createFakeServices';

import { setBackend } from '../backend';

setBackend(createFakeServices);
