import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AboutSection } from '../about/AboutSection';
import { IdentitySection } from '../git/IdentitySection';
import { ReleaseKeySection } from '../packaging/ReleaseKeySection';
import { StorageSection } from '../storage/StorageSection';
import { BackupSection } from '../transfer/BackupSection';
import { AppearanceSection } from './AppearanceSection';
import { EditorSection } from './EditorSection';

export function SettingsScreen(): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-2xl self-center pb-8"
    >
      <AppearanceSection />
      <EditorSection />
      <IdentitySection />
      <BackupSection />
      <ReleaseKeySection />
      <AboutSection />
      <StorageSection />
    </ScrollView>
  );
}
