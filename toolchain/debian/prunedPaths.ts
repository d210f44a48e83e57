import { GNU_TRIPLES } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

const KERNEL_ARCHITECTURE_NAMES: Record<Architecture, string> = { arm64: 'arm64', amd64: 'x86' };

/** Returns globs for the files and directories of the packages that the archive leaves out. */
export function getPrunedGlobs(architecture: Architecture): string[] {
  return [
    // System administration
    '{boot,dev,home,proc,root,run,sys,usr/games,usr/lib/{systemd,tmpfiles.d},usr/sbin/*,var/!(tmp)}',
    'etc/!(bash.bashrc|nanorc|os-release|ssl)',
    // Manuals, translations and shell completions
    'usr/share/!(common-licenses|doc|gdb|git-core|nano|pkgconfig|tabset|terminfo)',
    'usr/share/doc/*/!(copyright)',
    // The compiler's sources
    'usr/src/*/!(library)',
    // Kernel headers of other architectures
    `usr/include/!(${GNU_TRIPLES[architecture]})/asm`,
    `usr/lib/linux/uapi/!(${KERNEL_ARCHITECTURE_NAMES[architecture]})`,
    // Static executables cannot start without execve, so their libraries are of no use.
    'usr/lib/*/lib{c,crypt,crypto,m,m-*,mvec,resolv,sqlite3,ssl,z}.a',
    // These use paths or exec calls inside glibc, which the preload library cannot reach.
    'usr/lib/*/gconv',
    'usr/bin/{ld.so,ldd,pldd}',
    // gcc's link-time optimizer and the profilers
    'usr/libexec/gcc/*/*/lto1',
    'usr/bin/{*lto-dump*,*gcov*,*gprof*,gp-*}',
    'usr/lib/{*/gprofng,gcc/*/*/plugin}',
    'usr/lib/gcc/*/*/lib{asan,hwasan,lsan,tsan,ubsan,itm}*',
    // gdb's helper scripts, and Python's own tests
    'usr/bin/{gcore,gdb-add-index,gdbtui,gstack}',
    'usr/lib/python3.*/test',
    'usr/lib/python3.*/lib-dynload/{_dbm,_test,_ctypes_test,_xxtest,xx}*',
    // SSH's helpers for host-based authentication and hardware keys
    'usr/lib/openssh',
    // Git's servers, mail and WebDAV
    'usr/{bin,lib/git-core}/{scalar,git-shell,git-daemon,git-instaweb,git-imap-send}',
    'usr/lib/git-core/git-http-{backend,push}',
  ];
}
