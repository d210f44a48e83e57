//! The start-up object of every Android library.
//!
//! On Android each library defines these functions for itself, because they pass its own handle to
//! libc. bionic's libc.so has no `atexit` on arm64.

#![no_std]

mod newer_symbols;

use core::ffi::{c_int, c_void};

type Handler = Option<unsafe extern "C" fn()>;

/// Only its address matters: it identifies this library to libc.
static DSO_HANDLE: u8 = 0;

unsafe extern "C" {
    fn __cxa_atexit(handler: Handler, argument: *mut c_void, dso_handle: *const u8) -> c_int;
    fn __register_atfork(
        prepare: Handler,
        parent: Handler,
        child: Handler,
        dso_handle: *const u8,
    ) -> c_int;
}

#[unsafe(no_mangle)]
unsafe extern "C" fn atexit(handler: Handler) -> c_int {
    unsafe { __cxa_atexit(handler, core::ptr::null_mut(), &DSO_HANDLE) }
}

#[unsafe(no_mangle)]
unsafe extern "C" fn pthread_atfork(prepare: Handler, parent: Handler, child: Handler) -> c_int {
    unsafe { __register_atfork(prepare, parent, child, &DSO_HANDLE) }
}
