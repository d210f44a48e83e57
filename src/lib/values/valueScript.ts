import { LAYOUT_SCRIPT } from './layoutScript';

/** Children per request: about two screens of rows. */
export const PAGE_SIZE = 50;

/**
 * Python for gdb that adds the MI commands `-peacrab-variables`, `-peacrab-children` and
 * `-peacrab-watch`. Each takes and returns JSON. Through plain MI, each field and element would cost
 * a round trip.
 */
export const VALUE_SCRIPT = String.raw`${LAYOUT_SCRIPT}
# Bounds on one summary, which is about three lines on a phone.
MAX_SUMMARY_ITEMS = 40
MAX_SUMMARY_DEPTH = 8
READ_ERRORS = (RuntimeError, ValueError, OverflowError, TypeError, IndexError)

containers_by_handle = {}
handles = itertools.count(1)
gdb.events.cont.connect(lambda event: containers_by_handle.clear())

class Summary:
    """Reads the first items of a value into raw_value."""

    def __init__(self, value):
        self.remaining_count = MAX_SUMMARY_ITEMS
        self.container = None
        self.raw_value = self.read_value(value, set(), 0)

    def read_value(self, value, ancestors, depth):
        if isinstance(value, str):
            return value
        try:
            ancestors = set(ancestors)
            shape = inspect(value, ancestors)
            if not isinstance(shape, Container):
                return shape
            items = []
            for item in shape.read_items(0):
                if self.remaining_count == 0 or depth == MAX_SUMMARY_DEPTH:
                    break
                self.remaining_count -= 1
                items.append([self.read_value(part, ancestors, depth + 1) for part in item])
            if depth == 0:
                self.container = shape
            return {"kind": shape.kind, "name": shape.name, "count": shape.count, "items": items}
        except READ_ERRORS:
            return {"kind": "optimizedOut" if value.is_optimized_out else "unreadable"}

def describe_value(value):
    summary = Summary(value)
    children = None
    if summary.container and summary.container.count:
        children = {"handle": next(handles), "count": summary.container.count}
        containers_by_handle[children["handle"]] = summary.container
    return {"type": str(value.type), "value": summary.raw_value, "children": children}

def list_symbols(frame):
    """Returns the variables in scope, outermost block first."""
    symbols = []
    block = frame.block()
    while True:
        symbols[:0] = [symbol for symbol in block if symbol.is_variable or symbol.is_argument]
        if block.function:
            return symbols
        block = block.superblock

def read_variables():
    frame = gdb.selected_frame()
    location = frame.find_sal()
    symbols = list_symbols(frame) if frame.function() else []
    return {
        "functionName": frame.name() or "",
        "isInsideLine": frame.pc() != location.pc,
        "variables": [
            {"name": symbol.name, "lineNumber": symbol.line, **describe_value(symbol.value(frame))}
            for symbol in symbols],
    }

def read_children(handle, start):
    if handle not in containers_by_handle:
        return []
    items = itertools.islice(containers_by_handle[handle].read_items(start), ${PAGE_SIZE})
    return [{"key": Summary(key).raw_value, **describe_value(value)} for key, value in items]

def evaluate_collection_access(match, variable_name):
    """Returns an expression for the result of a[i] or a.len(), which gdb knows only for slices."""
    shape = inspect(gdb.parse_and_eval(match[1]), set())
    if not isinstance(shape, Container) or shape.kind not in ("list", "set", "map"):
        raise ValueError("This is not a collection.")
    if match[2] is None:
        return str(shape.count)
    if shape.kind != "list":
        raise ValueError("Expand the collection to see its entries.")
    index = int(gdb.parse_and_eval(match[2]))
    if not 0 <= index < shape.count:
        raise ValueError("The length is %d but the index is %d." % (shape.count, index))
    gdb.set_convenience_variable(variable_name, next(shape.read_items(index))[1].address)
    return "(*$" + variable_name + ")"

def evaluate_text_comparison(match):
    """Returns the result of a == "text", for which gdb would compare addresses."""
    shape = inspect(gdb.parse_and_eval(match[1]), set())
    if isinstance(shape, Container) or shape["kind"] != "string":
        raise ValueError("This is not text.")
    is_equal = not shape["isTruncated"] and shape["text"] == json.loads(match[3])
    return "true" if is_equal == (match[2] == "==") else "false"

OPERAND_PATTERN = r"((?:\(\*\$\w+\)|\w)[\w.]*)"
ACCESS_PATTERN = re.compile(OPERAND_PATTERN + r"(?:\[((?:(?!\.len\(\))[^\[\]])+)\]|\.len\(\))")
TEXT_COMPARISON_PATTERN = re.compile(OPERAND_PATTERN + r'\s*([=!]=)\s*("(?:[^"\\]|\\.)*")')

def peacrab_evaluate(expression):
    """Evaluates a watch, a breakpoint's condition or an expression in a log message."""
    variable_names = ("peacrab_element_%d" % index for index in itertools.count())
    # While gdb tests a breakpoint, its language is still that of the previous stop.
    with gdb.with_parameter("language", "rust"), gdb.with_parameter("may-call-functions", False):
        while ACCESS_PATTERN.search(expression):
            expression = ACCESS_PATTERN.sub(
                lambda match: evaluate_collection_access(match, next(variable_names)), expression, count=1)
        return gdb.parse_and_eval(TEXT_COMPARISON_PATTERN.sub(evaluate_text_comparison, expression))

LAST_ACCESS_PATTERN = re.compile(r"((?:[\w.]|\[[^\]]+\])+)(?:\.(\w+)|\[([^\]]+)\])")

def evaluate_watch(expression):
    """Takes a pointer in a field or an element from its container, which knows whether it is raw."""
    value = peacrab_evaluate(expression)
    match = LAST_ACCESS_PATTERN.fullmatch(expression.strip())
    if match is None or not has_pointers(value.type):
        return value
    shape = inspect(peacrab_evaluate(match[1]), set())
    if not isinstance(shape, Container):
        return value
    if match[2] is None:
        return next(shape.read_items(int(peacrab_evaluate(match[3]))))[1]
    return dict(shape.read_items(0)).get(match[2], value) if shape.kind in ("struct", "tuple") else value

def read_watch(expression):
    try:
        result = describe_value(evaluate_watch(expression))
    except READ_ERRORS as error:
        result = str(error)
    return {"frame": read_variables(), "result": result}

def peacrab_format_expression(expression):
    """Embeds a watch in a breakpoint's log message, for formatLogMessage."""
    return chr(0) + json.dumps([expression, read_watch(expression)]) + chr(0)

class JsonCommand(gdb.MICommand):
    def __init__(self, name, function):
        super().__init__(name)
        self.function = function

    def invoke(self, arguments):
        return {"json": json.dumps(self.function(*json.loads(arguments[0])))}

JsonCommand("-peacrab-variables", read_variables)
JsonCommand("-peacrab-children", read_children)
JsonCommand("-peacrab-watch", read_watch)
`;
