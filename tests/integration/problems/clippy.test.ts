import { readdirSync, statSync } from 'node:fs';

import { getProjectCacheDirectory } from '@/lib/appDirectories';
import { DEMO_MANIFEST } from '@tests/support/demoProject';
import { type ProblemsSession, startCheckSession } from '@tests/support/problems/problemsSession';
import { waitUntil } from '@tests/support/waitUntil';

const ONE_LINT = 'fn main() {\n    println!("{}", String::new().len() == 0);\n}\n';

/** The fixes for the `return` and for the comparison in it overlap. */
const MANY_LINTS = {
  'src/main.rs': `mod text;
use std::collections::HashMap;

fn main() {
    let mut words = vec!["é🦀".to_string()];
    let lengths: Vec<bool> = words.iter().map(|word| text::is_blank(&word)).collect();
    println!("🦀 {}", lengths.len() > 0);
}
`,
  'src/text.rs': 'pub fn is_blank(text: &str) -> bool {\n    return text.trim().len() == 0;\n}\n',
};

async function listCodes(session: ProblemsSession) {
  await session.waitForCheck();
  return session.listDiagnostics().map(({ code }) => code);
}

async function enableClippy(session: ProblemsSession) {
  await session.stores.settings.getState().updateSettings({ clippyHints: true });
  await session.waitForCheck();
}

async function fixAllLints(files: Record<string, string>) {
  const session = await startCheckSession(files);
  await enableClippy(session);
  await session.stores.problems.getState().fixAllProblems();
  const paths = Object.keys(files);
  return {
    ...session,
    listTexts: () => paths.map((path) => session.getFile(path).content.toString()),
  };
}

test('Clippy hints lists a lint in unsaved text', async () => {
  const session = await startCheckSession({ 'src/main.rs': 'fn main() {}\n' });
  await enableClippy(session);

  await session.setText(ONE_LINT);

  expect(await listCodes(session)).toEqual(['clippy::len_zero']);
});

test('turning Clippy hints on compiles no dependency again', async () => {
  const session = await startCheckSession({
    'Cargo.toml': `${DEMO_MANIFEST}\n[dependencies.helper]\npath = "helper"\n`,
    'helper/Cargo.toml': '[package]\nname = "helper"\nedition = "2021"\n',
    'helper/src/lib.rs': '',
    'src/main.rs': ONE_LINT,
  });
  const directory = getProjectCacheDirectory(session.system.directories, session.project.id);
  const listWriteTimes = () =>
    readdirSync(`${directory}/check/output`, { recursive: true, encoding: 'utf8' })
      .filter((path) => /libhelper-.*\.rmeta$/.test(path))
      .map((path) => statSync(`${directory}/check/output/${path}`).mtimeMs);
  const [expectedTime] = listWriteTimes();

  await enableClippy(session);

  expect(await listCodes(session)).toEqual(['clippy::len_zero']);
  expect(listWriteTimes()).toStrictEqual([expectedTime]);
});

test('a Clippy run lists its lints until another command runs', async () => {
  const session = await startCheckSession({ 'src/main.rs': ONE_LINT });

  await session.stores.runTargets.getState().runSubcommand(session.project, 'clippy');
  await waitUntil(() => session.listDiagnostics().length > 0);
  expect(await listCodes(session)).toEqual(['clippy::len_zero']);

  await session.runToEnd();
  expect(await listCodes(session)).toEqual([]);
});

test('Fix all gives the text that cargo clippy --fix gives', async () => {
  const session = await fixAllLints(MANY_LINTS);
  const texts = session.listTexts();

  await session.runCargo(['clippy', '--fix', '--allow-no-vcs', '--allow-dirty', '--offline']);

  expect(texts[1]).toContain('    text.trim().is_empty()\n');
  expect(texts).toEqual(await Promise.all(Object.keys(MANY_LINTS).map(session.readText)));
});

test('one Undo reverts Fix all in every file', async () => {
  const session = await fixAllLints(MANY_LINTS);

  session.stores.openFiles.getState().undoEdit(session.getActiveFile().id);
  await waitUntil(() => !session.getActiveFile().isDirty);

  expect(session.listTexts()).toEqual(Object.values(MANY_LINTS));
});

test('Fix all changes nothing when the result would not compile', async () => {
  const source =
    'use std::env;\nfn main() {}\n#[test]\nfn reads() {\n    env::args().count();\n}\n';

  const session = await fixAllLints({ 'src/main.rs': source });

  expect(session.getToast()).toContain('would not compile');
  expect(session.listTexts()).toEqual([source]);
});
