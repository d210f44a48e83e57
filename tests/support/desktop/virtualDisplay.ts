import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { registerCleanup } from '../cleanup';
import { createTemporaryDirectory } from '../temporaryDirectory';

/** The size of a template's window, which fills the display. */
const DISPLAY_WIDTH = 360;
export const DISPLAY_HEIGHT = 600;

const BYTES_PER_PIXEL = 4;

export type Point = readonly [x: number, y: number];

export async function stopProcess(child: ChildProcess) {
  if (child.kill()) await once(child, 'exit');
}

/** Starts Xvfb, with no window manager. It ends with the current test. */
export async function startVirtualDisplay() {
  const directory = await createTemporaryDirectory();
  const screenArgs = ['-nocursor', '-screen', '0', `${DISPLAY_WIDTH}x${DISPLAY_HEIGHT}x24`];
  const server = spawn('Xvfb', ['-displayfd', '1', '-noreset', '-fbdir', directory, ...screenArgs]);
  await once(server, 'spawn');
  registerCleanup(() => stopProcess(server));
  const [displayNumber] = (await once(createInterface(server.stdout), 'line')) as [string];
  const env = {
    ...process.env,
    DISPLAY: `:${displayNumber}`,
    WINIT_X11_SCALE_FACTOR: '1',
    XDG_RUNTIME_DIR: directory,
  };

  async function runXdotool(...args: (string | number)[]) {
    await promisify(execFile)('xdotool', args.map(String), { env });
  }

  const movePointer = (point: Point) => runXdotool('mousemove', ...point);
  // The pointer starts in the center, where it would highlight a widget.
  await movePointer([0, 0]);

  return {
    env,
    movePointer,
    focusWindow: (title: string) =>
      runXdotool('search', '--sync', '--onlyvisible', '--name', title, 'windowfocus', '--sync'),
    tapPoint: (point: Point) => runXdotool('mousemove', ...point, 'click', 1),
    dragPointer: (start: Point, end: Point) =>
      runXdotool('mousemove', ...start, 'mousedown', 1, 'mousemove', ...end, 'mouseup', 1),
    typeText: (text: string) => runXdotool('type', text),
    pressKeys: (...keysyms: string[]) => runXdotool('key', ...keysyms),

    /** Resolves to the colors, as 0xRRGGBB, of the rows from `top` up to `bottom`. */
    async readPixels(top = 0, bottom = DISPLAY_HEIGHT) {
      // The file is in the XWD format, which ends with the pixels.
      const file = await readFile(join(directory, 'Xvfb_screen0'));
      const rows = file.subarray((top - DISPLAY_HEIGHT) * DISPLAY_WIDTH * BYTES_PER_PIXEL);
      return Array.from({ length: (bottom - top) * DISPLAY_WIDTH }, (_value, index) =>
        rows.readUIntLE(index * BYTES_PER_PIXEL, 3),
      );
    },
  };
}
