import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { type CrateChoice, readCratePage } from '@/api/crates/readCratePage';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useBackHandler } from '@/hooks/useBackHandler';
import { describeError } from '@/lib/errors';
import type { PackageTarget } from '@/stores/cargo/dependencyEditActions';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CrateForm } from './CrateForm';

interface CratePageProps {
  target: PackageTarget;
  choice: CrateChoice;
  onBack: () => void;
  onSaved: () => void;
}

export function CratePage({ target, choice, onBack, onSaved }: CratePageProps): ReactNode {
  const { system } = useApp();
  const { cargoPackage } = target;
  const page = useAsyncValue(
    useCallback(() => readCratePage(system, cargoPackage, choice), [system, cargoPackage, choice]),
  );
  useBackHandler(true, onBack);

  return (
    <>
      <View className="flex-row items-center py-1 pr-4 pl-1">
        <IconButton icon={arrowLeftLine} label="Back to the list" onPress={onBack} />
        <Text role="heading" variant="header" className="flex-1">
          {choice.name}
        </Text>
      </View>
      {page.status === 'loading' && <LoadingState message={`Looking up ${choice.name}…`} />}
      {page.status === 'failed' && (
        <View className="px-4">
          <Notice tone="error" message={describeError(page.error)}>
            <Button label="Retry" variant="ghost" size="medium" onPress={page.reloadValue} />
          </Notice>
        </View>
      )}
      {page.status === 'loaded' && (
        <CrateForm
          {...page.value}
          target={target}
          dependency={choice.dependency}
          onSaved={onSaved}
        />
      )}
    </>
  );
}
