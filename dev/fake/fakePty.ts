import { createEmitter } from '@/lib/emitter';
import { createUtf8StreamDecoder, encodeUtf8 } from '@/lib/utf8';

import type { FakeProgramContext } from './FakeProgram';

/**
 * Puts a pty in canonical mode between a program and its pipes. Output is one stream with CRLF.
 * Input is echoed and read by line, with Backspace and Ctrl-D.
 */
export function attachPty(context: FakeProgramContext): FakeProgramContext {
  const stdin = createEmitter<Uint8Array>();
  const inputEnded = createEmitter<string>();
  const decodeChunk = createUtf8StreamDecoder();
  const lineCharacters: string[] = [];
  let inputText = '';

  /** Bytes pass unchanged, so that a program can replay a recorded pty. */
  function writeOutput(output: string | Uint8Array): void {
    context.writeStdout(typeof output === 'string' ? output.replaceAll('\n', '\r\n') : output);
  }

  function appendCharacter(character: string): void {
    lineCharacters.push(character);
    writeOutput(character);
  }

  function submitLine(): void {
    const line = lineCharacters.splice(0).join('');
    inputText += line;
    if (line === '') inputEnded.emitEvent(inputText);
    else stdin.emitEvent(encodeUtf8(line));
  }

  context.onStdin((bytes) => {
    for (const character of decodeChunk(bytes)) {
      if (character === '\r' || character === '\n') {
        appendCharacter('\n');
        submitLine();
      } else if (character === '\x04') {
        submitLine();
      } else if (character === '\x7f') {
        if (lineCharacters.pop() !== undefined) writeOutput('\b \b');
      } else if (character >= ' ') {
        appendCharacter(character);
      }
    }
  });

  return {
    ...context,
    writeStdout: writeOutput,
    writeStderr: writeOutput,
    onStdin: stdin.subscribe,
    stdinText: Promise.race([context.stdinText, new Promise<string>(inputEnded.subscribe)]),
  };
}
