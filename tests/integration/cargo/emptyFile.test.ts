import { spawnSync } from 'node:child_process';

import { getSpanRange, spanSchema } from '@/lib/cargo/rustcSpan';
import { writeFiles } from '@tests/support/hostFiles';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

test("an empty file's error is at the start of its first line", async () => {
  const cwd = await createTemporaryDirectory();
  writeFiles(cwd, { 'main.rs': '' });

  const { stderr } = spawnSync('rustc', ['--error-format=json', 'main.rs'], { cwd });

  const { spans } = JSON.parse(stderr.toString().split('\n')[0]!) as { spans: unknown[] };
  const range = getSpanRange(spanSchema.parse(spans[0]));
  expect(range).toEqual({ startLine: 0, startCol: 0, endLine: 0, endCol: 0 });
});
