import templateFiles from '@/lib/gui/templateFiles.json';

import { readTemplates } from './readTemplates';

test('templateFiles.json matches templates/, as `npm run build:templates` generates it', () => {
  expect(templateFiles).toEqual(readTemplates());
});
