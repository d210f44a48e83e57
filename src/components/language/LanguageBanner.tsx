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
  // Unlike the other banners it is no news, so it gives its three lines to the code.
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

/** Nothing is downloaded unasked: a half-typed crate name can belong to a stranger's crate. */
function DependenciesBanner({ project }: { project: Project }): ReactNode {
  const { stores } = useApp();
  const [isDownloading, startDownload] = useTransition();

  async function downloadDependencies(): Promise<void> {
    try {
      await stores.openFiles.getState().saveProjectFiles(project.id);
      await stores.dependencies.getState().downloadDependencies(project);
    } catch (error) {
      stores.feedback.getState().reportError('Cannot download', error);
      // With the registry's index that cargo now has, a check can show the reason on its line.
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
  // When the server cannot load the manifest, it finds every file in no crate.
  return isUnlinked && statusMessage === null ? <UnlinkedFileBanner path={path} /> : null;
}
