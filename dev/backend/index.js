import { startEmulators } from './emulators.js';
import { findFreePorts } from './processes.js';
import { getFunctionUrl } from './users.js';
import { startFakePartner } from '../../test/fakes/payment-partner/server.js';

/**
 * Starts the local backend: the emulators and the fake outside services. Without `ports` it takes
 * free ones. Without `hasFunctions` it starts only Auth and Firestore.
 */
export async function startBackend({ onExit, ports, host = '127.0.0.1', hasFunctions = true }) {
  const boundPorts = ports ?? (await findFreePorts());
  const names = ['auth', 'firestore', ...(hasFunctions ? ['functions'] : [])];
  const { logPath } = await startEmulators({ names, host, ports: boundPorts, onExit });
  const partner = await startFakePartner({
    host,
    port: boundPorts.partner,
    notificationUrl: hasFunctions ? getFunctionUrl('receivePartnerNotification') : null,
  });
  onExit(partner.stop);
  return { ports: boundPorts, logPath };
}
