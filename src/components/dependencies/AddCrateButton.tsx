import addLine from '@iconify-icons/ri/add-line';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { findMissingCrate } from '@/lib/crates/findMissingCrate';
import { getProblemLocation } from '@/lib/language/findAdjacentProblem';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { Button, type ButtonProps } from '../ui/Button';

interface AddCrateButtonProps extends Pick<ButtonProps, 'variant'> {
  diagnostic: Diagnostic;
}

/**
 * Opens the crate's page instead of adding it, since a misspelled name can match an unrelated
 * crate.
 */
export function AddCrateButton({ diagnostic, variant }: AddCrateButtonProps): ReactNode {
  const { stores } = useApp();
  const name = findMissingCrate(diagnostic);
  if (name === undefined) return null;
  const missingCrate = { name, filePath: getProblemLocation(diagnostic).path };
  return (
    <Button
      label="Add crate"
      accessibilityLabel={`Add crate ${name}`}
      icon={addLine}
      variant={variant}
      size="medium"
      className="self-start"
      onPress={() => {
        stores.languageTools.getState().closePanel();
        stores.dependencies.getState().openSheet({ missingCrate });
      }}
    />
  );
}
