import type { TestItemScope } from '@/lib/cargo/testTargets';
import { findGutterMarkers } from '@/lib/editor/decorations';
import { findValueHints } from '@/lib/editor/valueHints';
import type { BreakpointOptions } from '@/lib/model/breakpoint';
import type { StandInServices } from '@dev/StandInServices';

import { createRunFixture } from './runs';
import { waitUntil } from './waitUntil';

/** The fake gdb can debug it too. */
export const AREA_SOURCE = `fn main() {
    let width = 3;
    let height = 4;
    println!("area {}", width * height);
}
`;

/** Opens `src/main.rs` of a new project, and drives its debug session through the stores. */
export async function createDebugFixture<Services extends StandInServices>(
  services: Services,
  files: Record<string, string> = { 'src/main.rs': AREA_SOURCE },
) {
  const fixture = await createRunFixture(services, files);
  const { stores, project, directory } = fixture;
  const fileId = (await stores.openFiles.getState().openFile(`${directory}/src/main.rs`))!;
  const getEditorState = () => stores.openFiles.getState().files[fileId]!.editorState;
  const getWholeRange = () => ({ from: 0, to: getEditorState().doc.length });
  const getPause = () => stores.debugger.getState().pause;
  const listMarkers = () =>
    findGutterMarkers(getEditorState(), getWholeRange()).map(({ offset, kind }) => ({
      line: getEditorState().doc.lineAt(offset).number,
      kind,
    }));
  const setBreakpoint = (line: number, options: BreakpointOptions = {}) =>
    stores.breakpoints.getState().setBreakpoint({ fileId, line }, options);
  const startDebugging = async (scope?: TestItemScope) =>
    (await stores.runTargets.getState().startCommand(project, { kind: 'debug', scope }))!;
  const waitForLine = (line: number) =>
    waitUntil(() =>
      listMarkers().some((marker) => marker.kind === 'execution' && marker.line === line),
    );

  return {
    ...fixture,
    fileId,
    getPause,
    listMarkers,
    setBreakpoint,
    startDebugging,
    waitForLine,
    getActive: () => stores.debugger.getState().active!,
    listValueLabels: () =>
      findValueHints(getEditorState(), getWholeRange()).map(({ label }) => label.trim()),
    insertText: (from: number, insert: string) =>
      stores.openFiles.getState().dispatchTransaction(fileId, { changes: { from, insert } }),
    pauseAtLine: async (line: number) => {
      setBreakpoint(line);
      const runId = await startDebugging();
      await waitForLine(line);
      return runId;
    },
  };
}
