import { screen } from '@testing-library/react-native';

import type { AppRuntime } from '@/stores/startApp';
import { createPracticeDriver } from '@tests/support/practice';
import { pressControl, renderApp } from '@tests/support/renderApp';

async function renderExercise(name: string) {
  const app = await renderApp({
    prepareApp: (runtime: AppRuntime) => createPracticeDriver(runtime).openExercise(name),
  });
  await pressControl('Editor', 'tab');
  return app;
}

test('Check and Next advance from the first exercise to the second', async () => {
  await renderApp();

  await pressControl('Learn');
  await pressControl(/^Exercises/);
  await pressControl('Start');
  await pressControl('Check exercise');
  await pressControl('Next exercise');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('the Run key checks, and the list shows the progress', async () => {
  await renderExercise('greeting');

  await pressControl('Run');
  await screen.findByText('Solved · 1 of 3');
  await pressControl('All exercises');

  expect(await screen.findByRole('button', { name: 'greeting, solved' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with legs' })).toBeOnTheScreen();
});

test("a failed check shows the compiler's error", async () => {
  await renderExercise('legs');

  await pressControl('Check exercise');

  expect(await screen.findByText('error E0308')).toBeOnTheScreen();
});

test('Hint shows the hint', async () => {
  await renderExercise('legs');

  await pressControl('Hint');

  expect(await screen.findByText('A number has no quotes.')).toBeOnTheScreen();
});

test('an unsolved exercise hides its solution', async () => {
  await renderExercise('legs');

  await pressControl('Exercise actions');

  expect(await screen.findByRole('menuitem', { name: 'Show solution' })).toBeDisabled();
});

test('a solved exercise offers its solution', async () => {
  await renderExercise('greeting');

  await pressControl('Check exercise');
  await pressControl('Solution');

  expect(await screen.findByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
});

test('Read the chapter opens the book', async () => {
  await renderExercise('legs');

  await pressControl('Exercise actions');
  await pressControl('Read the chapter', 'menuitem');

  expect(await screen.findByRole('heading', { name: 'A first program' })).toBeOnTheScreen();
});

test('Read the chapter collapses the output of a failed check', async () => {
  await renderExercise('legs');
  await pressControl('Check exercise');
  await screen.findByText('error E0308');

  await pressControl('Exercise actions');
  await pressControl('Read the chapter', 'menuitem');

  expect(await screen.findByRole('button', { name: 'Show output panel' })).toBeOnTheScreen();
});

test('a relaunch returns to the exercise', async () => {
  const { killApp, services } = await renderExercise('legs');
  await killApp();

  await renderApp({ services });
  await pressControl('Editor', 'tab');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});
