import imageLine from '@iconify-icons/ri/image-line';
import { fromByteArray } from 'base64-js';
import { type ReactNode, useCallback, useState } from 'react';
import { Image, View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';

import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';

export function IconField({ project }: { project: Project }): ReactNode {
  const { readIcon, chooseIcon, removeIcon } = useApp().stores.packaging.getState();
  const [changeError, setChangeError] = useState<string>();
  const icon = useAsyncValue(
    useCallback(async () => {
      const bytes = await readIcon(project);
      return bytes && `data:image/png;base64,${fromByteArray(bytes)}`;
    }, [readIcon, project]),
  );
  const iconUri = icon.status === 'loaded' ? icon.value : null;

  async function changeIcon(applyChange: (project: Project) => Promise<void>): Promise<void> {
    try {
      await applyChange(project);
      setChangeError(undefined);
      icon.reloadValue();
    } catch (error) {
      setChangeError(describeError(error));
    }
  }

  return (
    <Field
      label="Icon"
      hint="Optional. A square PNG, such as 512 by 512."
      error={changeError ?? (icon.status === 'failed' ? describeError(icon.error) : undefined)}
    >
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="size-14 items-center justify-center overflow-hidden rounded-xl border border-border bg-surface">
          {iconUri === null ? (
            <Icon icon={imageLine} />
          ) : (
            <Image aria-label="App icon" source={{ uri: iconUri }} className="size-14" />
          )}
        </View>
        <Button
          label="Choose icon"
          variant="outline"
          size="medium"
          onPress={() => void changeIcon(chooseIcon)}
        />
        {(iconUri !== null || icon.status === 'failed') && (
          <Button
            label="Remove"
            accessibilityLabel="Remove icon"
            variant="ghost"
            size="medium"
            onPress={() => void changeIcon(removeIcon)}
          />
        )}
      </View>
    </Field>
  );
}
