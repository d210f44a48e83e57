import fc from 'fast-check';

import { createEdit, startWorkspace } from '@tests/support/workspaceEdits';

const MAIN = 'src/main.rs';
const FILES = { [MAIN]: 'main', 'src/a.rs': '\uFEFFa\r\nb\n', 'src/b.rs': 'b' };

type Workspace = Awaited<ReturnType<typeof startWorkspace>>;

/** Acts on the file at `path`, which is not `MAIN`. `newPath` is unused, and in a new directory. */
type Action = (workspace: Workspace, path: string, newPath: string) => Promise<unknown>;

const ACTIONS: Record<string, Action> = {
  async editTwoFiles({ applyEdit, getText, openFile }, path) {
    await openFile(path);
    await openFile(MAIN);
    await applyEdit(...[MAIN, path].map((name) => createEdit(name, getText(name), [0, 0, 'x\n'])));
  },
  moveFile: ({ applyEdit }, path, newPath) => applyEdit({ type: 'rename', path, newPath }),
  createFile: ({ applyEdit }, _path, newPath) =>
    applyEdit({ type: 'create', path: newPath }, createEdit(newPath, '', [0, 0, 'new'])),
  typeText: ({ fileId, typeText }) => Promise.resolve().then(() => typeText(fileId, '!')),
  undo: ({ undoIn }) => undoIn(MAIN),
  redo: ({ redoIn }) => redoIn(MAIN),
  async saveAndClose({ actions, openFile, saveAll }, path) {
    await saveAll();
    await actions.closeFile(await openFile(path));
    await openFile(MAIN);
  },
};

/** Returns the text of each file under `directory`, and null for each directory. */
async function readTree(workspace: Workspace, directory: string) {
  const { disk, services } = workspace;
  const tree: Record<string, string | null> = {};
  for (const entry of await services.fileSystem.listDirectory(disk.resolvePath(directory))) {
    const path = `${directory}/${entry.name}`;
    if (entry.kind === 'file') tree[path] = await disk.readText(path);
    else Object.assign(tree, { [path]: null }, await readTree(workspace, path));
  }
  return tree;
}

test('undoing everything restores every file', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat());
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
      const workspace = await startWorkspace(FILES);
      for (const [stepIndex, [actionName, pathIndex]] of steps.entries()) {
        const paths = Object.keys(await readTree(workspace, 'src')).filter(
          (path) => path.endsWith('.rs') && path !== MAIN,
        );
        const path = paths[pathIndex % paths.length]!;
        await ACTIONS[actionName]!(workspace, path, `src/step${stepIndex}/mod.rs`);
      }

      for (let count = workspace.getTab(MAIN).undoStack.length; count > 0; count--) {
        await workspace.undoIn(MAIN);
      }
      await workspace.saveAll();

      expect(await readTree(workspace, 'src')).toEqual(FILES);
    }),
  );
});
