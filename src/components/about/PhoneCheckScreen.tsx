import externalLinkLine from '@iconify-icons/ri/external-link-line';
import { openSettings } from 'expo-linking';
import { type ReactNode, useCallback } from 'react';
import { ScrollView } from 'react-native';

import { AUTOMATIC_CHECKS } from '@/api/device/phoneCheck/phoneChecks';
import { describePhone, formatPhoneReport } from '@/api/device/phoneCheck/phoneReport';
import { SCREEN_OFF_CHECK } from '@/api/device/phoneCheck/screenOffCheck';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';

import { StackScreen } from '../layout/StackScreen';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { PhoneCheckRow } from './PhoneCheckRow';
import { ReportSection } from './ReportSection';

function PhoneReport(): ReactNode {
  const { system } = useApp();
  const results = useAppStore('phoneCheck', (state) => state.results);
  const description = useAsyncValue(useCallback(() => describePhone(system), [system]));
  if (description.status !== 'loaded') return null;
  return (
    <ReportSection
      reportText={formatPhoneReport(description.value, results)}
      note="Nothing is sent anywhere. The report has none of your code or keys."
    />
  );
}

export function PhoneCheckScreen(): ReactNode {
  const { stores } = useApp();
  const { runAutomaticChecks, runScreenOffCheck, stopChecks } = stores.phoneCheck.getState();
  const currentCheck = useAppStore('phoneCheck', (state) => state.pendingChecks.at(0));
  const waitCause = useAppStore('phoneCheck', (state) => state.waitCause);
  const isRunning = currentCheck !== undefined;

  function openAppInfo(): void {
    openSettings().catch((error: unknown) => {
      stores.feedback.getState().reportError('Cannot open app info', error);
    });
  }

  return (
    <StackScreen
      title="Check this phone"
      actions={
        isRunning && <Button label="Stop" variant="ghost" size="medium" onPress={stopChecks} />
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-2xl self-center pb-8"
      >
        <Section title="Tools" footer="The last check downloads one small crate from crates.io.">
          <Row
            title="Run checks"
            subtitle={waitCause === null ? undefined : `Waiting for ${waitCause}`}
            tone="accent"
            isDisabled={isRunning}
            onPress={() => void runAutomaticChecks()}
          />
          {AUTOMATIC_CHECKS.map((check) => (
            <PhoneCheckRow key={check.title} check={check} />
          ))}
        </Section>
        <Section title="Long builds">
          <Row
            title="Start screen-off check"
            subtitle="Then unplug the phone, and turn its screen off for more than a minute"
            tone="accent"
            isDisabled={isRunning}
            onPress={() => void runScreenOffCheck()}
          />
          <PhoneCheckRow check={SCREEN_OFF_CHECK} />
          <Row
            title="App info"
            subtitle="Battery use and network access, in Android’s settings"
            trailing={<Icon icon={externalLinkLine} />}
            onPress={openAppInfo}
          />
        </Section>
        <PhoneReport />
      </ScrollView>
    </StackScreen>
  );
}
