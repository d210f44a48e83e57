import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';

import { AppIdentity } from '../about/AppIdentity';
import { RequirementsCard } from './RequirementsCard';
import { SetupFailureCard } from './SetupFailureCard';
import { SetupFooter } from './SetupFooter';

export function SetupScreen(): ReactNode {
  const phase = useAppStore('setup', (state) => state.phase);
  const requirements = useAppStore('setup', (state) => state.requirements);
  const startSetup = useAppStore('setup', (state) => state.startSetup);
  const isUpdate = useAppStore('settings', (state) => state.setupDone);

  useEffect(() => {
    void startSetup();
  }, [startSetup]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-xl grow self-center"
    >
      <View className="grow justify-center gap-6 p-6">
        <AppIdentity
          subtitle={isUpdate ? 'Updating the tools. Your projects are kept.' : 'Rust on your phone'}
        />
        {phase.name === 'failed' ? (
          <SetupFailureCard failure={phase.failure} />
        ) : (
          !isUpdate && requirements !== null && <RequirementsCard requirements={requirements} />
        )}
      </View>
      <View className="min-h-24 justify-center gap-2 px-6 pb-6">
        <SetupFooter phase={phase} isUpdate={isUpdate} />
      </View>
    </ScrollView>
  );
}
