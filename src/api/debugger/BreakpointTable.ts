import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import type { MiRecord, MiTuple } from '@/lib/debugger/mi/MiRecord';
import { createSerialQueue } from '@/lib/serialQueue';
import { formatEmbeddedValues } from '@/lib/values/formatValue';

import type { BreakpointRequest, BreakpointResolution, DebugEvent } from './DebugSession';
import type { GdbConnection } from './GdbConnection';
import { getLocationArgs } from './stackFrames';

const LOG_PREFIX = 'peacrab-log:';

/**
 * A stop would cancel the step in progress, so gdb evaluates a log message itself, in a `dprintf`.
 * Another script may define `peacrab_format_value`.
 */
const LOG_SCRIPT = `import json, re
globals().setdefault("peacrab_format_value", str)
peacrab_log_messages = {}

class PeacrabLog(gdb.Function):
    def format_expression(self, match):
        try:
            return peacrab_format_value(gdb.parse_and_eval(match[1]))
        except gdb.error as error:
            return f"<{error}>"

    def invoke(self, key):
        breakpoint_id, message = peacrab_log_messages[int(key)]
        text = re.sub(r"{([^{}]+?)(:#?[?])?}", self.format_expression, message)
        gdb.write("${LOG_PREFIX}" + json.dumps([breakpoint_id, text]) + "\\n")
        return 0

PeacrabLog("peacrab_log")`;

/** Prints nothing for 0. */
const SILENT_FORMAT = '%.0d';

const logSchema = z.tuple([z.string(), z.string()]);
const locationSchema = z.object({ enabled: z.string(), line: z.coerce.number().optional() });
const breakpointSchema = z.object({
  bkpt: locationSchema.extend({
    number: z.string(),
    locations: z.array(locationSchema).optional(),
  }),
});

/** Keeps gdb's breakpoints equal to the user's. */
export interface BreakpointTable {
  setBreakpoints: (requests: readonly BreakpointRequest[]) => Promise<void>;
  findBreakpointId: (breakpointNumber: string) => string | undefined;
}

/** Returns gdb's number for the new breakpoint. */
export async function insertBreakpoint(gdb: GdbConnection, args: string[]): Promise<string> {
  return breakpointSchema.parse((await gdb.sendCommand('-break-insert', args)).results).bkpt.number;
}

function getResolution({ bkpt }: z.infer<typeof breakpointSchema>): BreakpointResolution {
  const locations = bkpt.locations ?? [bkpt];
  // gdb marks a location at which the condition is invalid with N.
  const validLocation = locations.find(({ enabled }) => !enabled.startsWith('N'));
  const lineNumber = (validLocation ?? locations[0])?.line;
  if (lineNumber === undefined) return { status: 'pending' };
  return { status: validLocation ? 'resolved' : 'invalidCondition', lineNumber };
}

export function createBreakpointTable(
  gdb: GdbConnection,
  emitEvent: (event: DebugEvent) => void,
): BreakpointTable {
  const requestsByNumber = new Map<string, BreakpointRequest>();
  const enqueueUpdate = createSerialQueue();
  let nextLogKey = 0;

  function reportResolution(results: MiTuple): void {
    const breakpoint = breakpointSchema.parse(results);
    const breakpointId = requestsByNumber.get(breakpoint.bkpt.number)?.id;
    if (breakpointId === undefined) return;
    emitEvent({ type: 'breakpoint', breakpointId, resolution: getResolution(breakpoint) });
  }

  function handleRecord(record: MiRecord): void {
    if (record.type === 'async' && record.className === 'breakpoint-modified') {
      reportResolution(record.results);
    } else if (record.type === 'console' && record.text.startsWith(LOG_PREFIX)) {
      const json: unknown = JSON.parse(record.text.slice(LOG_PREFIX.length));
      const [breakpointId, text] = logSchema.parse(json);
      emitEvent({ type: 'log', breakpointId, text: formatEmbeddedValues(text) });
    }
  }

  async function sendRequest(request: BreakpointRequest): Promise<MiTuple> {
    const { id, condition, hitCount = 1, logMessage } = request;
    const args = [
      '-f',
      ...(condition ? ['--force-condition', '-c', condition] : []),
      ...(hitCount > 1 ? ['-i', String(hitCount - 1)] : []),
      ...getLocationArgs(request),
    ];
    if (!logMessage) return (await gdb.sendCommand('-break-insert', args)).results;

    const key = nextLogKey++;
    if (key === 0) await gdb.runPython(LOG_SCRIPT);
    await gdb.runPython(`peacrab_log_messages[${key}] = ${JSON.stringify([id, logMessage])}`);
    const logArgs = [...args, SILENT_FORMAT, `$peacrab_log(${key})`];
    return (await gdb.sendCommand('-dprintf-insert', logArgs)).results;
  }

  async function applyRequests(requests: readonly BreakpointRequest[]): Promise<void> {
    for (const [breakpointNumber, oldRequest] of requestsByNumber) {
      if (requests.some((request) => isEqual(request, oldRequest))) continue;
      await gdb.sendCommand('-break-delete', [breakpointNumber]);
      requestsByNumber.delete(breakpointNumber);
    }
    const keptIds = new Set([...requestsByNumber.values()].map(({ id }) => id));
    for (const request of requests.filter(({ id }) => !keptIds.has(id))) {
      const results = await sendRequest(request);
      requestsByNumber.set(breakpointSchema.parse(results).bkpt.number, request);
      reportResolution(results);
    }
  }

  gdb.onRecord(handleRecord);
  return {
    setBreakpoints: (requests) => enqueueUpdate(() => applyRequests(requests)),
    findBreakpointId: (breakpointNumber) => requestsByNumber.get(breakpointNumber)?.id,
  };
}
