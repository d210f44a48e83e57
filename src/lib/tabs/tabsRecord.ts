import { z } from 'zod';

import { createId } from '@/lib/createId';
import { applyViewUpdate, findView } from '@/lib/documents/fileViews';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetAtPosition } from '@/lib/documents/positions';
import type { TextPosition } from '@/lib/model/position';
import { getRelativePath } from '@/lib/paths';

import { reconcileTabs, type TabSession } from './reconcileTabs';
import { PAGE_KINDS, type Tab } from './Tab';
import { activateTab, EMPTY_TAB_LAYOUT, putTab } from './TabLayout';

/** The defaults describe the tabs of a record that has `activePath`. */
const storedTabSchema = z.object({
  kind: z.enum(['code', ...PAGE_KINDS]).default('code'),
  /** Relative to the project's directory, so that it survives its rename. */
  path: z.string().nullable(),
  address: z.string().default(''),
  cursorLine: z.int(),
  cursorCol: z.int(),
  paneIndex: z.int().min(0).max(1).default(0),
  isActive: z.boolean().default(false),
});

export const tabsRecordSchema = z
  .object({
    tabs: z.array(storedTabSchema),
    focusedPaneIndex: z.int().default(0),
    /** Only in a legacy record without panes, whose tabs have no `isActive`. */
    activePath: z.string().nullish(),
  })
  .transform(({ tabs, focusedPaneIndex, activePath }) => ({
    tabs: tabs.map((tab) => ({ ...tab, isActive: tab.isActive || tab.path === activePath })),
    focusedPaneIndex,
  }));

export type TabsRecord = z.infer<typeof tabsRecordSchema>;

type StoredTab = TabsRecord['tabs'][number];

export function createTabsRecord(
  { files, layout }: TabSession,
  projectDirectory: string,
): TabsRecord {
  const filesById = new Map<string | null, OpenFile>(files.map((file) => [file.id, file]));
  const tabs = layout.panes.flatMap((pane, paneIndex) =>
    pane.tabs.map((tab): StoredTab => {
      const file = filesById.get(tab.fileId);
      const view = findView(file, tab.id);
      return {
        kind: tab.kind,
        path: file === undefined ? null : getRelativePath(projectDirectory, file.path),
        address: tab.kind === 'code' ? '' : tab.address,
        cursorLine: view?.cursorLine ?? 0,
        cursorCol: view?.cursorCol ?? 0,
        paneIndex,
        isActive: tab.id === pane.activeTabId,
      };
    }),
  );
  return { tabs, focusedPaneIndex: layout.focusedPaneIndex };
}

/** No open file has this id, so `reconcileTabs` closes the tabs that refer to it. */
const MISSING_FILE_ID = '';

function restoreTab({ kind, path, address }: StoredTab, fileId = MISSING_FILE_ID): Tab {
  const id = createId();
  if (kind === 'code') return { id, kind, fileId };
  return { id, kind, fileId: path === null ? null : fileId, address };
}

function restoreCursor(file: OpenFile, [viewId, cursor]: [string, TextPosition]): OpenFile {
  const view = findView(file, viewId);
  if (view === undefined) return file;
  const selection = { anchor: getOffsetAtPosition(file.content, cursor) };
  return applyViewUpdate(file, { viewId, transaction: view.editorState.update({ selection }) });
}

/** Arranges `files` as `record` describes. A file that it does not name gets a tab at the end. */
export function restoreTabSession(
  record: TabsRecord,
  files: readonly OpenFile[],
  projectDirectory: string,
): TabSession {
  const fileIdsByPath = new Map<string | null, string>(
    files.map(({ id, path }) => [getRelativePath(projectDirectory, path), id]),
  );
  const cursorsByTabId = new Map<string, TextPosition>();
  let layout = EMPTY_TAB_LAYOUT;
  for (const storedTab of record.tabs) {
    const tab = restoreTab(storedTab, fileIdsByPath.get(storedTab.path));
    layout = putTab(layout, tab, storedTab.paneIndex);
    if (storedTab.isActive) layout = activateTab(layout, tab.id);
    cursorsByTabId.set(tab.id, { line: storedTab.cursorLine, column: storedTab.cursorCol });
  }
  const focusedPane = layout.panes[record.focusedPaneIndex];
  if (focusedPane !== undefined) layout = activateTab(layout, focusedPane.activeTabId);

  const session = reconcileTabs({ files, layout });
  const cursors = [...cursorsByTabId];
  return { ...session, files: session.files.map((file) => cursors.reduce(restoreCursor, file)) };
}
