import { createFakeServices } from '@dev/fake/createFakeServices';
import storedRecord from '@tests/fixtures/stored-data/v2/breakpoints.json';
import { AREA_SOURCE, createDebugFixture } from '@tests/support/debugFixture';
import { respondToDialog, startTestApp } from '@tests/support/testApp';

import { selectBreakpoints } from './breakpointsStore';

async function createBreakpoint() {
  const fixture = await createDebugFixture(createFakeServices());
  const { stores, project } = fixture;
  fixture.setBreakpoint(3);
  const listBreakpoints = () => selectBreakpoints(stores.breakpoints.getState(), project.id);
  return { ...fixture, listBreakpoints, openFiles: stores.openFiles.getState() };
}

test('a second toggle removes the breakpoint and its marker', async () => {
  const { stores, fileId, listBreakpoints, listMarkers } = await createBreakpoint();

  stores.breakpoints.getState().toggleBreakpoint({ fileId, line: 3 });

  expect([...listBreakpoints(), ...listMarkers()]).toEqual([]);
});

test.each([
  ['above it', 0, 4],
  ['before its code', AREA_SOURCE.indexOf('let height'), 4],
  ['after its code', AREA_SOURCE.indexOf('4;') + 2, 3],
])('a breakpoint stays with its code at a line break %s', async (_name, offset, expectedLine) => {
  const { insertText, listBreakpoints, listMarkers } = await createBreakpoint();

  insertText(offset, '\n');
  await Promise.resolve();

  expect(listBreakpoints()).toMatchObject([{ line: expectedLine }]);
  expect(listMarkers()).toEqual([{ kind: 'breakpoint', line: expectedLine }]);
});

test('discarding an edit moves a breakpoint back', async () => {
  const fixture = await createBreakpoint();
  fixture.insertText(0, '\n');

  const closing = fixture.openFiles.closeFile(fixture.fileId);
  await respondToDialog(fixture, 'discard');
  await closing;

  expect(fixture.listBreakpoints()).toMatchObject([{ line: 3 }]);
});

test('a breakpoint in a closed file follows the move of its directory', async () => {
  const { openFiles, fileId, directory, listBreakpoints } = await createBreakpoint();
  await openFiles.closeFile(fileId);

  await openFiles.applyFileOperations([
    { type: 'rename', path: `${directory}/src`, newPath: `${directory}/code` },
  ]);

  expect(listBreakpoints()).toMatchObject([{ path: 'code/main.rs', line: 3 }]);
});

test('deleting a file deletes its breakpoints', async () => {
  const { openFiles, directory, listBreakpoints } = await createBreakpoint();

  await openFiles.applyFileOperations([{ type: 'delete', path: `${directory}/src/main.rs` }]);

  expect(listBreakpoints()).toEqual([]);
});

test('a breakpoint survives a restart', async () => {
  const { services, project, dispose, listBreakpoints } = await createBreakpoint();
  await dispose();

  const { stores } = await startTestApp(services);

  expect(selectBreakpoints(stores.breakpoints.getState(), project.id)).toEqual(listBreakpoints());
});

test('the stored fixture opens whole', async () => {
  const services = createFakeServices();
  await services.keyValue.setItem('breakpoints/project1', JSON.stringify(storedRecord));

  const { breakpoints } = (await startTestApp(services)).stores;

  expect(selectBreakpoints(breakpoints.getState(), 'project1')).toEqual(
    storedRecord.data.breakpoints,
  );
});
