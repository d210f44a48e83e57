import type { Command } from '@/lib/commands/Command';

import { createFeedbackStore } from '../feedback/feedbackStore';
import { createCommandRegistry } from './CommandRegistry';

function registerCommand(overrides: Partial<Command> = {}) {
  const feedback = createFeedbackStore();
  const registry = createCommandRegistry({ feedback }).getState();
  const runCommand = jest.fn();
  const unregisterCommand = registry.registerCommands('test', [
    { id: 'run', label: 'Run', icon: { body: '' }, shortcuts: ['F5'], runCommand, ...overrides },
  ]);
  return { feedback, registry, runCommand, unregisterCommand };
}

test.each([
  ['app', 'app', true],
  ['app', 'code', true],
  ['editor', 'editor', true],
  ['editor', 'app', false],
  ['code', 'editor', false],
] as const)('a shortcut of scope %s, pressed in %s, runs: %s', (scope, activeScope, expected) => {
  const { registry, runCommand } = registerCommand({ scope });

  expect(registry.runShortcut('F5', activeScope)).toBe(expected);
  expect(runCommand).toHaveBeenCalledTimes(Number(expected));
});

test('a disabled command runs neither by id nor by shortcut', () => {
  const { registry, runCommand } = registerCommand({ isEnabled: false });

  registry.runCommand('run');
  registry.runShortcut('F5', 'app');

  expect(runCommand).not.toHaveBeenCalled();
});

test('an unregistered command no longer runs', () => {
  const { registry, runCommand, unregisterCommand } = registerCommand();

  unregisterCommand();
  registry.runCommand('run');

  expect(runCommand).not.toHaveBeenCalled();
});

test('the rejection of a command is reported', async () => {
  const error = new Error('EIO');
  const { feedback, registry } = registerCommand({ runCommand: () => Promise.reject(error) });
  const reportError = jest.fn();
  feedback.setState({ reportError });

  registry.runCommand('run');
  await new Promise(setImmediate);

  expect(reportError).toHaveBeenCalledWith('The command failed', error);
});
