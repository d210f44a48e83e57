import { execFileSync, spawnSync } from 'node:child_process';

test('every C file is formatted with clang-format', () => {
  const paths = execFileSync('git', ['ls-files', '*.[ch]'], { encoding: 'utf8' })
    .trim()
    .split('\n');

  const { error, status, stderr } = spawnSync('clang-format', ['--dry-run', '--Werror', ...paths], {
    encoding: 'utf8',
  });

  expect({ error, status, stderr }).toEqual({ status: 0, stderr: '' });
});
