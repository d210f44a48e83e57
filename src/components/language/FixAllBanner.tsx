import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { findAutomaticFix, isCompileError } from '@/lib/language/automaticFixes';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function FixAllBanner({ problems }: { problems: readonly Diagnostic[] }): ReactNode {
  const fixAllProblems = useAppStore('problems', (state) => state.fixAllProblems);
  const isFixingAll = useAppStore('problems', (state) => state.isFixingAll);
  const fixCount = problems.filter((problem) => findAutomaticFix(problem) !== undefined).length;
  if (fixCount === 0 || problems.some(isCompileError)) return null;
  return (
    <Notice
      variant="banner"
      tone="info"
      message={`${formatCount(fixCount, 'problem')} can be fixed for you.`}
    >
      <Button
        label="Fix all"
        variant="ghost"
        size="medium"
        isBusy={isFixingAll}
        onPress={() => void fixAllProblems()}
      />
    </Notice>
  );
}
