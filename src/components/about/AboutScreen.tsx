import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { ScrollView } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import { APP_VERSION } from '@/lib/appVersion';

import { StackScreen } from '../layout/StackScreen';
import { AsyncContent } from '../ui/AsyncContent';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AppIdentity } from './AppIdentity';
import { HelpSection } from './HelpSection';
import { LearnCreditsSection } from './LearnCreditsSection';
import { TroubleshootingSection } from './TroubleshootingSection';

const APP_LICENSES = [
  { name: 'React Native, Expo, CodeMirror, xterm.js', license: 'MIT' },
  { name: 'IBM Plex', license: 'SIL Open Font License 1.1' },
  { name: 'Remix Icon, Apache Commons', license: 'Apache-2.0' },
  { name: 'Zstandard, zstd-jni', license: 'BSD-3-Clause, BSD-2-Clause' },
];

export function AboutScreen(): ReactNode {
  const { toolchain } = useApp().system;
  const reinstallToolchain = useAppStore('setup', (state) => state.reinstallToolchain);
  const loadTools = useCallback(
    async () => ({
      tools: await toolchain.getToolVersions(),
      isBundled: (await toolchain.getBundle()) !== null,
    }),
    [toolchain],
  );

  return (
    <StackScreen title="About">
      <AsyncContent subject="tool versions" loadValue={loadTools}>
        {({ tools, isBundled }) => (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="w-full max-w-2xl self-center py-8"
          >
            <AppIdentity subtitle={`Version ${APP_VERSION}`} />
            <Section title="Tools">
              {tools.map(({ name, version }) => (
                <Row
                  key={name}
                  title={name}
                  trailing={
                    <Text selectable variant="mono" tone="mutedForeground">
                      {version}
                    </Text>
                  }
                />
              ))}
              {isBundled && (
                <Row
                  title="Reinstall tools"
                  tone="accent"
                  onPress={() => void reinstallToolchain()}
                />
              )}
            </Section>
            <TroubleshootingSection />
            <HelpSection />
            <Section title="Licenses">
              {isBundled && (
                <Row
                  title="Tool licenses"
                  subtitle="Rust, git and the other bundled packages"
                  trailing={<Icon icon={arrowRightSLine} />}
                  onPress={() => router.navigate('/licenses')}
                />
              )}
              {APP_LICENSES.map(({ name, license }) => (
                <Row key={name} title={name} subtitle={license} />
              ))}
            </Section>
            <LearnCreditsSection />
          </ScrollView>
        )}
      </AsyncContent>
    </StackScreen>
  );
}
