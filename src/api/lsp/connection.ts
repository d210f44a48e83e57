import {
  AbstractMessageBuffer,
  createMessageConnection,
  type Disposable,
  Emitter,
  Event,
  type Message,
  type MessageConnection,
  RAL,
  ReadableStreamMessageReader,
  WriteableStreamMessageWriter,
} from 'vscode-languageserver-protocol';

import { createId } from '@/lib/createId';
import { UserError } from '@/lib/errors';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

/** Decoding a larger message would freeze the app, or exhaust its memory. */
const MAX_MESSAGE_MB = 32;

class ByteMessageBuffer extends AbstractMessageBuffer {
  override tryReadBody(byteCount: number): Uint8Array | undefined {
    if (byteCount > MAX_MESSAGE_MB * 1024 * 1024) {
      throw new UserError(`rust-analyzer sent a message over the limit of ${MAX_MESSAGE_MB} MB.`);
    }
    return super.tryReadBody(byteCount);
  }

  protected emptyBuffer(): Uint8Array {
    return new Uint8Array(0);
  }

  protected fromString(text: string): Uint8Array {
    return encodeUtf8(text);
  }

  protected toString(bytes: Uint8Array): string {
    return decodeUtf8(bytes);
  }

  protected asNative(bytes: Uint8Array, byteCount?: number): Uint8Array {
    return bytes.subarray(0, byteCount);
  }

  protected allocNative(byteCount: number): Uint8Array {
    return new Uint8Array(byteCount);
  }
}

type TimerCallback = (...args: unknown[]) => void;

/** React Native's zero timeout waits for the next frame, which would delay every message. */
function scheduleMicrotask(callback: TimerCallback, ...args: unknown[]): Disposable {
  let isCancelled = false;
  void Promise.resolve().then(() => {
    if (!isCancelled) callback(...args);
  });
  return { dispose: () => (isCancelled = true) };
}

// vscode-jsonrpc has runtime adapters for Node.js and browsers, and neither loads on Hermes.
RAL.install({
  console,
  crypto: { randomUUID: createId },
  messageBuffer: { create: (encoding) => new ByteMessageBuffer(encoding) },
  applicationJson: {
    encoder: {
      name: 'application/json',
      encode: (message) => Promise.resolve(encodeUtf8(JSON.stringify(message))),
    },
    decoder: {
      name: 'application/json',
      decode: (bytes) => Promise.resolve(JSON.parse(decodeUtf8(bytes)) as Message),
    },
  },
  timer: {
    setImmediate: scheduleMicrotask,
    setTimeout(callback: TimerCallback, delayMs, ...args: unknown[]) {
      const timer = setTimeout(callback, delayMs, ...args);
      return { dispose: () => clearTimeout(timer) };
    },
    setInterval(callback: TimerCallback, intervalMs, ...args: unknown[]) {
      const timer = setInterval(callback, intervalMs, ...args);
      return { dispose: () => clearInterval(timer) };
    },
  },
});

export interface ByteConnection {
  connection: MessageConnection;
  /** Takes the peer's output, in chunks of any size. */
  receiveBytes: (bytes: Uint8Array) => void;
}

/** Creates a listening JSON-RPC connection with `Content-Length` framing. */
export function createByteConnection(sendBytes: (bytes: Uint8Array) => void): ByteConnection {
  const receivedBytes = new Emitter<Uint8Array>();
  // The owner of the process sees its exit, and disposes of the connection then.
  const streamEvents = { onClose: Event.None, onError: Event.None, onEnd: Event.None };

  const reader = new ReadableStreamMessageReader({ ...streamEvents, onData: receivedBytes.event });
  reader.partialMessageTimeout = 0;
  const writer = new WriteableStreamMessageWriter({
    ...streamEvents,
    write(data: Uint8Array | string) {
      sendBytes(typeof data === 'string' ? encodeUtf8(data) : data);
      return Promise.resolve();
    },
    end: () => undefined,
  });

  const connection = createMessageConnection(reader, writer);
  connection.listen();
  return { connection, receiveBytes: (bytes) => void receivedBytes.fire(bytes) };
}
