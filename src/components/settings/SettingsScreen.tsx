import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppearanceSection } from './AppearanceSection';
import { EditorSection } from './EditorSection';

export function SettingsScreen(): ReactNode {
  return (
    <ScrollView contentContainerClassName="pb-8">
      <AppearanceSection />
      <EditorSection />
    </ScrollView>
  );
}
