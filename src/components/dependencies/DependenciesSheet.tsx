import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import type { DependencyRequest } from '@/lib/cargo/dependencyRequest';
import { selectProjectPackage } from '@/lib/cargo/runTarget';
import type { CargoDependency, CargoWorkspace } from '@/lib/cargo/workspace';
import type { Project } from '@/lib/model/project';
import { selectConfiguration } from '@/stores/cargo/runTargetsStore';

import { PackageChips } from '../run/PackageChips';
import { WorkspaceLoader } from '../run/WorkspaceLoader';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { AddDependencyForm } from './AddDependencyForm';
import { DependencyRow } from './DependencyRow';
import { OfflineDownload } from './OfflineDownload';

interface DependencyEditorProps {
  project: Project;
  workspace: CargoWorkspace;
  onChange: () => void;
}

function DependencyEditor({ project, workspace, onChange }: DependencyEditorProps): ReactNode {
  const { dependencies, feedback, runTargets } = useApp().stores;
  const [packageName, setPackageName] = useState(
    selectConfiguration(runTargets.getState(), project.id).packageName,
  );
  const cargoPackage = selectProjectPackage(project, workspace, packageName);
  const formViewRef = useRef<View>(null);
  const dependencyCount = cargoPackage.dependencies.length;

  async function addDependency(request: DependencyRequest): Promise<void> {
    try {
      await dependencies.getState().addDependency(project, cargoPackage, request).finally(onChange);
    } catch (error) {
      // The form shows the error beside its field, unless the sheet has been closed meanwhile.
      if (formViewRef.current !== null) throw error;
      feedback.getState().reportError(`Cannot add ${request.crate}`, error);
    }
  }

  async function removeDependency(dependency: CargoDependency): Promise<void> {
    const isConfirmed = await feedback.getState().requestConfirmation({
      title: `Remove “${dependency.name}”?`,
      message: 'Its entry is deleted from Cargo.toml. Code that uses it will no longer build.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await dependencies.getState().removeDependency(project, cargoPackage, dependency);
    } catch (error) {
      feedback.getState().reportError(`Cannot remove ${dependency.name}`, error);
    }
    onChange();
  }

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View ref={formViewRef} className="gap-6 px-4 pt-4">
        <PackageChips
          workspace={workspace}
          selectedName={cargoPackage.name}
          onSelect={setPackageName}
        />
        <AddDependencyForm
          onAdd={addDependency}
          onCancel={() => void dependencies.getState().stopOperations(project.id)}
        />
      </View>
      <Section
        title="In Cargo.toml"
        footer={dependencyCount === 0 ? 'No dependencies yet. Add one by its name.' : undefined}
      >
        {cargoPackage.dependencies.map((dependency) => (
          <DependencyRow
            key={[dependency.name, dependency.kind, dependency.platform].join()}
            dependency={dependency}
            onRemove={() => void removeDependency(dependency)}
          />
        ))}
      </Section>
      {dependencyCount > 0 && <OfflineDownload key={dependencyCount} project={project} />}
    </BottomSheetScrollView>
  );
}

interface DependenciesSheetProps {
  project: Project;
  isOpen: boolean;
  onClose: () => void;
}

export function DependenciesSheet({ project, isOpen, onClose }: DependenciesSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} isTall title="Dependencies" onClose={onClose}>
      <WorkspaceLoader projectId={project.id}>
        {(workspace, reloadWorkspace) => (
          <DependencyEditor project={project} workspace={workspace} onChange={reloadWorkspace} />
        )}
      </WorkspaceLoader>
    </Sheet>
  );
}
