import type { Sandbox } from '@tests/support/sandbox/Sandbox';

/** Checks the functions that the preload library replaces. */
export function defineLibcChecks(getSandbox: () => Sandbox) {
  const runScript = (script: string) => getSandbox().runScript(script);
  const runCStatements = (statements: string) => getSandbox().runCStatements(statements);

  test('system returns the exit status of its command', async () => {
    expect(await runCStatements('printf("%d", WEXITSTATUS(system("exit $(expr 3 + 4)")));')).toBe(
      '7',
    );
  });

  test('overlapping calls of system leave SIGINT as it was', async () => {
    const output = await runCStatements(`
      mkfifo("first", 0600);
      pthread_t thread;
      pthread_create(&thread, NULL, (void *)system, "echo $$ > first; exec sleep 600");
      char first_pid[16];
      fscanf(fopen("first", "r"), "%15s", first_pid);
      setenv("FIRST_PID", first_pid, 1);
      system("while kill $FIRST_PID; do sleep 0.1; done");
      pthread_join(thread, NULL);
      puts(signal(SIGINT, SIG_DFL) == SIG_DFL ? "default" : "ignored");`);

    expect(output).toBe('default');
  });

  test('popen reads from a command', async () => {
    expect(await runCStatements('putchar(getc(popen("expr 3 + 4", "r")));')).toBe('7');
  });

  test('popen writes to a command, and pclose returns its status', async () => {
    const output = await runCStatements(`
      FILE *stream = popen("exit $(cat)", "w");
      fputs("5", stream);
      printf("%d", WEXITSTATUS(pclose(stream)));`);

    expect(output).toBe('5');
  });

  test.each([
    'execl("/bin/echo", "echo", "ok", NULL)',
    'execlp("echo", "echo", "ok", NULL)',
    'execle("/bin/printenv", "printenv", "A", NULL, (char *[]){"A=ok", NULL})',
    'fexecve(open("/bin/echo", O_RDONLY), (char *[]){"echo", "ok", NULL}, environ)',
  ])('%s starts the program', async (call) => {
    expect(await runCStatements(`${call};`)).toBe('ok');
  });

  test('a forbidden syscall fails with ENOSYS, even with every signal blocked', async () => {
    const output = await runCStatements(`
      sigset_t signals;
      sigfillset(&signals);
      sigprocmask(SIG_BLOCK, &signals, NULL);
      print_result(syscall(SYS_pidfd_open, getpid(), 0));`);

    expect(output).toBe('ENOSYS');
  });

  test('a forbidden syscall fails with ENOSYS in a handler that blocks every signal', async () => {
    const output = await runCStatements(`
      struct sigaction action = {.sa_handler = print_forbidden_syscall_result};
      sigfillset(&action.sa_mask);
      sigaction(SIGUSR1, &action, NULL);
      raise(SIGUSR1);`);

    expect(output).toBe('ENOSYS');
  });

  test('a forbidden syscall fails with ENOSYS in a child spawned with signals blocked', async () => {
    const output = await runCStatements(`
      if (getenv("IS_CHILD")) {
        print_result(syscall(SYS_pidfd_open, getpid(), 0));
        return 0;
      }
      sigset_t signals;
      sigfillset(&signals);
      posix_spawnattr_t attributes;
      posix_spawnattr_init(&attributes);
      posix_spawnattr_setsigmask(&attributes, &signals);
      posix_spawnattr_setflags(&attributes, POSIX_SPAWN_SETSIGMASK);
      char *environment[] = {"IS_CHILD=1", NULL};
      posix_spawn(NULL, "probe", NULL, &attributes, (char *[]){"probe", NULL}, environment);
      wait(NULL);`);

    expect(output).toBe('ENOSYS');
  });

  test('dlerror keeps its message across a replaced function', async () => {
    const output = await runCStatements(`
      dlopen("missing.so", RTLD_NOW);
      access("probe", F_OK);
      puts(dlerror());`);

    expect(output).toContain('missing.so');
  });

  test.each([
    'statfs("/tmp", &(struct statfs){0})',
    'scandir("/usr", &(struct dirent **){NULL}, NULL, NULL)',
    'glob("/usr/bin/carg?", 0, NULL, &(glob_t){0}) == 0 ? 0 : -1',
    'inotify_add_watch(inotify_init1(0), "/tmp", IN_CREATE)',
    'dlopen("/usr/libexec/coreutils/libstdbuf.so", RTLD_NOW) ? 0 : -1',
    'tmpfile() ? 0 : -1',
  ])('%s finds the mapped path', async (expression) => {
    expect(await runCStatements(`print_result(${expression});`)).toBe('ok');
  });

  test('a Unix socket under /tmp accepts a connection', async () => {
    const output = await runCStatements(`
      struct sockaddr_un address = {.sun_family = AF_UNIX};
      sprintf(address.sun_path, "/tmp/%d", getpid());
      int listener_fd = socket(AF_UNIX, SOCK_STREAM | SOCK_NONBLOCK, 0);
      bind(listener_fd, &address, sizeof address);
      listen(listener_fd, 1);
      connect(socket(AF_UNIX, SOCK_STREAM, 0), &address, sizeof address);
      print_result(accept(listener_fd, NULL, NULL));
      unlink(address.sun_path);`);

    expect(output).toBe('ok');
  });

  test('dlopen searches the RUNPATH of a caller that was started through a symlink', async () => {
    const output = await runScript(`
      mkdir -p real/plugins
      cc -shared -xc /dev/null -o real/plugins/plugin.so
      echo 'int main(void) { puts(dlopen("plugin.so", RTLD_NOW) ? "ok" : dlerror()); }' |
        cc -include dlfcn.h -include stdio.h -xc - -Wl,-rpath,'$ORIGIN/plugins' -o real/program
      ln --symbolic real/program link
      ./link`);

    expect(output).toBe('ok');
  });

  test('link makes a copy with the same mode and modification time', async () => {
    const output = await runScript(`
      printf abc > source
      chmod 751 source
      touch --date=@1000 source
      ln source target
      stat --format='%n %s %a %Y' $(ls -A)`);

    expect(output).toBe('source 3 751 1000\ntarget 3 751 1000');
  });

  test('link leaves an existing target as it is', async () => {
    const output = await runScript(`
      echo new > source
      echo old > target
      link source target || grep --recursive '' . | sort`);

    expect(output).toBe('./source:new\n./target:old');
  });
}
