//! Makes the link fail when reachable code needs a symbol that Android added after version 11.
//!
//! The linker leaves an undefined symbol to the loader unless some object declares it hidden. These
//! declarations are also weak, so they have no effect on a library that does not use the symbol.

macro_rules! declare_hidden_symbols {
    ($($name:ident)*) => {
        core::arch::global_asm!($(
            concat!(".weak ", stringify!($name)),
            concat!(".hidden ", stringify!($name)),
        )*);
    };
}

// From AOSP's libc.map.txt, API levels 31 to 37.
declare_hidden_symbols! {
    _Fork __freadahead __libc_get_static_tls_bounds __libc_iterate_dynamic_tls
    __libc_register_dynamic_tls_listeners __libc_register_thread_exit_callback
    android_crash_detail_register android_crash_detail_replace_data
    android_crash_detail_replace_name android_crash_detail_unregister android_reset_stack_guards
    backtrace backtrace_symbols backtrace_symbols_fd close_range copy_file_range epoll_pwait2
    epoll_pwait2_64 ffsl ffsll lchmod localtime_rz mbsrtowcs_l memset_explicit mktime_z mseal
    pidfd_getfd pidfd_open pidfd_send_signal posix_spawn_file_actions_addchdir_np
    posix_spawn_file_actions_addfchdir_np preadv2 preadv64v2 process_madvise pthread_getaffinity_np
    pthread_setaffinity_np pwritev2 pwritev64v2 qsort_r sched_getattr sched_setattr sig2str str2sig
    strerrorname_np tcgetwinsize tcsetwinsize timespec_getres tzalloc tzfree wcsrtombs_l
}

// From AOSP's libandroid.map.txt, API levels 31 to 34.
declare_hidden_symbols! {
    AChoreographerFrameCallbackData_getFrameTimeNanos
    AChoreographerFrameCallbackData_getFrameTimelineDeadlineNanos
    AChoreographerFrameCallbackData_getFrameTimelineExpectedPresentationTimeNanos
    AChoreographerFrameCallbackData_getFrameTimelineVsyncId
    AChoreographerFrameCallbackData_getFrameTimelinesLength
    AChoreographerFrameCallbackData_getPreferredFrameTimelineIndex AChoreographer_postVsyncCallback
    AConfiguration_getGrammaticalGender AConfiguration_setGrammaticalGender AHardwareBuffer_getId
    AInputEvent_release AInputQueue_fromJava AKeyEvent_fromJava AMotionEvent_fromJava
    AMotionEvent_getActionButton AMotionEvent_getClassification APerformanceHint_closeSession
    APerformanceHint_createSession APerformanceHint_getManager
    APerformanceHint_getPreferredUpdateRateNanos APerformanceHint_reportActualWorkDuration
    APerformanceHint_setThreads APerformanceHint_updateTargetWorkDuration
    APermissionManager_checkPermission ASensorManager_getDynamicSensorList ASurfaceControl_acquire
    ASurfaceControl_fromJava ASurfaceTransaction_clearFrameRate ASurfaceTransaction_fromJava
    ASurfaceTransaction_setBufferTransform ASurfaceTransaction_setCrop
    ASurfaceTransaction_setEnableBackPressure ASurfaceTransaction_setFrameRateWithChangeStrategy
    ASurfaceTransaction_setFrameTimeline ASurfaceTransaction_setOnCommit
    ASurfaceTransaction_setPosition ASurfaceTransaction_setScale AThermal_getThermalHeadroom
    android_getprocdns android_getprocnetwork android_setprocdns android_tag_socket
    android_tag_socket_with_uid android_untag_socket
}
