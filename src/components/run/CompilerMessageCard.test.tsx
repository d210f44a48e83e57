import { readFileSync } from 'node:fs';

import { render, screen } from '@testing-library/react-native';
import type { ContextType } from 'react';

import { readLogEvents } from '@/api/build/runLog';
import { AppContext } from '@/hooks/useApp';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { startTestApp } from '@tests/support/testApp';

import { CompilerMessageCard } from './CompilerMessageCard';

async function renderStoredMessage(fixturePath: string) {
  const { system, stores } = await startTestApp(createFakeServices());
  const logPath = `${system.directories.data}/run.jsonl`;
  const bytes = readFileSync(`tests/fixtures/stored-data/${fixturePath}`);
  await system.fileSystem.writeFileAtomically(logPath, bytes);
  const events = await readLogEvents(system.fileSystem, logPath);
  render(
    <AppContext value={{ system, stores } as ContextType<typeof AppContext>}>
      <CompilerMessageCard message={events.find((event) => event.type === 'message')!.message} />
    </AppContext>,
  );
}

test('shows the rendered text of a message from a version 1 log', async () => {
  await renderStoredMessage('v1/files/project-data/project1/logs/run1.jsonl');

  expect(screen.getByRole('link')).toHaveTextContent(/warning: unused variable.*src\/main.rs:2:5/);
});

test('shows the labels and the diff of a stored report', async () => {
  await renderStoredMessage('run-log/report.jsonl');

  expect(screen.getByText('first assignment')).toBeOnTheScreen();
  expect(screen.getByLabelText('Line 2, added: let mut x = 5;')).toBeOnTheScreen();
});
