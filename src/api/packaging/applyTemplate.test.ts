import { TEMPLATE_START_PATHS } from '@/lib/gui/templates';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createGuiProject } from '@tests/support/packaging/guiProject';
import { TEMPLATE_NAMES } from '@tests/support/packaging/templateNames';
import { startTestApp } from '@tests/support/testApp';

import { applyTemplate } from './applyTemplate';

test.each(TEMPLATE_NAMES)('the %s template makes a GUI project', async (templateName) => {
  const project = await createGuiProject(await startTestApp(createFakeServices()), templateName);

  expect(project.kind).toBe('gui');
});

test.each(['Cargo.toml', 'Cargo.lock'])(
  '%s gets the crate name that cargo new chose',
  async (fileName) => {
    const { fileSystem } = createFakeServices();
    fileSystem.writeText('/test/Cargo.toml', '[package]\nname = "test-app"');

    await applyTemplate(fileSystem, 'canvas', '/test');

    expect(fileSystem.readText(`/test/${fileName}`)).toContain('name = "test-app"');
  },
);

test.each(TEMPLATE_NAMES)(
  'the README of %s names the file that a new project opens',
  async (templateName) => {
    const { fileSystem } = createFakeServices();
    fileSystem.writeText('/test/Cargo.toml', '[package]\nname = "test-app"');
    const startPath = TEMPLATE_START_PATHS[templateName];

    await applyTemplate(fileSystem, templateName, '/test');

    expect(fileSystem.hasPath(`/test/${startPath}`)).toBe(true);
    expect(fileSystem.readText('/test/README.md')).toContain(`Start in \`${startPath}\``);
  },
);
