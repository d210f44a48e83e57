import type { WebSocket } from 'ws';

import type { Unsubscribe } from '@/lib/emitter';
import { getErrorMessage } from '@/lib/errors';
import type { SystemServices } from '@/services/Services';

import { addFlowControl } from './addFlowControl';
import { decodeClientMessage, encodeMessage, type HostMessage, type ServiceName } from './protocol';

/** Handles the calls of one page, in the order in which they arrive. */
export function serveConnection(socket: WebSocket, hostServices: SystemServices): void {
  const subscriptions = new Map<number, Unsubscribe>();
  const sendMessage = (message: HostMessage): void => socket.send(encodeMessage(message));
  const pongListeners: (() => void)[] = [];
  const services = { ...hostServices, process: addFlowControl(hostServices.process, pingPage) };

  function pingPage(): Promise<void> {
    sendMessage({ type: 'ping' });
    return new Promise((resolve) => pongListeners.push(resolve));
  }

  function invokeMethod(service: ServiceName, method: string, args: unknown[]): unknown {
    const serviceMethod: unknown = Reflect.get(services[service], method);
    if (typeof serviceMethod !== 'function') {
      throw new Error(`Unknown service method: service=${service}, method=${method}`);
    }
    return Reflect.apply(serviceMethod, services[service], args);
  }

  async function handleMessage(bytes: Uint8Array): Promise<void> {
    const message = decodeClientMessage(bytes);
    if (message.type === 'pong') {
      pongListeners.shift()?.();
      return;
    }
    const { id } = message;
    try {
      if (message.type === 'unsubscribe') {
        subscriptions.get(id)?.();
        subscriptions.delete(id);
      } else if (message.type === 'subscribe') {
        const forwardEvent = (...args: unknown[]): void => sendMessage({ type: 'event', id, args });
        const args = [...message.args, forwardEvent];
        subscriptions.set(id, invokeMethod(message.service, message.method, args) as Unsubscribe);
      } else {
        const value = await invokeMethod(message.service, message.method, message.args);
        sendMessage({ type: 'result', id, value });
      }
    } catch (error) {
      const { code } = error as { code?: unknown };
      sendMessage({ type: 'error', id, message: getErrorMessage(error), code });
    }
  }

  socket.on('message', (data: Buffer) => {
    handleMessage(new Uint8Array(data)).catch(() => socket.terminate());
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    for (const unsubscribe of subscriptions.values()) unsubscribe();
  });
}
