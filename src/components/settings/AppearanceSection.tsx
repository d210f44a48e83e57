import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/lib/model/settings';

import { HighlightedCode } from '../editor/HighlightedCode';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ControlRow } from './ControlRow';
import { SliderRow } from './SliderRow';
import { ThemePicker } from './ThemePicker';

const MODE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SAMPLE_CODE = `fn main() {
    let legs: u8 = 10; // or so
    println!("{legs} legs");
}`;

export function AppearanceSection(): ReactNode {
  const fontSize = useSetting('fontSize');
  return (
    <Section title="Appearance">
      <ControlRow title="Theme">
        <ThemePicker {...useSetting('themeName')} />
      </ControlRow>
      <ControlRow title="Mode">
        <SegmentedControl label="Mode" options={MODE_OPTIONS} {...useSetting('mode')} />
      </ControlRow>
      <SliderRow
        title="Font size"
        valueText={String(fontSize.value)}
        minimum={MIN_FONT_SIZE}
        maximum={MAX_FONT_SIZE}
        {...fontSize}
      >
        <Card className="p-3">
          <HighlightedCode code={SAMPLE_CODE} fontSize={fontSize.value} />
        </Card>
      </SliderRow>
    </Section>
  );
}
