import { ANDROID_TARGET, ANDROID_TARGET_ENVIRONMENT } from '@/lib/gui/androidTarget';
import type { Environment } from '@/services/ProcessService';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';

export function defineCargoChecks(getSandbox: () => Sandbox) {
  /** Runs `script` in a new binary package. */
  function runInPackage(script: string, env?: Environment) {
    return getSandbox().runScript(`cargo new --quiet hello\ncd hello\n${script}`, { env });
  }

  function runMain(body: string) {
    return runInPackage('echo "fn main() { $BODY }" > src/main.rs; cargo run', { BODY: body });
  }

  test('creates and runs a package', async () => {
    expect(await runInPackage('cargo run')).toBe('Hello, world!');
  });

  // rustc warns on every incremental build when it cannot create hard links.
  test('rebuilds after an edit with no warning', async () => {
    const output = await runInPackage(`
      cargo build
      sed -i s/world/phone/ src/main.rs
      cargo run --quiet 2>&1`);

    expect(output).toBe('Hello, phone!');
  });

  // While cargo replaces the binary, a concurrent `cargo run` cannot start it.
  test('leaves the binary in place when nothing has changed', async () => {
    const output = await runInPackage(`
      cargo build
      exec 3< target/debug/hello
      cargo build
      stat --format=%h - <&3`);

    expect(output).toBe('1');
  });

  test('builds C from build.rs, and a proc macro', async () => {
    const { copyFixture, runScript } = getSandbox();

    expect(await runScript('cargo run', { cwd: await copyFixture('native-code') })).toBe('42');
  });

  test('prints a backtrace with line numbers', async () => {
    const output = await runInPackage(`
      echo 'fn main() { print!("{}", std::backtrace::Backtrace::capture()); }' > src/main.rs
      RUST_BACKTRACE=1 cargo run`);

    expect(output).toMatch(/hello::main\s+at \.\/src\/main\.rs:1:/);
  });

  test('formats', async () => {
    const output = await runInPackage(`
      echo 'fn  main ( ) { }' > src/main.rs
      cargo fmt
      cat src/main.rs`);

    expect(output).toBe('fn main() {}');
  });

  test('lints with clippy', async () => {
    const output = await runInPackage(`
      echo 'fn main() { return; }' > src/main.rs
      cargo clippy 2>&1`);

    expect(output).toContain('unneeded `return` statement');
  });

  test('runs unit tests and doc-tests', async () => {
    const source = '//! ```\n//! assert!(true);\n//! ```\n#[test] fn unit_test() {}';

    const output = await runInPackage('echo "$SOURCE" > src/lib.rs; cargo test', {
      SOURCE: source,
    });

    expect(output).toContain('test unit_test ... ok');
    expect(output).toContain('test src/lib.rs - (line 1) ... ok');
  });

  test('links a release build with lld', async () => {
    const output = await runInPackage(`
      cargo build --release
      readelf --string-dump=.comment target/release/hello`);

    expect(output).toMatch(/Linker: .*LLD/);
  });

  test('installs a binary that the shell can run', async () => {
    const output = await runInPackage(`
      cargo install --path .
      PATH=$HOME/.cargo/bin hello`);

    expect(output).toBe('Hello, world!');
  });

  test('links a library against the bundled Android standard library', async () => {
    const output = await runInPackage(
      `echo '#[unsafe(no_mangle)] extern "C" fn print_line() { println!(); }' > src/lib.rs
       cargo rustc --lib --crate-type cdylib --target "$TARGET"
       readelf --dynamic "target/$TARGET/debug/libhello.so"`,
      { ...ANDROID_TARGET_ENVIRONMENT, TARGET: ANDROID_TARGET },
    );

    expect(output).toContain('[libandroid.so]');
  });

  test('gives a program its own path as the current executable', async () => {
    const output = await runMain('print!("{}", std::env::current_exe().unwrap().display());');

    expect(output).toMatch(/\/hello\/target\/debug\/hello$/);
  });

  test("resolves a relative program against the child's working directory", async () => {
    const output = await runMain(
      'std::process::Command::new("./echo").arg("found").current_dir("/bin").status().unwrap();',
    );

    expect(output).toBe('found');
  });
}
