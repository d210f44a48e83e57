import { getLibraryDirectory } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

import type { PackageSet } from '../debian/downloadPackages';
import { LLVM_VERSION, UNUSED_PACKAGE_GLOBS } from '../debian/packageList';

const PYTHON_VERSION = '3.13';

/** What the build scripts of some crates need. Packages of the main archive are left out later. */
export const BUILD_TOOL_PACKAGES: PackageSet = {
  name: 'build-tools',
  requirements: [
    'cmake',
    'g++',
    'ninja-build',
    'perl',
    'python3',
    // bindgen's parser, and its own headers such as stddef.h
    `libclang1-${LLVM_VERSION}`,
    `libclang-common-${LLVM_VERSION}-dev`,
    // protoc, and the definitions of the well-known types
    'protobuf-compiler',
    'libprotobuf-dev',
  ],
  excludedGlobs: [...UNUSED_PACKAGE_GLOBS, 'libprotobuf-lite*'],
};

export const PRUNED_GLOBS = [
  // System administration, manuals and editor support
  '{etc,var,usr/lib/{binfmt.d,valgrind}}',
  'usr/share/!(cmake-*|doc|perl)',
  'usr/share/{cmake-*/Help,doc/*/!(copyright)}',
  // Each of CMake's test and packaging programs is as large as cmake itself.
  'usr/bin/!(*g[+][+]*|cmake|llvm-config|ninja|perl|pod2man|protoc|python3*)',
  // Embedding Perl, and its bindings of databases that the archive lacks
  'usr/lib/*/{libperl.so*,perl/*/CORE}',
  'usr/lib/*/perl/*/auto/{DB,GDBM,NDBM,ODBM}_File',
  // The C++ library of Protocol Buffers
  'usr/include/google/**/*.{h,inc}',
  'usr/lib/*/{libprotobuf*.{a,so},pkgconfig}',
];

/** Returns the target of each symlink to add. */
export function getAddedSymlinks(architecture: Architecture): Record<string, string> {
  const libclangPath = `usr/lib/llvm-${LLVM_VERSION}/lib/libclang`;
  const libpythonPath = `${getLibraryDirectory(architecture)}/libpython${PYTHON_VERSION}.so`;
  return {
    'usr/bin/c++': 'usr/bin/g++',
    'usr/bin/python': 'usr/bin/python3',
    // The linker needs these names for pyo3, and for bindgen without its `runtime` feature.
    [libpythonPath]: `${libpythonPath}.1`,
    [`${libclangPath}.so`]: `${libclangPath}-${LLVM_VERSION}.so.1`,
  };
}
