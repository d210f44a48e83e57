import { screen, waitFor } from '@testing-library/react-native';

import { THEMES } from '@/theme/themes';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestProject } from '../support/testApp';

async function expectKeywordColor(color: string) {
  await pressControl('Editor', 'tab');
  await screen.findByRole('tab', { name: 'Editor', selected: true });
  await waitFor(() => expect(screen.getByText('fn')).toHaveStyle({ color }));
}

async function selectDarkTide() {
  await pressControl('Settings', 'tab');
  await pressControl('Tide', 'radio');
  await pressControl('Dark', 'radio');
}

test('check 10: the second theme in dark mode recolors the Editor without a restart', async () => {
  await renderApp({ prepareApp: createTestProject });
  await expectKeywordColor(THEMES.ember.light.syntax.keyword);

  await selectDarkTide();

  await expectKeywordColor(THEMES.tide.dark.syntax.keyword);
});

test('check 10: the theme persists after a relaunch', async () => {
  const { services, killApp } = await renderApp({ prepareApp: createTestProject });
  await selectDarkTide();

  await killApp();
  await renderApp({ services });

  await expectKeywordColor(THEMES.tide.dark.syntax.keyword);
});
