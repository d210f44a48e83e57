import { useEffect } from 'react';

import { type Mark, setMarks } from '@/lib/editor/decorations';
import type { OwnershipEvent } from '@/lib/ownership/OwnershipReport';

import { useEditor } from '../editor/useEditor';

const MARK_SOURCE = 'ownership';

/** Highlights the code of `event`, and more faintly the other code that its sentence refers to. */
export function useEventMarks({ range, relatedRanges }: OwnershipEvent): void {
  const editor = useEditor();
  useEffect(() => {
    const marks: Mark[] = [
      ...relatedRanges.map((related): Mark => ({ ...related, style: { background: 'match' } })),
      { ...range, style: { background: 'activeMatch' } },
    ];
    editor.dispatchTransaction(setMarks(MARK_SOURCE, marks));
    return () => editor.dispatchTransaction(setMarks(MARK_SOURCE, []));
  }, [editor, range, relatedRanges]);
}
