// Metro bundles JSON but not Rust sources, so the app reads its templates from a generated file.

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readTemplates } from './readTemplates';

const OUTPUT_PATH = join(__dirname, '../src/lib/gui/templateFiles.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(readTemplates(), null, 2)}\n`);
