import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { useApp, useAppStore } from '@/hooks/useApp';
import { selectReplaceableFiles } from '@/stores/search/projectSearchStore';

import { Button } from '../ui/Button';
import { Input } from '../ui/Input';

export function ProjectReplaceRow({ hasKeys }: { hasKeys: boolean }): ReactNode {
  const { setReplacement, replaceAllMatches } = useApp().stores.projectSearch.getState();
  const replacement = useAppStore('projectSearch', (state) => state.replacement);
  const isReplacing = useAppStore('projectSearch', (state) => state.isReplacing);
  const hasFiles = useAppStore(
    'projectSearch',
    (state) => selectReplaceableFiles(state).length > 0,
  );
  useKeyLayer({ 'Ctrl+Enter': () => void replaceAllMatches() }, { isEnabled: hasKeys });
  return (
    <View className="flex-row items-center gap-2 border-b border-border px-3 py-1">
      <Input
        label="Replacement"
        placeholder="Replace with"
        isMonospace
        className="flex-1"
        value={replacement}
        onChangeText={setReplacement}
      />
      <Button
        label="Replace all"
        size="medium"
        isDisabled={!hasFiles}
        isBusy={isReplacing}
        onPress={() => void replaceAllMatches()}
      />
    </View>
  );
}
