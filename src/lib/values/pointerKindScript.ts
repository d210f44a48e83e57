/**
 * Python for gdb that tells a raw pointer from a reference or a `Box`. Only the name of a pointer type
 * differs, and gdb discards that, so this reads the program's DWARF. It parses only the compilation
 * units that contain the name of a requested struct.
 */
export const POINTER_KIND_SCRIPT = String.raw`
import collections, functools, mmap, re, struct

RAW_POINTER, SAFE_POINTER = "*", "&"
# rustc writes this version. Any other unit is C, whose pointers are all raw.
DWARF_VERSION = 4
UNIT_HEADER = struct.Struct("<IHIB")
TAG_ARRAY, TAG_MEMBER, TAG_POINTER, TAG_TYPE_PARAMETER = 0x01, 0x0d, 0x0f, 0x2f
# Struct, union and namespace.
SCOPE_TAGS = (0x13, 0x17, 0x39)
ATTRIBUTE_NAME, ATTRIBUTE_TYPE = 0x03, 0x49
FORM_STRING, FORM_STRING_OFFSET, FORM_UNIT_OFFSET = 0x08, 0x0e, 0x13
FORM_SIZES = {
    0x01: 8, 0x05: 2, 0x06: 4, 0x07: 8, 0x0b: 1, 0x0c: 1, 0x0e: 4, 0x10: 4, 0x11: 1, 0x12: 2,
    0x13: 4, 0x14: 8, 0x17: 4, 0x19: 0, 0x1e: 16, 0x20: 8,
}
# The size of the length that precedes a block. The length of VARIABLE_BLOCK_FORMS is a LEB128.
BLOCK_LENGTH_SIZES = {0x03: 2, 0x04: 4, 0x0a: 1}
VARIABLE_BLOCK_FORMS = (0x09, 0x18)

Entry = collections.namedtuple("Entry", "tag name type_offset")

def read_integer(data, offset, size):
    return int.from_bytes(data[offset:offset + size], "little")

def read_leb128(data, offset):
    """Returns the unsigned number and the offset after it."""
    number = shift = 0
    while True:
        byte = data[offset]
        number |= (byte & 0x7f) << shift
        offset, shift = offset + 1, shift + 7
        if byte < 0x80:
            return number, offset

def skip_attribute(data, offset, form):
    if form in FORM_SIZES:
        return offset + FORM_SIZES[form]
    if form in BLOCK_LENGTH_SIZES:
        size = BLOCK_LENGTH_SIZES[form]
        return offset + size + read_integer(data, offset, size)
    if form == FORM_STRING:
        return data.find(b"\0", offset) + 1
    number, offset = read_leb128(data, offset)
    return offset + number if form in VARIABLE_BLOCK_FORMS else offset

class DebugInfo:
    """The DWARF of one 64-bit ELF file. Every offset is from the start of the file."""

    def __init__(self, path):
        with open(path, "rb") as file:
            self.data = mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
        self.sections = self.read_sections()
        self.unparsed_units = dict(self.list_units())
        self.entries = {}
        # The members and type parameters of each struct, as offsets of their types.
        self.members_by_struct = collections.defaultdict(dict)

    def read_string(self, offset):
        return self.data[offset:self.data.find(b"\0", offset)].decode("utf-8", "replace")

    def read_sections(self):
        """Returns the start and end of each section by name."""
        table_offset, size, count, names_index = struct.unpack_from("<40xQ10xHHH", self.data)
        headers = [struct.unpack_from("<I20xQQ", self.data, table_offset + index * size)
                   for index in range(count)]
        return {self.read_string(headers[names_index][1] + name): (start, start + length)
                for name, start, length in headers}

    def list_units(self):
        start, section_end = self.sections[".debug_info"]
        while start + UNIT_HEADER.size <= section_end:
            length, version, _, _ = UNIT_HEADER.unpack_from(self.data, start)
            if version == DWARF_VERSION:
                yield start, start + 4 + length
            start += 4 + length

    def read_abbreviations(self, offset):
        abbreviations = {}
        while self.data[offset]:
            code, offset = read_leb128(self.data, offset)
            tag, offset = read_leb128(self.data, offset)
            has_children, offset, attributes = self.data[offset], offset + 1, []
            while self.data[offset]:
                attribute, offset = read_leb128(self.data, offset)
                form, offset = read_leb128(self.data, offset)
                attributes.append((attribute, form))
            abbreviations[code] = tag, has_children, attributes
            offset += 2
        return abbreviations

    def read_entry(self, offset, unit_start, tag, attributes):
        """Returns the entry and the offset after it."""
        name, type_offset = "", None
        for attribute, form in attributes:
            if attribute == ATTRIBUTE_NAME and form == FORM_STRING_OFFSET:
                name = self.read_string(self.sections[".debug_str"][0] + read_integer(self.data, offset, 4))
            elif attribute == ATTRIBUTE_TYPE and form == FORM_UNIT_OFFSET:
                type_offset = unit_start + read_integer(self.data, offset, 4)
            offset = skip_attribute(self.data, offset, form)
        return Entry(tag, name, type_offset), offset

    def parse_unit(self, start, end):
        table_offset = UNIT_HEADER.unpack_from(self.data, start)[2]
        abbreviations = self.read_abbreviations(self.sections[".debug_abbrev"][0] + table_offset)
        # The qualified name of each open entry, which is empty unless it has one of SCOPE_TAGS.
        scopes = [""]
        offset = start + UNIT_HEADER.size
        while offset < end:
            entry_offset = offset
            code, offset = read_leb128(self.data, offset)
            if code == 0:
                scopes.pop()
                continue
            tag, has_children, attributes = abbreviations[code]
            entry, offset = self.read_entry(offset, start, tag, attributes)
            if tag in (TAG_POINTER, TAG_ARRAY):
                self.entries[entry_offset] = entry
            elif tag in (TAG_MEMBER, TAG_TYPE_PARAMETER) and scopes[-1]:
                self.members_by_struct[scopes[-1]][entry.name] = entry.type_offset
            if has_children:
                name = scopes[-1] + "::" + entry.name if scopes[-1] else entry.name
                scopes.append(name if tag in SCOPE_TAGS else "")

    def find_members(self, struct_name):
        # An entry has its name without the path. A variant follows the type arguments of its enum.
        short_name = re.sub(r"^([\w{}#]+::)+|(?<=>)::\w+$", "", struct_name).encode() + b"\0"
        strings_start, strings_end = self.sections[".debug_str"]
        offset = strings_start
        while struct_name not in self.members_by_struct:
            offset = self.data.find(short_name, offset, strings_end)
            if offset == -1:
                return {}
            reference = (offset - strings_start).to_bytes(4, "little")
            for start, end in list(self.unparsed_units.items()):
                if struct_name not in self.members_by_struct and self.data.find(reference, start, end) != -1:
                    self.parse_unit(start, self.unparsed_units.pop(start))
            offset += 1
        return self.members_by_struct[struct_name]

    def list_pointer_kinds(self, struct_name, member_name):
        kinds = ""
        entry = self.entries.get(self.find_members(struct_name).get(member_name))
        while entry is not None:
            if entry.tag == TAG_POINTER:
                kinds += SAFE_POINTER if entry.name.startswith(("&", "alloc::boxed::Box<")) else RAW_POINTER
            entry = self.entries.get(entry.type_offset)
        return kinds

open_debug_info = functools.cache(DebugInfo)

@functools.cache
def read_pointer_kinds(path, struct_name, member_name):
    """Returns "&*" for a member of type &[*const T; 2], and "" when the file does not describe it."""
    try:
        return open_debug_info(path).list_pointer_kinds(struct_name, member_name)
    except (OSError, KeyError):
        return ""
`;
