import type { Unsubscribe } from '@/lib/emitter';
import type { SystemServices } from '@/services/Services';

import {
  type ClientMessage,
  decodeHostMessage,
  encodeMessage,
  type HostMessage,
  type ServiceName,
  SERVICES_PATH,
} from './protocol';

const DISCONNECTED_MESSAGE =
  'The dev host is not connected. Run npm run dev and open the whole address that it prints.';

type Listener = (...args: unknown[]) => void;

interface PendingCall {
  resolve: (value: unknown) => void;
  reject: (error: Error) => void;
}

function openSocket(): Promise<WebSocket> {
  const socket = new WebSocket(`ws://${window.location.host}${SERVICES_PATH}`);
  socket.binaryType = 'arraybuffer';
  return new Promise((resolve, reject) => {
    socket.onopen = () => resolve(socket);
    socket.onerror = () => reject(new Error(DISCONNECTED_MESSAGE));
  });
}

/** Returns services that forward each call to the dev host that served this page. */
export function connectToHost(): SystemServices {
  const pendingCalls = new Map<number, PendingCall>();
  const listeners = new Map<number, Listener>();
  let lastId = 0;

  function handleMessage(message: HostMessage): void {
    if (message.type === 'ping') {
      void sendMessage({ type: 'pong' });
      return;
    }
    if (message.type === 'event') {
      listeners.get(message.id)?.(...message.args);
      return;
    }
    const call = pendingCalls.get(message.id);
    pendingCalls.delete(message.id);
    if (message.type === 'result') call?.resolve(message.value);
    else call?.reject(Object.assign(new Error(message.message), { code: message.code }));
  }

  const connection = openSocket().then((socket) => {
    socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
      handleMessage(decodeHostMessage(new Uint8Array(data)));
    };
    socket.onclose = () => {
      for (const call of pendingCalls.values()) call.reject(new Error(DISCONNECTED_MESSAGE));
    };
    return socket;
  });

  async function sendMessage(message: ClientMessage): Promise<void> {
    const socket = await connection;
    if (socket.readyState !== WebSocket.OPEN) throw new Error(DISCONNECTED_MESSAGE);
    socket.send(encodeMessage(message));
  }

  function callMethod(service: ServiceName, method: string, args: unknown[]): Promise<unknown> {
    const id = ++lastId;
    return new Promise((resolve, reject) => {
      pendingCalls.set(id, { resolve, reject });
      sendMessage({ type: 'call', id, service, method, args }).catch(reject);
    });
  }

  function subscribe(service: ServiceName, method: string, args: unknown[]): Unsubscribe {
    const id = ++lastId;
    listeners.set(id, args.at(-1) as Listener);
    void sendMessage({ type: 'subscribe', id, service, method, args: args.slice(0, -1) });
    return () => {
      listeners.delete(id);
      void sendMessage({ type: 'unsubscribe', id });
    };
  }

  function createProxy<Name extends ServiceName>(service: Name): SystemServices[Name] {
    return new Proxy({} as SystemServices[Name], {
      get(_target, method: string) {
        const forwardCall = /^on[A-Z]/.test(method) ? subscribe : callMethod;
        return (...args: unknown[]) => forwardCall(service, method, args);
      },
    });
  }

  return {
    process: createProxy('process'),
    fileSystem: createProxy('fileSystem'),
    keyValue: createProxy('keyValue'),
    toolchain: createProxy('toolchain'),
    device: createProxy('device'),
    documents: createProxy('documents'),
    packaging: createProxy('packaging'),
  };
}
