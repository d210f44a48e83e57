import { createBackendServices } from '../backend';
import { DEMO_FILES } from '../demoProject';
import { startGitServer } from './gitServer';

/** Returns services that can clone `getUrl('demo')`. The fake git needs no server for that. */
export async function serveDemoRepository() {
  const services = await createBackendServices();
  if ('programs' in services.process) {
    return { services, getUrl: (name: string) => `https://example.com/owner/${name}` };
  }
  const server = await startGitServer(services);
  server.addRepository('demo', { ...DEMO_FILES, '.gitignore': '/target\nCargo.lock\n' });
  return { services, getUrl: server.getUrl };
}
