import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { PackageFormValues } from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';

import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { AssetsField } from './AssetsField';
import { PermissionsField } from './PermissionsField';

const ORIENTATION_OPTIONS = [
  { value: 'unspecified', label: 'Any' },
  { value: 'portrait', label: 'Portrait' },
  { value: 'sensorLandscape', label: 'Landscape' },
] as const;

interface MorePackageOptionsProps {
  project: Project;
  control: Control<PackageFormValues>;
}

export function MorePackageOptions({ project, control }: MorePackageOptionsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { field: orientation } = useController({ control, name: 'orientation' });
  const { field: permissions } = useController({ control, name: 'permissions' });
  const hasOrientationOption = ORIENTATION_OPTIONS.some(({ value }) => value === orientation.value);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="-my-2 min-h-11 flex-row items-center gap-1.5 active:opacity-60"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="label" tone="accent">
          More options
        </Text>
        <Icon icon={isExpanded ? arrowDownSLine : arrowRightSLine} size={18} tone="accent" />
      </Pressable>
      {isExpanded && (
        <>
          <Field
            label="Orientation"
            hint={hasOrientationOption ? undefined : `Cargo.toml sets “${orientation.value}”.`}
          >
            <SegmentedControl
              label="Orientation"
              options={ORIENTATION_OPTIONS}
              value={orientation.value}
              onChange={orientation.onChange}
            />
          </Field>
          <PermissionsField value={permissions.value} onChange={permissions.onChange} />
          <AssetsField project={project} />
        </>
      )}
    </>
  );
}
