import type { StandInServices } from '@dev/StandInServices';

type ServicesFactory = () => StandInServices | Promise<StandInServices>;

let servicesFactory: ServicesFactory | undefined;

/** Called by the setup file of each Jest project whose tests also run on other services. */
export function setBackend(createServices: ServicesFactory): void {
  servicesFactory = createServices;
}

/** Creates the services of the current Jest project: the fake, the dev host or the sandbox. */
export async function createBackendServices(): Promise<StandInServices> {
  if (servicesFactory === undefined) throw new Error('The Jest project did not call setBackend');
  return servicesFactory();
}
