import type { SystemServices } from '@/services/Services';

import type { SimulatedDocuments } from './documents/simulatedDocuments';
import type { StandInPackagingService } from './packaging/simulatedPreview';
import type { SimulatedDevice } from './simulatedDevice';

/** The services of the dev host or the fake, with the controls that tests use on both. */
export interface StandInServices extends SystemServices {
  device: SimulatedDevice;
  documents: SimulatedDocuments;
  packaging: StandInPackagingService;
}
