import { resolve } from 'node:path';

import { render, screen } from '@testing-library/react-native';
import type { ContextType } from 'react';

import { readLogEvents } from '@/api/build/runLog';
import { AppContext } from '@/hooks/useApp';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createHostFileSystemService } from '@dev/host/hostFileSystemService';
import { startTestApp } from '@tests/support/testApp';

import { CompilerMessageCard } from './CompilerMessageCard';

async function renderStoredMessage(logPath: string) {
  const { system, stores } = await startTestApp(createFakeServices());
  const fixturePath = resolve('tests/fixtures/stored-data', logPath);
  const events = await readLogEvents(createHostFileSystemService(), fixturePath);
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
