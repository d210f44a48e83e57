import { expect, type Page } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { getCode, isOverlapping } from './support/editor';
import { test as baseTest } from './support/test';
import { getCenter, performLongPress, tapControl } from './support/touch';

const THREAD_SOURCE = `fn main() {
    let worker = std::thread::spawn(|| {
        let scores = vec![70, 80];
        let index = scores.len();
        println!("{}", scores[index]);
    });
    worker.join().unwrap();
}
`;

const TEST_SOURCE = `fn main() {}
#[test]
fn adds() {
    let total = 20 + 20;
    assert_eq!(total, 44);
}
`;

const ASYNC_SOURCE = `use std::task::{Context, Waker};
async fn sum_scores() -> u32 {
    let mut total = 10;
    total += async { 20 }.await;
    total += 30;
    total
}
fn main() {
    let mut context = Context::from_waker(Waker::noop());
    let _ = std::pin::pin!(sum_scores()).poll(&mut context);
}
`;

const CALL_SOURCE = `fn double(number: u32) -> u32 {
    number + number
}
fn main() {
    let (a, b, c, d) = (10, 20, 30, 40);
    let total = double(a + b);
    println!("{total} {c} {d}");
}
`;

const WAITING_SOURCE = `fn main() {
    let worker = std::thread::spawn(|| {
        println!("parked {}", 1 + 1);
        loop { std::thread::park(); }
    });
    worker.join().unwrap();
}
`;

const test = baseTest.extend<{ openSource: (source: string) => Promise<void> }>({
  openSource: ({ peacrab }, runTest) =>
    runTest(async (source) => {
      await peacrab.prepareData((app) =>
        createTestProject(app, 'hello', { 'src/main.rs': source }),
      );
      await peacrab.openApp('/editor');
    }),
});

async function startDebugging(page: Page) {
  await tapControl(page, 'Choose what to run');
  await tapControl(page, 'Debug', 'menuitem');
}

async function expectCurrentLine(page: Page, line: number) {
  await expect(async () => {
    const lineNumber = getCode(page, String(line));
    expect(await isOverlapping(page.getByLabel('Current line'), lineNumber)).toBe(true);
  }).toPass({ timeout: 60_000 });
}

async function pauseAtLine(page: Page, line: number) {
  const { x, y } = await getCenter(getCode(page, String(line)));
  await page.touchscreen.tap(x, y);
  await startDebugging(page);
  await expectCurrentLine(page, line);
}

test('a panic in a thread stops at its line, with its message', async ({ page, openSource }) => {
  await openSource(THREAD_SOURCE);

  await startDebugging(page);

  await expectCurrentLine(page, 5);
  await expect(page.getByLabel('Variables').getByText(/^index out of bounds/)).toBeInViewport();
  await expect(page.getByLabel('scores = [70, 80]')).toBeVisible();
});

test('holding the play button debugs a failing test', async ({ page, openSource }) => {
  await openSource(TEST_SOURCE);

  await performLongPress(page, await getCenter(page.getByLabel('Run test adds')));

  await expectCurrentLine(page, 5);
  await expect(page.getByLabel('total = 40')).toBeVisible();
});

test('a step in an async function marks the changed value', async ({ page, openSource }) => {
  await openSource(ASYNC_SOURCE);
  await pauseAtLine(page, 5);
  await expect(page.getByLabel('total = 30')).toBeVisible();

  await tapControl(page, 'Step over');

  await expectCurrentLine(page, 6);
  await expect(page.getByLabel('total = 60, changed')).toBeInViewport();
});

test('Step into enters a call, and Step out returns from it', async ({ page, openSource }) => {
  await openSource(CALL_SOURCE);
  await pauseAtLine(page, 6);

  await tapControl(page, 'Step into');
  await expectCurrentLine(page, 2);

  await tapControl(page, 'Step out');
  await expectCurrentLine(page, 6);
});

test('a new watch scrolls into view on a small phone', async ({ page, openSource }) => {
  await openSource(CALL_SOURCE);
  await pauseAtLine(page, 7);
  await page.setViewportSize({ width: 360, height: 640 });

  await tapControl(page, 'Add watch');
  await page.getByLabel('Expression').fill('c + d');
  await tapControl(page, 'Add');

  await expect(page.getByLabel('c + d = 70')).toBeInViewport();
});

test('in paused code, only the second tap on a line opens the keyboard', async ({
  page,
  openSource,
}) => {
  await openSource(CALL_SOURCE);
  await pauseAtLine(page, 6);
  const { y } = await getCenter(getCode(page, '2'));

  await page.touchscreen.tap(100, y);
  await expect(page.getByLabel('Cursor handle')).toBeVisible();
  await expect(page.getByLabel('Code input')).not.toBeFocused();

  await page.touchscreen.tap(250, y);
  await expect(page.getByLabel('Code input')).toBeFocused();
});

test("after Pause, a thread's chip shows its line", async ({ page, openSource }) => {
  await openSource(WAITING_SOURCE);
  await startDebugging(page);
  await page.getByText('parked 2').waitFor();

  await tapControl(page, 'Pause');
  await tapControl(page, 'Stack');
  await tapControl(page, /^Thread 2/, 'radio');

  await expectCurrentLine(page, 4);
});
