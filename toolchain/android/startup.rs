//! The start-up object of every Android library.
//!
//! bionic's libc.so does not export these functions on arm64, because each needs the handle of the
//! calling library. Rust's standard library and the libc crate still refer to them.

#![no_std]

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
