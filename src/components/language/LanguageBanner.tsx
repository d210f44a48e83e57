import { type ReactNode, useTransition } from 'react';

import { MissingDependenciesError } from '@/api/lsp/check/checkProject';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import type { Project } from '@/lib/model/project';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { UnlinkedFileBanner } from './UnlinkedFileBanner';

function TrustBanner({ project }: { project: Project }): ReactNode {
  const requestTrust = useAppStore('projects', (state) => state.requestTrust);
  // This state is permanent, so the banner hides while the keyboard limits the code's height.
  if (useIsKeyboardOpen()) return null;
  return (
    <Notice
      variant="banner"
      tone="info"
      message="Code intelligence is off until you trust this project."
    >
      <Button
        label="Trust"
        variant="ghost"
        size="medium"
        onPress={() => void requestTrust(project.id)}
      />
    </Notice>
  );
}

/** Downloads only on request, because a half-typed crate name can match an unrelated crate. */
function DependenciesBanner({ project }: { project: Project }): ReactNode {
  const { stores } = useApp();
  const [isDownloading, startDownload] = useTransition();

  async function downloadDependencies(): Promise<void> {
    try {
      await stores.openFiles.getState().saveProjectFiles(project.id);
      await stores.dependencies.getState().downloadDependencies(project);
    } catch (error) {
      stores.feedback.getState().reportError('Cannot download', error);
      // The attempt updated the registry index, so a new check can locate the error in Cargo.toml.
      await stores.openFiles.getState().checkDiskChanges();
    }
  }

  return (
    <Notice variant="banner" tone="info" message="Code intelligence needs the dependencies.">
      <Button
        label="Download"
        accessibilityLabel="Download dependencies"
        variant="ghost"
        size="medium"
        isBusy={isDownloading}
        onPress={() => startDownload(downloadDependencies)}
      />
    </Notice>
  );
}

function RestartButton(): ReactNode {
  const restartServer = useAppStore('languageServer', (state) => state.restartServer);
  return <Button label="Restart" variant="ghost" size="medium" onPress={restartServer} />;
}

/** Says why code intelligence is not working, with the button that fixes it. */
export function LanguageBanner(): ReactNode {
  const project = useActiveProject();
  const status = useAppStore('languageServer', (state) => state.status);
  const statusMessage = useAppStore('languageServer', (state) => state.statusMessage);
  const needsDependencies = useAppStore(
    'diagnostics',
    (state) => state.checkError instanceof MissingDependenciesError,
  );
  const path = useAppStore('openFiles', (state) => selectActiveFile(state)?.path ?? '');
  const isUnlinked = useAppStore('diagnostics', (state) => state.unlinkedPaths.includes(path));

  if (project === undefined) return null;
  if (!project.isTrusted) return <TrustBanner project={project} />;
  if (status === 'stopped') {
    return (
      <Notice
        variant="banner"
        tone="error"
        title="Code intelligence stopped"
        message={statusMessage ?? ''}
      >
        <RestartButton />
      </Notice>
    );
  }
  if (status === 'paused') {
    return (
      <Notice
        variant="banner"
        tone="warning"
        title="Code intelligence paused"
        message="The phone is low on memory."
      >
        <RestartButton />
      </Notice>
    );
  }
  if (needsDependencies) return <DependenciesBanner project={project} />;
  // When the server cannot load the manifest, it reports every file as unlinked.
  return isUnlinked && statusMessage === null ? <UnlinkedFileBanner path={path} /> : null;
}
