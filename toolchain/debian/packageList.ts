import type { PackageSet } from './downloadPackages';

/** The major versions in Debian's package and directory names. */
export const GCC_VERSION = 14;
/** The LLVM that rustc links, so that lld needs no second copy of that 150 MB library. */
export const LLVM_VERSION = 22;

/** Backports replaces its packages, so an exact version cannot be pinned. */
const MINIMUM_RUST_VERSION = '1.99';

/** Dependencies that neither archive takes. */
export const UNUSED_PACKAGE_GLOBS = [
  // Used only by maintainer scripts
  '{adduser,base-passwd,debconf,dpkg,init-system-helpers,login.defs,passwd}',
  'lib{audit,cap-ng,debconfclient,pam,semanage,sepol}*',
  // Manuals, LDAP authentication, Perl's databases and SSH's hardware keys
  '{git-man,libsasl2-modules-db}',
  'lib{cbor,db5,fido2,gdbm,udev}*',
  // gcc's sanitizers and profiler
  'lib{asan,hwasan,lsan,tsan,ubsan,cc1-,gprofng,itm}[0-9]*',
];

export const TOOLCHAIN_PACKAGES: PackageSet = {
  name: 'toolchain',
  requirements: [
    // Rust
    `rustc (>= ${MINIMUM_RUST_VERSION})`,
    'cargo',
    'rust-analyzer',
    'rust-clippy',
    'rust-src',
    'rustfmt',
    // Linking, and crates that contain C
    `lld-${LLVM_VERSION}`,
    'binutils',
    'gcc',
    'libc6-dev',
    'libsqlite3-dev',
    'libssl-dev',
    'make',
    'patch',
    'pkgconf',
    'zlib1g-dev',
    // The debugger, with Rust's pretty printers
    'gdb',
    'rust-gdb',
    // Git over HTTPS
    'ca-certificates',
    'git',
    // The terminal, and the commands that the app runs
    'bash',
    'coreutils',
    'curl',
    'dash',
    'debianutils',
    'diffutils',
    'findutils',
    'grep',
    'gzip',
    'less',
    'libarchive-tools',
    'mawk',
    'nano',
    'ncurses-bin',
    'openssh-client',
    'procps',
    'ripgrep',
    'sed',
    'tar',
    'unzip',
    'zip',
    // Data: license texts, the C.UTF-8 locale and terminfo
    'base-files',
    'libc-bin',
    'ncurses-base',
  ],
  // Only git's rarely used commands need Perl, which is among the build tools.
  excludedGlobs: [...UNUSED_PACKAGE_GLOBS, '{perl*,libperl*,*-perl}'],
};

/** The tools that the About screen lists, each with the package that gives its version. */
export const TOOL_PACKAGE_NAMES = {
  rustc: 'rustc',
  cargo: 'cargo',
  'rust-analyzer': 'rust-analyzer',
  lld: `lld-${LLVM_VERSION}`,
  gcc: 'gcc',
  gdb: 'gdb',
  git: 'git',
  bash: 'bash',
  glibc: 'libc6',
};
