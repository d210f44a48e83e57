import { VALUE_SCRIPT } from '../values/valueScript';

/** Starts each line that the script prints. The rest of the line is a `TraceRecord` as JSON. */
export const RECORD_PREFIX = 'peacrab-trace ';

/** Output is kept in memory beside the steps. The run's own log has all of it. */
const MAX_OUTPUT_BYTES = 1024 * 1024;

/**
 * Python for gdb that adds `-peacrab-start-trace` and `-peacrab-end-trace`. Its breakpoints print a
 * record and resume the program, which needs no round trip.
 */
export const TRACE_SCRIPT = String.raw`${VALUE_SCRIPT}
import codecs, functools, linecache, os

ARGUMENT_REGISTERS = {"aarch64": ("x0", "x1", "x2"), "i386:x86-64": ("rdi", "rsi", "rdx")}
Call = collections.namedtuple("Call", "id stack_pointer function_name line_number addresses")
resolve_path = functools.cache(os.path.realpath)

def print_record(**record):
    gdb.write("${RECORD_PREFIX}" + json.dumps(record, separators=(",", ":")) + "\n")
    gdb.flush()

def list_line_addresses(address):
    location = gdb.find_pc_line(address)
    return [entry.pc for entry in location.symtab.linetable() if entry.line == location.line and entry.pc > address]

class TracePoint(gdb.Breakpoint):
    def __init__(self, on_hit, **location):
        super().__init__(internal=True, **location)
        self.on_hit = on_hit

    def stop(self):
        self.on_hit(gdb.newest_frame())
        return False

class Recorder:
    def __init__(self):
        self.trace_points = []
        self.addresses = set()
        self.paths_by_line = {}
        self.calls_by_thread = collections.defaultdict(list)
        self.call_ids = itertools.count()
        self.decoder = codecs.getincrementaldecoder("utf-8")("replace")
        self.remaining_byte_count = ${MAX_OUTPUT_BYTES}

    def start_trace(self, functions, max_step_count):
        self.remaining_step_count = max_step_count
        for function in functions:
            self.trace_function(function["path"], function["firstLineNumber"], function["lastLineNumber"])
        with gdb.with_parameter("language", "c"):
            self.add_trace_point(self.record_output, spec="*%d" % int(gdb.parse_and_eval("(long) &__write")))
        self.record_step(gdb.newest_frame())

    def trace_function(self, path, first_line_number, last_line_number):
        for line_number in range(first_line_number, last_line_number + 1):
            self.paths_by_line[resolve_path(path), line_number] = path
            addresses = self.add_trace_point(self.record_step, source=path, line=line_number)
            # gdb takes a line's lowest address. That of a while loop may run only before the first
            # iteration, and that of a function's closing brace only during a panic.
            is_closing_brace = first_line_number < line_number == last_line_number
            if is_closing_brace or re.search(r"\bwhile\b", linecache.getline(path, line_number)):
                for address in itertools.chain.from_iterable(map(list_line_addresses, addresses)):
                    self.add_trace_point(self.record_step, spec="*%d" % address)

    def add_trace_point(self, on_hit, **location):
        trace_point = TracePoint(on_hit, **location)
        # A line without code resolves to the next one that has some.
        new_addresses = {location.address for location in trace_point.locations} - self.addresses
        if not new_addresses:
            trace_point.delete()
            return new_addresses
        for location in trace_point.locations:
            if location.address not in new_addresses:
                location.enabled = False
        self.addresses |= new_addresses
        self.trace_points.append(trace_point)
        return new_addresses

    def end_trace(self):
        while self.trace_points:
            self.trace_points.pop().enabled = False

    def advance_call(self, frame, line_number):
        """Returns the id of the frame's call, or None if it has only moved on within a line."""
        calls = self.calls_by_thread[gdb.selected_thread().global_num]
        stack_pointer = int(frame.read_register("sp"))
        while calls and calls[-1].stack_pointer < stack_pointer:
            calls.pop()
        call = calls.pop() if calls and calls[-1].stack_pointer == stack_pointer else None
        is_same_call = call is not None and call.function_name == frame.name()
        call_id = call.id if is_same_call else next(self.call_ids)
        # An address that repeats is the next iteration of a loop on one line.
        is_same_step = is_same_call and call.line_number == line_number and frame.pc() not in call.addresses
        addresses = {frame.pc()} | (call.addresses if is_same_step else set())
        calls.append(Call(call_id, stack_pointer, frame.name(), line_number, addresses))
        return None if is_same_step else call_id

    def record_step(self, frame):
        location = frame.find_sal()
        path = location.symtab and self.paths_by_line.get((resolve_path(location.symtab.fullname()), location.line))
        call_id = self.advance_call(frame, location.line) if path else None
        if call_id is None:
            return
        if self.remaining_step_count == 0:
            self.end_trace()
            print_record(type="limit")
            return
        self.remaining_step_count -= 1
        frame.select()
        print_record(type="step", path=path, lineNumber=location.line, callId=call_id, frame=read_variables())
        containers_by_handle.clear()

    def record_output(self, frame):
        names = ARGUMENT_REGISTERS[frame.architecture().name()]
        descriptor, address, length = (int(frame.read_register(name)) for name in names)
        length = min(length, self.remaining_byte_count)
        if descriptor & 0xFFFFFFFF in (1, 2) and length > 0:
            self.remaining_byte_count -= length
            print_record(type="output", text=self.decoder.decode(read_bytes(address, length)))

recorder = Recorder()
JsonCommand("-peacrab-start-trace", recorder.start_trace)
JsonCommand("-peacrab-end-trace", recorder.end_trace)
`;
