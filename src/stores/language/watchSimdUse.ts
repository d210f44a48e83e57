import { debounce, noop } from 'es-toolkit';

import { checkUsesSimd } from '@/api/lsp/AnalysisScope';
import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { System } from '@/api/System';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import { createEmitter } from '@/lib/emitter';
import { hasSimdReferenceNearChange } from '@/lib/language/simdUse';
import { isRustFile } from '@/lib/language/sourceFile';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';

/** A restart ends the open completion list, so it waits for a pause in typing. */
const SEARCH_DELAY_MS = 1_000;

export function listUnsavedSources(openFiles: OpenFilesStore, projectId: string): string[] {
  return selectProjectFiles(openFiles.getState(), projectId)
    .filter((file) => file.isDirty && isRustFile(file))
    .map((file) => file.content.toString());
}

/** Calls `listener` when the project first references `std::arch` or `std::simd`, saved or not. */
export function watchSimdUse(
  { system, openFiles }: { system: System; openFiles: OpenFilesStore },
  { projectId, projectDirectory }: AnalyzedProject,
  listener: () => void,
): Disposable {
  const useFound = createEmitter();
  const scheduleSearch = debounce(() => void searchProject().catch(noop), SEARCH_DELAY_MS);

  async function searchProject(): Promise<void> {
    const unsavedSources = listUnsavedSources(openFiles, projectId);
    if (await checkUsesSimd(system, projectDirectory, unsavedSources)) useFound.emitEvent();
  }

  return createDisposableStore(
    useFound.subscribe(listener),
    scheduleSearch.cancel,
    openFiles.getState().onDiskChange(scheduleSearch),
    openFiles.getState().onFileEvent((event) => {
      const isRecovered = event.type === 'opened' && event.file.isDirty;
      const isTyped = event.type === 'changed' && hasSimdReferenceNearChange(event.transaction);
      if (isRecovered || isTyped) scheduleSearch();
    }),
  );
}
