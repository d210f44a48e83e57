//! An empty library. Linking it records a DT_NEEDED entry for its SONAME, and Android's loader
//! then resolves the symbols in the real library of that name.

#![feature(no_core)]
#![no_core]
