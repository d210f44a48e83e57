import { createKeyLayersStore } from './keyLayersStore';

function createLayer(shortcuts: string[], isModal = false) {
  return { shortcuts, isModal, handleShortcut: jest.fn() };
}

test('a shortcut goes only to the top layer that has it', () => {
  const { setLayer, dispatchShortcut } = createKeyLayersStore().getState();
  const layers = [createLayer(['Escape']), createLayer(['Escape']), createLayer(['Enter'])];
  layers.forEach((layer, index) => setLayer(`layer${index}`, layer));

  dispatchShortcut('Escape');

  expect(layers.map((layer) => layer.handleShortcut.mock.calls.length)).toEqual([0, 1, 0]);
});

test('a modal layer consumes the shortcuts that it lacks', () => {
  const { setLayer, dispatchShortcut } = createKeyLayersStore().getState();
  setLayer('dialog', createLayer([], true));

  expect(dispatchShortcut('Ctrl+W')).toBe(true);
});

test('an updated layer stays below a modal layer', () => {
  const { setLayer, dispatchShortcut } = createKeyLayersStore().getState();
  const updatedList = createLayer(['Enter']);
  setLayer('list', createLayer([]));
  setLayer('dialog', createLayer([], true));
  setLayer('list', updatedList);

  dispatchShortcut('Enter');

  expect(updatedList.handleShortcut).not.toHaveBeenCalled();
});
