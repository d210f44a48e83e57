import { decode, encode } from '@msgpack/msgpack';

import type { SystemServices } from '@/services/Services';

export const SERVICES_PATH = '/dev-host/services';

export type ServiceName = keyof SystemServices;

/** `call` invokes a method. `subscribe` invokes an `onX` method, with a listener as last argument. */
export type ClientMessage =
  | {
      type: 'call' | 'subscribe';
      id: number;
      service: ServiceName;
      method: string;
      args: unknown[];
    }
  | { type: 'unsubscribe'; id: number }
  | { type: 'pong' };

/**
 * The page responds to `ping` with `pong`, which shows that it has handled each earlier message.
 */
export type HostMessage =
  | { type: 'ping' }
  | { type: 'result'; id: number; value?: unknown }
  | { type: 'error'; id: number; message: string; code?: unknown }
  | { type: 'event'; id: number; args: unknown[] };

export function encodeMessage(message: ClientMessage | HostMessage): Uint8Array<ArrayBuffer> {
  return encode(message, { ignoreUndefined: true }).slice();
}

export function decodeClientMessage(bytes: Uint8Array): ClientMessage {
  return decode(bytes) as ClientMessage;
}

export function decodeHostMessage(bytes: Uint8Array): HostMessage {
  return decode(bytes) as HostMessage;
}
