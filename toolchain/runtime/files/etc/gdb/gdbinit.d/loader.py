"""Makes breakpoints resolve in a program that the loader maps.

The kernel starts the loader, so gdb must take that for the executable. The program's symbols are
added once the loader has chosen its address.
"""

import os
import shlex

import gdb

# The preload library resolves /proc/self/exe to gdb's own path.
LOADER_PATH = os.readlink(f"/proc/{os.getpid()}/exe")

# l_addr of the first link map entry, which is the program's.
LOAD_ADDRESS_EXPRESSION = "**((long**)&_r_debug+1)"


def read_program_path(pid: int) -> str | None:
    """Reads the command that start_elf_file in loader_command.c builds."""
    with open(f"/proc/{pid}/cmdline", "rb") as file:
        arguments = os.fsdecode(file.read()).split("\0")
    return arguments[arguments.index("--argv0") + 2] if "--argv0" in arguments else None


class LoaderSupport:
    def __init__(self) -> None:
        self.symbol_file_path: str | None = None

    def add_symbols(self, path: str, offset_expression: str) -> None:
        self.remove_symbols()
        command = f"add-symbol-file {shlex.quote(path)} -o {offset_expression}"
        gdb.execute(f"with language c -- {command}", to_string=True)
        self.symbol_file_path = path

    def remove_symbols(self) -> None:
        path, self.symbol_file_path = self.symbol_file_path, None
        if any(objfile.username == path for objfile in gdb.objfiles()):
            gdb.execute(f"remove-symbol-file {shlex.quote(path)}", to_string=True)

    def handle_new_objfile(self, event: gdb.NewObjFileEvent) -> None:
        pid = gdb.selected_inferior().pid
        if pid != 0 and event.new_objfile.filename.endswith("/libc.so.6"):
            program_path = read_program_path(pid)
            if program_path is not None:
                self.add_symbols(program_path, LOAD_ADDRESS_EXPRESSION)

    def prepare_run(self) -> None:
        """Makes the loader the executable, with a wrapper that starts the program in its place."""
        program_path = gdb.current_progspace().filename
        if program_path not in (None, LOADER_PATH):
            # `file` would disable the breakpoints. Removing added symbols leaves them pending.
            self.add_symbols(program_path, "0")
            gdb.execute(f"file {shlex.quote(LOADER_PATH)}", to_string=True)
            wrapper = ["sh", "-c", 'shift; exec "$0" "$@"', program_path]
            gdb.execute(f"set exec-wrapper {shlex.join(wrapper)}")
        self.remove_symbols()


loader_support = LoaderSupport()
gdb.events.new_objfile.connect(loader_support.handle_new_objfile)
for command_name in ("run", "start", "starti"):
    gdb.execute(f"define hook-{command_name}\npython loader_support.prepare_run()\nend")

# `start` sets its breakpoint after the hook has removed the symbols.
gdb.execute("set breakpoint pending on")
# The preload library's handler turns a forbidden syscall into ENOSYS.
gdb.execute("handle SIGSYS nostop noprint pass", to_string=True)
