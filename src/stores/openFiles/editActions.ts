import { Transaction, type TransactionSpec } from '@codemirror/state';

import { formatRustSource } from '@/api/rustfmt/formatRustSource';
import { applyTransaction } from '@/lib/documents/editHistory';
import { isFormattable } from '@/lib/documents/fileState';
import { findView } from '@/lib/documents/fileViews';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { replaceContent } from '@/lib/documents/replaceContent';
import { createDocument } from '@/lib/documents/textFormat';
import { UserError } from '@/lib/errors';
import { activateTab } from '@/lib/tabs/TabLayout';

import { type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';
import type { OpenFilesActions } from './OpenFilesStore';

export function createEditActions(
  context: OpenFilesContext,
): Pick<OpenFilesActions, 'dispatchTransaction' | 'formatFile'> {
  const { system, feedback, table } = context;

  function dispatchTransaction(
    fileId: string,
    input: Transaction | TransactionSpec,
    viewId?: string,
  ): void {
    const file = table.getFile(fileId);
    const view = viewId === undefined ? file : findView(file, viewId);
    if (file === undefined || view === undefined) return;
    const transaction = input instanceof Transaction ? input : view.editorState.update(input);
    if (file.isReadOnly && transaction.docChanged) return;
    if (viewId !== undefined && (transaction.docChanged || transaction.selection !== undefined)) {
      table.updateLayout(file.projectId, (layout) => activateTab(layout, viewId));
      dispatchTransaction(fileId, input);
    } else if (view.viewId === file.viewId) {
      table.applyUpdate({ file: applyTransaction(file, transaction, Date.now()), transaction });
    } else {
      table.updateOtherView(file, { viewId: view.viewId, transaction });
    }
  }

  async function applyRustfmt({ id, projectId, path, content }: OpenFile): Promise<void> {
    const projectDirectory = resolveProjectDirectory(context, projectId);
    const source = { projectDirectory, path, text: content.toString() };
    const formattedContent = createDocument(await formatRustSource(system, source));
    const file = table.getFile(id);
    if (file === undefined || formattedContent.eq(file.content)) return;
    if (file.content !== content) throw new UserError('the text changed while formatting');
    dispatchTransaction(id, replaceContent(file.editorState, formattedContent, 'format'));
  }

  return {
    dispatchTransaction,
    async formatFile(fileId) {
      const file = table.getFile(fileId);
      if (file === undefined || !isFormattable(file)) return false;
      try {
        await applyRustfmt(file);
        return true;
      } catch (error) {
        feedback.getState().reportError('Cannot format', error);
        return false;
      }
    },
  };
}
