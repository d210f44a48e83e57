import { POINTER_KIND_SCRIPT } from './pointerKindScript';

/**
 * Python for gdb that knows the memory layout of Rust's types. `inspect` returns a leaf of `RawValue`,
 * or a container whose items are read on demand. Rust's own pretty printers cannot start at an index,
 * and walk a whole hash table before they return its first entry.
 */
export const LAYOUT_SCRIPT = String.raw`${POINTER_KIND_SCRIPT}
import collections, itertools, json, re
import gdb

Container = collections.namedtuple("Container", "kind name count read_items")
MAX_STRING_BYTES = 400
MAX_BTREE_HEIGHT = 32
HASH_GROUP_SIZE = 4096
# Types whose Debug output is that of one field. An integer is the index of the field.
INNER_FIELDS = {
    "NonNull": 0, "UnsafeCell": 0, "NonZero": 0, "Pin": 0, "PathBuf": 0, "Nanoseconds": 0,
    "BinaryHeap": "data", "RcInner": "value", "ArcInner": "data",
}
# Types that keep the target of their NonNull field valid.
OWNED_POINTER_FIELDS = {"Unique": 0, "Rc": "ptr", "Arc": "ptr", "Ref": "value", "RefMut": "value"}
CONTIGUOUS_ITERATOR_PREFIXES = (
    "core::slice::iter::Iter<", "core::slice::iter::IterMut<", "alloc::vec::into_iter::IntoIter<")
CELL_FIELDS = {"Cell": "value", "RefCell": "value", "Mutex": "data", "RwLock": "data"}

def list_fields(value):
    return [field for field in value.type.fields() if field.name and not field.artificial]

def get_field(value, key):
    return value[list_fields(value)[key] if isinstance(key, int) else key]

class DeclaredValue(gdb.Value):
    """A pointer or an array of pointers, with the result of read_pointer_kinds for its type."""

def has_pointers(value_type):
    if value_type.code == gdb.TYPE_CODE_ARRAY:
        return has_pointers(value_type.target())
    return value_type.strip_typedefs().code == gdb.TYPE_CODE_PTR

def attach_pointer_kinds(value, pointer_kinds):
    if pointer_kinds is None or not has_pointers(value.type):
        return value
    declared_value = DeclaredValue(value)
    declared_value.pointer_kinds = pointer_kinds
    return declared_value

def get_pointer_kinds(value):
    """Returns None for a variable, whose type verifyVariables checks."""
    return getattr(value, "pointer_kinds", None)

def find_pointer_kinds(struct_type, member_name, member_type):
    if not has_pointers(member_type):
        return None
    return read_pointer_kinds(struct_type.objfile.filename, struct_type.name or "", member_name)

def read_declared_field(value, key):
    field_name = list_fields(value)[key].name if isinstance(key, int) else key
    field_value = get_field(value, key)
    return attach_pointer_kinds(field_value, find_pointer_kinds(value.type, field_name, field_value.type))

def read_type_argument(value, index, parameter_name):
    """Returns the type and its pointer kinds."""
    argument_type = value.type.template_argument(index)
    return argument_type, find_pointer_kinds(value.type, parameter_name, argument_type)

def unwrap_scalar(value):
    while value.type.code == gdb.TYPE_CODE_STRUCT:
        value = get_field(value, 0)
    return value

def read_bytes(address, length):
    return bytes(gdb.selected_inferior().read_memory(int(address), length)) if length else b""

def read_element(address, element_type, pointer_kinds, index):
    pointer = gdb.Value(int(address) + index * element_type.sizeof)
    return attach_pointer_kinds(pointer.cast(element_type.pointer()).dereference(), pointer_kinds)

def inspect_string(address, length):
    if length > MAX_STRING_BYTES:
        read_bytes(int(address) + length - 1, 1)
    text = read_bytes(address, min(length, MAX_STRING_BYTES)).decode("utf-8", "replace")
    return {"kind": "string", "text": text, "isTruncated": length > MAX_STRING_BYTES}

def inspect_sequence(address, element_type, pointer_kinds, count, get_slot=lambda index: index):
    if count and element_type.sizeof:
        # Raises for a garbage length, whose last element is not mapped.
        read_bytes(int(address) + get_slot(count - 1) * element_type.sizeof, 1)
    return Container("list", "", count, lambda start: (
        (str(index), read_element(address, element_type, pointer_kinds, get_slot(index)))
        for index in range(start, count)))

def inspect_fields(kind, name, items):
    return Container(kind, name, len(items), lambda start: items[start:])

def inspect_entries(kind, count, iterate_entries):
    def read_items(start):
        for index, (key, value) in enumerate(itertools.islice(iterate_entries(), start, count), start):
            yield (key, value) if kind == "map" else (str(index), key)
    return Container(kind, "", count, read_items)

def inspect_hash_table(kind, table):
    pair_type = table.type.template_argument(0)
    control = int(unwrap_scalar(table["table"]["ctrl"]))
    bucket_count = int(table["table"]["bucket_mask"]) + 1
    def iterate_entries():
        for start in range(0, bucket_count, HASH_GROUP_SIZE):
            tags = read_bytes(control + start, min(HASH_GROUP_SIZE, bucket_count - start))
            for index, tag in enumerate(tags, start):
                if tag < 0x80:
                    pair = read_element(control, pair_type, None, -index - 1)
                    yield read_declared_field(pair, 0), read_declared_field(pair, 1)
    return inspect_entries(kind, int(table["table"]["items"]), iterate_entries)

def inspect_btree(kind, tree):
    def iterate_node(pointer, height):
        if height > MAX_BTREE_HEIGHT:
            raise ValueError("B-tree is too deep: height=%d" % height)
        leaf = pointer.dereference()
        length = int(leaf["len"])
        for index in range(length + 1):
            if height > 0:
                # An internal node is a leaf followed by its edges.
                edge = read_element(int(pointer) + pointer.type.target().sizeof, pointer.type, None, index)
                yield from iterate_node(edge, height - 1)
            if index < length:
                yield (read_element(leaf["keys"].address, *read_type_argument(tree, 0, "K"), index),
                       read_element(leaf["vals"].address, *read_type_argument(tree, 1, "V"), index))
    def iterate_entries():
        root = tree["root"]["Some"]["__0"]
        yield from iterate_node(unwrap_scalar(root["node"]), int(root["height"]))
    return inspect_entries(kind, int(tree["length"]), iterate_entries)

def inspect_linked_list(linked_list):
    def iterate_entries():
        link = linked_list["head"]
        while True:
            node = unwrap_scalar(link["Some"]["__0"]).dereference()
            yield read_declared_field(node, "element"), None
            link = node["next"]
    return inspect_entries("list", int(linked_list["len"]), iterate_entries)

def read_remaining_range(iterator):
    """Returns the address and the length in bytes of what a slice's or a Vec's iterator has left."""
    start = int(unwrap_scalar(iterator["ptr"]))
    end_field = "end" if iterator.type.name.startswith("alloc::") else "end_or_len"
    return start, int(iterator[end_field]) - start

def inspect_iterator(iterator):
    element_type, pointer_kinds = read_type_argument(iterator, 0, "T")
    # The end of an iterator of zero-sized elements is not an address.
    if element_type.sizeof == 0:
        return None
    address, byte_count = read_remaining_range(iterator)
    return inspect_sequence(address, element_type, pointer_kinds, byte_count // element_type.sizeof)

def count_dimensions(value_type):
    return 1 + count_dimensions(value_type.target()) if value_type.code == gdb.TYPE_CODE_ARRAY else 0

def inspect_slice(value):
    address, length = value["data_ptr"], int(value["length"])
    element_type = address.type.target()
    inner_name = element_type.name or ""
    pointer_kinds = find_pointer_kinds(value.type, "data_ptr", element_type)
    # The first kind is that of data_ptr itself.
    pointer_kinds = pointer_kinds and pointer_kinds[1:]
    if re.match(r"alloc::\w+::(Rc|Arc)Inner<", inner_name):
        field = element_type.fields()[-1]
        pointer_kinds = find_pointer_kinds(element_type, field.name, field.type)
        address, element_type = int(address) + field.bitpos // 8, field.type
        # Depending on the versions of rustc and gdb, the field is one element or an array of them.
        if count_dimensions(element_type) >= max(len(re.search(r"<(\[*)", inner_name)[1]), 1):
            element_type = element_type.target()
    if re.match(r"(&(mut )?|[^<\[]*<)(str|std::path::Path|std::ffi::os_str::OsStr)\b", value.type.name):
        return inspect_string(address, length)
    return inspect_sequence(address, element_type, pointer_kinds, length)

def find_concrete_value(value):
    """Returns what a trait object points to. gdb finds the type by the vtable."""
    gdb.set_convenience_variable("peacrab_object", value)
    return gdb.parse_and_eval("*$peacrab_object")

def inspect_standard_type(value, name, ancestors):
    if re.search(r"::Atomic(Bool|<bool>)$", value.type.name):
        return {"kind": "literal", "text": "true" if int(unwrap_scalar(value)) else "false"}
    if name in INNER_FIELDS or re.match(r"Atomic|Align\d|NonZero", name):
        return inspect(read_declared_field(value, INNER_FIELDS.get(name, 0)), ancestors)
    if name in OWNED_POINTER_FIELDS:
        return inspect_valid_value(get_field(get_field(value, OWNED_POINTER_FIELDS[name]), 0), ancestors)
    if name in CELL_FIELDS:
        return inspect_fields("struct", name, [(CELL_FIELDS[name], value[CELL_FIELDS[name]])])
    if name == "MutexGuard":
        return inspect(value["lock"]["data"], ancestors)
    if name == "Cow":
        return inspect(get_field(value, 0)["__0"], ancestors)
    if name == "Weak":
        return {"kind": "literal", "text": "(Weak)"}
    if name in ("String", "OsString"):
        while not value.type.name.startswith("alloc::vec::Vec<"):
            value = get_field(value, 0)
        return inspect_string(unwrap_scalar(value["buf"]["inner"]["ptr"]), int(value["len"]))
    if name in ("Vec", "VecDeque"):
        buffer = value["buf"]["inner"]
        sequence = (unwrap_scalar(buffer["ptr"]), *read_type_argument(value, 0, "T"), int(value["len"]))
        if name == "Vec":
            return inspect_sequence(*sequence)
        head, capacity = int(unwrap_scalar(value["head"])), int(unwrap_scalar(buffer["cap"]))
        return inspect_sequence(*sequence, lambda index: (head + index) % max(capacity, 1))
    if value.type.name.startswith(CONTIGUOUS_ITERATOR_PREFIXES):
        return inspect_iterator(value)
    if name == "Chars":
        return inspect_string(*read_remaining_range(value["iter"]))
    if name == "LinkedList":
        return inspect_linked_list(value)
    if name == "HashMap":
        return inspect_hash_table("map", value["base"]["table"])
    if name == "HashSet":
        return inspect_hash_table("set", value["base"]["map"]["table"])
    if name == "BTreeMap":
        return inspect_btree("map", value)
    if name == "BTreeSet":
        return inspect_btree("set", value["map"])
    return None

def inspect_struct(value, ancestors):
    type_name = value.type.name or ""
    match = re.match(r"(?:core|alloc|std)::(?:[a-z_0-9]+::)*(\w+)(<.*>)?$", type_name)
    shape = match and inspect_standard_type(value, match[1], ancestors)
    if shape:
        return shape
    fields = list_fields(value)
    names = [field.name for field in fields]
    if names == ["data_ptr", "length"]:
        return inspect_slice(value)
    if names == ["pointer", "vtable"]:
        try:
            return inspect(find_concrete_value(value), ancestors)
        except gdb.error:
            return {"kind": "opaque", "type": type_name}
    # gdb resolves an enum to a struct whose only field is the active variant.
    if len(fields) == 1 and fields[0].type.name == type_name + "::" + names[0]:
        return inspect_struct(value[fields[0]], ancestors)
    is_tuple = all(re.fullmatch(r"__\d+", name) for name in names)
    items = [(name[2:] if is_tuple else name, read_declared_field(value, index))
             for index, name in enumerate(names)]
    return inspect_fields("tuple" if is_tuple else "struct", type_name, items)

def is_raw_pointer(value):
    """A pointer of an unknown kind counts as raw. One to a slice or a trait object is a struct."""
    if value.type.strip_typedefs().code != gdb.TYPE_CODE_PTR:
        return (value.type.name or "").startswith(RAW_POINTER)
    pointer_kinds = get_pointer_kinds(value)
    return pointer_kinds is not None and not pointer_kinds.startswith(SAFE_POINTER)

def inspect(value, ancestors):
    """Adds each pointer that it follows to the set ancestors. The target of a raw one may be freed."""
    if is_raw_pointer(value):
        return {"kind": "literal", "text": hex(int(unwrap_scalar(value)))}
    return inspect_valid_value(value, ancestors)

def inspect_valid_value(value, ancestors):
    pointer_kinds = get_pointer_kinds(value)
    value_type = value.type.strip_typedefs()
    code = value_type.code
    if value_type.name == "()":
        return {"kind": "literal", "text": "()"}
    if code == gdb.TYPE_CODE_STRUCT:
        return inspect_struct(value, ancestors)
    if code == gdb.TYPE_CODE_PTR:
        target = (int(value), value_type.target().name)
        if target[0] == 0 or value_type.target().code == gdb.TYPE_CODE_FUNC:
            return {"kind": "literal", "text": hex(target[0])}
        if target in ancestors:
            return {"kind": "cycle"}
        ancestors.add(target)
        target_kinds = pointer_kinds and pointer_kinds[1:]
        return inspect(attach_pointer_kinds(value.dereference(), target_kinds), ancestors)
    if code == gdb.TYPE_CODE_ARRAY:
        return inspect_sequence(value.address, value_type.target(), pointer_kinds, value_type.range()[1] + 1)
    if code == gdb.TYPE_CODE_FLT:
        return {"kind": "float", "text": repr(float(value)), "byteCount": value_type.sizeof}
    if code == gdb.TYPE_CODE_CHAR:
        return {"kind": "char", "text": chr(int(value))}
    if code == gdb.TYPE_CODE_ENUM:
        return inspect_fields("tuple", str(value), [])
    if code == gdb.TYPE_CODE_INT and value_type.sizeof == 16:
        # gdb 13 has no arithmetic on 128 bits.
        number = int.from_bytes(read_bytes(value.address, 16), "little", signed=value_type.is_signed)
        return {"kind": "literal", "text": str(number)}
    if code in (gdb.TYPE_CODE_INT, gdb.TYPE_CODE_BOOL):
        return {"kind": "literal", "text": value.format_string(raw=True)}
    return {"kind": "opaque", "type": str(value_type)}
`;
