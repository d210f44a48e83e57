import { createFakeServices } from '@dev/fake/createFakeServices';
import { createGuiProject } from '@tests/support/packaging/guiProject';
import { startTestApp } from '@tests/support/testApp';

import { applyTemplate } from './applyTemplate';

test.each(['canvas', 'egui', 'slint'] as const)(
  'the %s template makes a GUI project',
  async (templateName) => {
    const project = await createGuiProject(await startTestApp(createFakeServices()), templateName);

    expect(project.kind).toBe('gui');
  },
);

test.each(['Cargo.toml', 'Cargo.lock'])(
  '%s gets the crate name that cargo new chose',
  async (fileName) => {
    const { fileSystem } = createFakeServices();
    fileSystem.writeText('/test/Cargo.toml', '[package]\nname = "test-app"');

    await applyTemplate(fileSystem, 'canvas', '/test');

    expect(fileSystem.readText(`/test/${fileName}`)).toContain('name = "test-app"');
  },
);
