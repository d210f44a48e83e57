import { buildBaseEnvironment } from '@/lib/runtime/baseEnvironment';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';

export function defineShellChecks(getSandbox: () => Sandbox) {
  const runScript: Sandbox['runScript'] = (...args) => getSandbox().runScript(...args);

  test.each(['#!/bin/sh', '#!/usr/bin/env bash', '#! /bin/bash  -eu ', '# No shebang'])(
    'runs a script that starts with "%s"',
    async (firstLine) => {
      const output = await runScript(
        `printf '%s\\n' "$FIRST_LINE" 'echo "$0 $1"' > script
         chmod +x script
         env ./script 'one argument'`,
        { env: { FIRST_LINE: firstLine } },
      );

      expect(output).toBe('./script one argument');
    },
  );

  test('refuses a script that is its own interpreter', async () => {
    const output = runScript('echo "#!./script" > script; chmod +x script; env ./script');

    await expect(output).rejects.toThrow('Too many levels of symbolic links');
  });

  test('refuses a program without an execute bit', async () => {
    const output = runScript('install --mode=644 /bin/true program; ./program');

    await expect(output).rejects.toThrow('Permission denied');
  });

  test('runs programs after the environment is cleared', async () => {
    expect(await runScript('env --ignore-environment sh -c "expr 1 + 2"')).toBe('3');
  });

  test('passes 50,000 arguments', async () => {
    expect(await runScript('/bin/echo $(seq 50000) | wc --words')).toBe('50000');
  });

  test('has a UTF-8 locale', async () => {
    expect(await runScript('printf "é🦀" | wc --chars')).toBe('2');
  });

  test.each([
    [-330, '05:30 +0530'],
    [180, '21:00 -0300'],
  ])('shows local time %i minutes west of UTC', async (timezoneOffsetMinutes, expectedTime) => {
    const unusedOptions = { rootDirectory: '', homeDirectory: '', dnsPort: 0 };
    const { TZ } = buildBaseEnvironment({ ...unusedOptions, timezoneOffsetMinutes });

    expect(await runScript('date --date=@0 "+%R %Z"', { env: { TZ: TZ! } })).toBe(expectedTime);
  });

  test('names the user and the group', async () => {
    expect(await runScript('stat --format=%U:%G .')).toBe('peacrab:peacrab');
  });

  test('lists a process under its own name', async () => {
    expect(await runScript('ps | cat')).toMatch(/ bash$/m);
  });

  test('runs mktemp and cc without TMPDIR', async () => {
    const output = await runScript(`
      unset TMPDIR
      program=$(mktemp)
      echo 'int main(void) {}' | cc -xc -o "$program" -
      "$program"
      rm --verbose "$program"`);

    expect(output).toContain("removed '/tmp/tmp.");
  });

  test('runs cp -a and tar under /tmp', async () => {
    const output = await runScript(`
      directory=$(mktemp --directory /tmp/XXXXXX)
      mkdir source
      echo content > source/file
      ln --symbolic file source/link
      cp -a source "$directory/copy"
      tar -czf "$directory/copy.tar.gz" -C "$directory" copy
      tar -xf "$directory/copy.tar.gz"
      rm -r "$directory"
      cat copy/link`);

    expect(output).toBe('content');
  });

  test('clones a local repository, for which git tries hard links', async () => {
    const output = await runScript(`
      git init --quiet source
      git -C source -c user.name=Ada -c user.email=ada@example.com commit -q --allow-empty -m First
      git clone source copy
      git -C copy log --format=%s`);

    expect(output).toBe('First');
  });

  test.each([
    ['awk', `echo a b | awk '{ print $2 }'`, 'b'],
    ['bsdtar', 'touch é; bsdtar --format zip -cf a.zip é; rm é; bsdtar -mxf a.zip; ls é', 'é'],
    ['clear', 'clear -x', '\x1b[H\x1b[2J'],
    [
      'diff',
      'diff --brief --report-identical-files <(echo a) <(echo a) | grep -o identical',
      'identical',
    ],
    ['du', 'printf abc > file; du --bytes file', '3\tfile'],
    ['find', 'touch file; find . -type f -exec basename {} ";"', 'file'],
    ['less', 'echo text | less', 'text'],
    ['make', 'echo "all: ; @expr 1 + 2" > Makefile; make', '3'],
    ['pkg-config', 'pkg-config --libs openssl', '-lssl -lcrypto'],
    ['ripgrep', 'echo needle > file; rg needle .', './file:needle'],
    ['which', 'basename "$(which cargo)"', 'cargo'],
    ['zip and unzip', 'echo text > file; zip --quiet a.zip file; unzip -p a.zip', 'text'],
  ])('has a working %s', async (_toolName, script, expectedOutput) => {
    expect(await runScript(script)).toBe(expectedOutput);
  });
}
