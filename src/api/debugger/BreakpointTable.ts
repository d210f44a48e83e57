import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import type { MiRecord, MiTuple } from '@/lib/debugger/mi/MiRecord';
import { createSerialQueue } from '@/lib/serialQueue';

import type { BreakpointRequest, BreakpointResolution, DebugEvent } from './DebugSession';
import type { GdbConnection } from './GdbConnection';
import { getLocationArgs } from './stackFrames';

const LOG_PREFIX = 'peacrab-log:';

/**
 * A stop would cancel the step in progress, so gdb evaluates a log message itself, in a `dprintf`.
 * Another script may define `peacrab_evaluate` and `peacrab_format_expression`.
 */
const BREAKPOINT_SCRIPT = `import json, re
globals().setdefault("peacrab_evaluate", gdb.parse_and_eval)
globals().setdefault("peacrab_format_expression", lambda text: str(peacrab_evaluate(text)))
peacrab_requests = {}

class PeacrabCondition(gdb.Function):
    def invoke(self, key):
        try:
            return peacrab_evaluate(peacrab_requests[int(key)]["condition"])
        except (RuntimeError, ValueError) as error:
            raise gdb.GdbError(str(error))

class PeacrabLog(gdb.Function):
    def format_expression(self, match):
        try:
            return peacrab_format_expression(match[1])
        except (RuntimeError, ValueError) as error:
            return f"<{error}>"

    def invoke(self, key):
        request = peacrab_requests[int(key)]
        text = re.sub(r"{([^{}]+?)(:#?[?])?}", self.format_expression, request["logMessage"])
        line_number = gdb.selected_frame().find_sal().line
        gdb.write("${LOG_PREFIX}" + json.dumps([request["path"], line_number, text]) + "\\n")
        return 0

PeacrabCondition("peacrab_condition")
PeacrabLog("peacrab_log")`;

/**
 * Matches a condition with an index, a length or a string, which only the script can evaluate. gdb
 * validates any other condition when the breakpoint is inserted.
 */
const SCRIPTED_CONDITION_PATTERN = /[["]|\.len\(\)/;

const CONDITION_ERROR_PATTERN = /^Error in testing .*\n(.+)/m;

/** A printf format that prints nothing for the value 0. */
const SILENT_FORMAT = '%.0d';

const logSchema = z.tuple([z.string(), z.number(), z.string()]);
const locationSchema = z.object({ enabled: z.string(), line: z.coerce.number().optional() });
const breakpointSchema = z.object({
  bkpt: locationSchema.extend({
    number: z.string(),
    locations: z.array(locationSchema).optional(),
  }),
});

/** Synchronizes gdb's breakpoints with the user's. */
export interface BreakpointTable {
  setBreakpoints: (requests: readonly BreakpointRequest[]) => Promise<void>;
  findBreakpointId: (breakpointNumber: string) => string | undefined;
  /** Returns the error of a condition that has failed since the program last resumed. */
  getConditionError: () => string | undefined;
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
  let nextScriptKey = 0;
  let logText = '';

  function reportResolution(results: MiTuple): void {
    const breakpoint = breakpointSchema.parse(results);
    const breakpointId = requestsByNumber.get(breakpoint.bkpt.number)?.id;
    if (breakpointId === undefined) return;
    emitEvent({ type: 'breakpoint', breakpointId, resolution: getResolution(breakpoint) });
  }

  function handleRecord(record: MiRecord): void {
    if (record.type === 'async' && record.className === 'breakpoint-modified') {
      reportResolution(record.results);
    } else if (record.type === 'result' && record.className === 'running') {
      logText = '';
    } else if (record.type === 'log') {
      logText += record.text;
    } else if (record.type === 'console' && record.text.startsWith(LOG_PREFIX)) {
      const json: unknown = JSON.parse(record.text.slice(LOG_PREFIX.length));
      const [path, lineNumber, text] = logSchema.parse(json);
      emitEvent({ type: 'log', source: { path, lineNumber }, text });
    }
  }

  /** Returns the key with which the script's functions find `request`. */
  async function registerRequest(request: BreakpointRequest): Promise<number> {
    const key = nextScriptKey++;
    if (key === 0) await gdb.runPython(BREAKPOINT_SCRIPT);
    await gdb.runPython(`peacrab_requests[${key}] = ${JSON.stringify(request)}`);
    return key;
  }

  async function prepareConditionArgs(request: BreakpointRequest): Promise<string[]> {
    if (!request.condition) return [];
    const expression = SCRIPTED_CONDITION_PATTERN.test(request.condition)
      ? `$peacrab_condition(${await registerRequest(request)})`
      : request.condition;
    return ['--force-condition', '-c', expression];
  }

  async function sendRequest(request: BreakpointRequest): Promise<MiTuple> {
    const { hitCount = 1, logMessage } = request;
    const args = [
      '-f',
      ...(await prepareConditionArgs(request)),
      ...(hitCount > 1 ? ['-i', String(hitCount - 1)] : []),
      ...getLocationArgs(request),
    ];
    if (!logMessage) return (await gdb.sendCommand('-break-insert', args)).results;

    const key = await registerRequest(request);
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
    getConditionError: () => CONDITION_ERROR_PATTERN.exec(logText)?.[1],
  };
}
