import { fireEvent, screen } from '@testing-library/react-native';

import { DEMO_FILES } from '../support/demoProject';
import { createZip } from '../support/git/archives';
import { pickEmptyDirectory } from '../support/git/transfers';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestProject } from '../support/testApp';

describe('Import and Save to storage', () => {
  test('an imported archive opens with a notice about the Rust that it asks for', async () => {
    const { services } = await renderApp();
    const archivePath = `${await pickEmptyDirectory(services)}/Demo.zip`;
    const files = { ...DEMO_FILES, 'rust-toolchain.toml': '[toolchain]\nchannel = "nightly"\n' };
    await services.fileSystem.writeFileAtomically(archivePath, createZip(files));
    services.documents.state.pickedPath = archivePath;

    await pressControl('Import');
    await pressControl('Choose archive');
    await screen.findByDisplayValue('demo');
    await pressControl('Import');

    expect(await screen.findByText(/asks for Rust nightly/)).toBeOnTheScreen();
  });

  test("a project's menu saves it to storage", async () => {
    await pickEmptyDirectory((await renderApp({ prepareApp: createTestProject })).services);

    fireEvent.press(await screen.findByLabelText('Actions for hello'), {
      nativeEvent: { pageX: 0, pageY: 0 },
    });
    await pressControl('Save to storage', 'menuitem');
    await pressControl('Save as folder');

    expect(await screen.findByText('Saved hello to Documents')).toBeOnTheScreen();
  });

  test('Settings saves every project', async () => {
    await pickEmptyDirectory((await renderApp({ prepareApp: createTestProject })).services);

    await pressControl('Settings', 'tab');
    await pressControl(/Save all projects/);

    expect(await screen.findByText('Saved hello.zip to Documents')).toBeOnTheScreen();
  });
});
