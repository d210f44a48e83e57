import { type ReactNode, useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getBaseName } from '@/lib/paths';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** For a Rust file that belongs to no crate, and so gets neither problems nor completions. */
export function UnlinkedFileBanner({ path }: { path: string }): ReactNode {
  const { declareModule, planDeclaration } = useApp().stores.fileTree.getState();
  const plan = useAsyncValue(useCallback(() => planDeclaration(path), [planDeclaration, path]));

  if (plan.status === 'loading') return null;
  if (plan.status === 'failed' || plan.value === null) {
    return (
      <Notice
        variant="banner"
        tone="info"
        message="This file is not part of the build, so it is not checked."
      />
    );
  }
  return (
    <Notice variant="banner" tone="info" message="This file needs a mod line to be compiled.">
      <Button
        label={`Add to ${getBaseName(plan.value.replacements[0].path)}`}
        variant="ghost"
        size="medium"
        className="max-w-1/2"
        onPress={() => void declareModule(path)}
      />
    </Notice>
  );
}
