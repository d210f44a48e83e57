import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { AUTOMATIC_CHECKS } from '@/api/device/phoneCheck/phoneChecks';
import { startCheckRegistry } from '@tests/support/phoneCheck';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { waitUntil } from '@tests/support/waitUntil';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

async function runChecksFromAbout({ isOnline }: { isOnline: boolean }) {
  const { services, stores } = await renderApp({
    prepareApp: ({ system }) => startCheckRegistry(system),
  });
  services.device.state.isOnline = isOnline;
  await pressControl('Settings', 'tab');
  await pressControl(/About Peacrab/);
  await pressControl(/Check this phone/);
  await pressControl('Run checks');
  await waitUntil(() => stores.phoneCheck.getState().pendingChecks.length === 0);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull());
}

test('every check passes on working tools', async () => {
  await runChecksFromAbout({ isOnline: true });

  expect(screen.getAllByText('Passed')).toHaveLength(AUTOMATIC_CHECKS.length);
});

test('a failure shows its fix hint, and is in the copied report', async () => {
  await runChecksFromAbout({ isOnline: false });

  await pressControl('Copy report');

  expect(screen.getByText(/^Peacrab is offline\. Connect/)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/rustc 1\..*Lock a file: passed.*Download a crate: FAILED/s),
  );
});
