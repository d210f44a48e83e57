import { union, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Field } from '../ui/Field';
import { ToggleChip } from '../ui/ToggleChip';

const PERMISSION_LABELS = new Map([
  ['android.permission.INTERNET', 'Internet'],
  ['android.permission.ACCESS_NETWORK_STATE', 'Network state'],
  ['android.permission.VIBRATE', 'Vibration'],
  ['android.permission.CAMERA', 'Camera'],
  ['android.permission.RECORD_AUDIO', 'Microphone'],
  ['android.permission.ACCESS_COARSE_LOCATION', 'Approximate location'],
  ['android.permission.POST_NOTIFICATIONS', 'Notifications'],
]);

interface PermissionsFieldProps {
  value: string[];
  onChange: (permissions: string[]) => void;
}

export function PermissionsField({ value, onChange }: PermissionsFieldProps): ReactNode {
  // A permission that only Cargo.toml names keeps its chip when it is unchecked.
  const [permissions] = useState(() => union([...PERMISSION_LABELS.keys()], value));
  return (
    <Field
      label="Permissions"
      hint="For the camera, microphone, location and notifications, the app must also ask its user."
    >
      <View className="flex-row flex-wrap gap-x-2">
        {permissions.map((name) => (
          <ToggleChip
            key={name}
            role="checkbox"
            label={PERMISSION_LABELS.get(name) ?? name.replace('android.permission.', '')}
            isChecked={value.includes(name)}
            onPress={() => onChange(xor(value, [name]))}
          />
        ))}
      </View>
    </Field>
  );
}
