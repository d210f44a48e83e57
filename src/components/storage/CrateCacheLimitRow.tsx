import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { CRATE_CACHE_LIMITS_GB } from '@/lib/model/settings';

import { ControlRow } from '../settings/ControlRow';
import { SegmentedControl } from '../ui/SegmentedControl';

const TITLE = 'Limit for compiled crates';
const LIMIT_OPTIONS = CRATE_CACHE_LIMITS_GB.map((value) => ({ value, label: `${value} GB` }));

export function CrateCacheLimitRow(): ReactNode {
  return (
    <ControlRow title={TITLE}>
      <SegmentedControl
        label={TITLE}
        options={LIMIT_OPTIONS}
        {...useSetting('crateCacheLimitGb')}
      />
    </ControlRow>
  );
}
