import fileZipLine from '@iconify-icons/ri/file-zip-line';
import folderLine from '@iconify-icons/ri/folder-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import type { StorageDocument } from '@/services/DocumentService';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { SourceFieldProps } from './AddProjectForm';

/** Android knows no MIME type for `.crate`, and providers disagree on that of `.tar.gz`. */
const ARCHIVE_MIME_TYPES = ['*/*'];

export function ImportSourceField({
  value: source,
  error,
  onChange,
}: SourceFieldProps<StorageDocument>): ReactNode {
  const { system, stores } = useApp();

  async function applyPick(pick: Promise<StorageDocument | null>): Promise<void> {
    try {
      const pickedSource = await pick;
      if (pickedSource !== null) onChange(pickedSource);
    } catch (pickError) {
      stores.feedback.getState().reportError('Cannot open the picker', pickError);
    }
  }

  return (
    <Field
      label="Source"
      hint="A folder, .zip, .tar.gz or .crate with a Cargo.toml. Build output is left out."
      error={error}
    >
      {source !== undefined && (
        <Card className="flex-row items-center gap-3 p-3">
          <Icon icon={source.isDirectory ? folderLine : fileZipLine} tone="accent" />
          <Text variant="mono" className="flex-1">
            {source.name}
          </Text>
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Choose folder"
          icon={folderLine}
          variant="outline"
          className="grow"
          onPress={() => void applyPick(system.documents.pickDirectory())}
        />
        <Button
          label="Choose archive"
          icon={fileZipLine}
          variant="outline"
          className="grow"
          onPress={() => void applyPick(system.documents.pickFile(ARCHIVE_MIME_TYPES))}
        />
      </View>
    </Field>
  );
}
