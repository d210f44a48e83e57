import { Fragment, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { CrateChoice } from '@/api/crates/readCratePage';
import { useApp } from '@/hooks/useApp';
import { selectProjectPackage } from '@/lib/cargo/runTarget';
import { findOwningPackage } from '@/lib/cargo/testTargets';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { COMMON_CRATES } from '@/lib/crates/commonCrates';
import { isPastedDependencyText } from '@/lib/crates/parsePastedDependencies';
import type { Project } from '@/lib/model/project';
import type { DependenciesSheetRequest } from '@/stores/cargo/dependenciesStore';
import { selectConfiguration } from '@/stores/cargo/runTargetsStore';

import { PackageChips } from '../run/PackageChips';
import { TextField } from '../ui/TextField';
import { CratePage } from './CratePage';
import { CrateResults, ResultGroup } from './CrateResults';
import { DependencyList } from './DependencyList';
import { DependencyUpdateList } from './DependencyUpdateList';
import { OfflineDownload } from './OfflineDownload';
import { PastedDependencies } from './PastedDependencies';

const SUGGESTED_CRATES = COMMON_CRATES.slice(0, 8);

interface DependencyEditorProps extends DependenciesSheetRequest {
  project: Project;
  workspace: CargoWorkspace;
  onChange: () => void;
}

export function DependencyEditor({
  project,
  workspace,
  missingCrate,
  onChange,
}: DependencyEditorProps): ReactNode {
  const { runTargets } = useApp().stores;
  const [packageName, setPackageName] = useState(
    findOwningPackage(workspace, missingCrate?.filePath)?.name ??
      selectConfiguration(runTargets.getState(), project.id).packageName,
  );
  const [text, setText] = useState('');
  const [onlineQuery, setOnlineQuery] = useState<string>();
  const [choice, setChoice] = useState<CrateChoice | undefined>(missingCrate);
  const cargoPackage = selectProjectPackage(project, workspace, packageName);
  const target = { project, cargoPackage };
  const query = text.trim();

  function openCrate(crateChoice: CrateChoice): void {
    Keyboard.dismiss();
    setChoice(crateChoice);
  }

  function clearField(): void {
    Keyboard.dismiss();
    setText('');
  }

  function renderResults(): ReactNode {
    const resultProps = { query, onSelect: (name: string) => openCrate({ name }) };
    if (isPastedDependencyText(query)) {
      return (
        <PastedDependencies target={target} text={query} onChange={onChange} onAdded={clearField} />
      );
    }
    if (query !== '') {
      return (
        <CrateResults
          {...resultProps}
          isSearchingOnline={query === onlineQuery}
          onSearchOnline={() => setOnlineQuery(query)}
        />
      );
    }
    const dependencyCount = cargoPackage.dependencies.length;
    return (
      <>
        <DependencyList
          target={target}
          onSelect={(dependency) => openCrate({ name: dependency.name, dependency })}
          onChange={onChange}
        />
        {dependencyCount === 0 ? (
          <ResultGroup {...resultProps} title="Common crates" crates={SUGGESTED_CRATES} />
        ) : (
          <Fragment key={`${cargoPackage.id} ${dependencyCount}`}>
            <DependencyUpdateList target={target} onChange={onChange} />
            <OfflineDownload project={project} />
          </Fragment>
        )}
      </>
    );
  }

  if (choice !== undefined) {
    return (
      <CratePage
        target={target}
        choice={choice}
        onBack={() => setChoice(undefined)}
        onSaved={() => {
          setChoice(undefined);
          clearField();
          onChange();
        }}
      />
    );
  }
  return (
    <>
      <View className="gap-6 px-4 pt-4">
        <PackageChips
          workspace={workspace}
          selectedName={cargoPackage.name}
          onSelect={setPackageName}
        />
        <TextField
          label="Add a crate"
          placeholder="Name, purpose or a line to paste"
          value={text}
          // A single-line field would join the lines of pasted text.
          multiline
          className="max-h-32"
          returnKeyType="search"
          submitBehavior="blurAndSubmit"
          onChangeText={setText}
          onSubmitEditing={() => setOnlineQuery(query)}
        />
      </View>
      {renderResults()}
    </>
  );
}
