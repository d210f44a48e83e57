import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ERROR_REPORT_NOTE, ReportSection } from '../about/ReportSection';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface ErrorScreenProps {
  message: string;
  reportText: string;
  actionLabel: string;
  onAction: () => void;
}

/** Needs no store, route or `AppFrame`, since the error can be in any of them. */
export function ErrorScreen({
  message,
  reportText,
  actionLabel,
  onAction,
}: ErrorScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <SafeAreaProvider>
        <SafeAreaView style={{ flex: 1 }}>
          <View className="min-h-13 justify-center border-b border-border px-4">
            <Text role="heading" variant="title">
              Something went wrong
            </Text>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="w-full max-w-2xl self-center py-4"
          >
            <View className="px-4">
              <Notice tone="error" message={message} />
            </View>
            <ReportSection reportText={reportText} note={ERROR_REPORT_NOTE} />
          </ScrollView>
          <View className="border-t border-border p-3">
            <Button
              label={actionLabel}
              className="w-full max-w-2xl self-center"
              onPress={onAction}
            />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </View>
  );
}
