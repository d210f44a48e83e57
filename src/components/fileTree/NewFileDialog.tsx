import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import type { DeclarationPlan } from '@/lib/modules/planDeclarations';
import { getBaseName, getParentDirectory } from '@/lib/paths';

import { PromptDialog } from '../ui/PromptDialog';
import { SwitchRow } from '../ui/SwitchRow';

interface NewFileDialogProps {
  directory: string;
  describeDirectory: (directory: string) => string;
  onClose: () => void;
}

/** Asks for a name, and offers the `mod` line once that is the name of a module's file. */
export function NewFileDialog({
  directory,
  describeDirectory,
  onClose,
}: NewFileDialogProps): ReactNode {
  const { createFile, planNewModule } = useApp().stores.fileTree.getState();
  const latestName = useRef('');
  const [plan, setPlan] = useState<DeclarationPlan | null>(null);
  const [declaresModule, setDeclaresModule] = useState(true);

  async function updatePlan(name: string): Promise<void> {
    latestName.current = name;
    // Create reports a name that is not valid.
    const newPlan = await planNewModule(directory, name).catch(() => null);
    if (latestName.current === name) setPlan(newPlan);
  }

  return (
    <PromptDialog
      title="New file"
      label="File name"
      placeholder="parser.rs"
      hint={describeDirectory(
        plan && declaresModule ? getParentDirectory(plan.modulePath) : directory,
      )}
      confirmLabel="Create"
      onChangeText={(name) => void updatePlan(name)}
      onSubmit={(name) => createFile(directory, name, { declaresModule })}
      onClose={onClose}
    >
      {plan && (
        <View className="-mx-4 border-t border-border">
          <SwitchRow
            title="Add as a module"
            subtitle={`“${plan.replacements[0].insert.trim()}” in ${getBaseName(plan.replacements[0].path)}`}
            value={declaresModule}
            onChange={setDeclaresModule}
          />
        </View>
      )}
    </PromptDialog>
  );
}
