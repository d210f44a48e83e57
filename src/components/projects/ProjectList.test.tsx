import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

test('marks a project that has no copy outside the app', async () => {
  await renderApp({ prepareApp: createTestProject });

  expect(await screen.findByText('No backup')).toBeOnTheScreen();
});
