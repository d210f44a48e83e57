import { debounce } from 'es-toolkit';
import { useEffect } from 'react';

import { findTests, type TestItem } from '@/lib/cargo/findTests';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { type GutterMarker, setGutterMarkers } from '@/lib/editor/decorations';
import type { AppStores } from '@/stores/createAppStores';
import { findProject } from '@/stores/projects/ProjectsState';

import { useApp, useAppStore } from './useApp';

/** The scan reads the whole file, so it is debounced. Markers are mapped through edits. */
const SCAN_DELAY_MS = 800;

/** Scanning a longer file would delay the next keystroke for more than 100 ms. */
const MAX_SCANNED_LENGTH = 300_000;

function runTestItem(
  stores: AppStores,
  fileId: string,
  { kind, itemPath }: TestItem,
  commandKind: 'test' | 'debug',
): void {
  const file = stores.openFiles.getState().files[fileId];
  const project = file && findProject(stores.projects.getState(), file.projectId);
  if (!project) return;
  const scope = { kind, filePath: file.path, itemPath };
  void stores.runTargets.getState().startCommand(project, { kind: commandKind, scope });
}

function createTestMarkers(stores: AppStores, file: OpenFile): GutterMarker[] {
  if (file.content.length > MAX_SCANNED_LENGTH) return [];
  return findTests(file.content.toString()).map((item) => ({
    offset: file.content.line(item.line + 1).from,
    kind: 'run',
    label: item.kind === 'module' ? `Run tests in ${item.name}` : `Run test ${item.name}`,
    onPress: () => runTestItem(stores, file.id, item, 'test'),
    onLongPress: () => runTestItem(stores, file.id, item, 'debug'),
  }));
}

/** Keeps a gutter button on each test and test module of the active file. */
export function useTestMarkers(): void {
  const { stores } = useApp();
  const fileId = useAppStore('openFiles', (state) => state.activeFileId);

  useEffect(() => {
    function updateMarkers(): void {
      const { files, dispatchTransaction } = stores.openFiles.getState();
      const file = fileId === null ? undefined : files[fileId];
      if (file === undefined || file.isReadOnly || !file.path.endsWith('.rs')) return;
      dispatchTransaction(file.id, setGutterMarkers('tests', createTestMarkers(stores, file)));
    }

    const scheduleUpdate = debounce(updateMarkers, SCAN_DELAY_MS);
    const unsubscribe = stores.openFiles.getState().onFileEvent(({ type, file }) => {
      if (file.id === fileId && (type === 'changed' || type === 'renamed')) scheduleUpdate();
    });
    scheduleUpdate();
    return () => {
      scheduleUpdate.cancel();
      unsubscribe();
    };
  }, [stores, fileId]);
}
