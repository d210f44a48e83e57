import { readdirSync } from 'node:fs';

import { defineScreenTests } from './defineScreenTests';
import { SCREENS } from './screenTable';

/** Layouts, and the redirect for an unknown address. */
const ROUTE_WITHOUT_SCREEN_PATTERN = /_layout$|^\+not-found$/;

test('every route has an entry in the screen table', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => path.replace('.tsx', ''))
    .filter((route) => !ROUTE_WITHOUT_SCREEN_PATTERN.test(route));

  expect(new Set(SCREENS.flatMap(({ route }) => route ?? []))).toEqual(new Set(routes));
});

defineScreenTests(1);
