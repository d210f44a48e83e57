import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { MAX_AUTO_SAVE_DELAY_SEC, TAB_WIDTHS } from '@/lib/model/settings';

import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { ControlRow } from './ControlRow';
import { SliderRow } from './SliderRow';

const TAB_WIDTH_OPTIONS = TAB_WIDTHS.map((value) => ({ value, label: String(value) }));

export function EditorSection(): ReactNode {
  const autoSaveDelay = useSetting('autoSaveDelaySec');
  const inlayHints = useSetting('inlayHints');
  const parameterHints = useSetting('parameterHints');
  return (
    <Section title="Editor">
      <ControlRow title="Tab width">
        <SegmentedControl
          label="Tab width"
          options={TAB_WIDTH_OPTIONS}
          {...useSetting('tabWidth')}
        />
      </ControlRow>
      <SliderRow
        title="Auto-save delay"
        valueText={autoSaveDelay.value === 0 ? 'Off' : `${autoSaveDelay.value} s`}
        minimum={0}
        maximum={MAX_AUTO_SAVE_DELAY_SEC}
        {...autoSaveDelay}
      />
      <SwitchRow
        title="Format on save"
        subtitle="When you tap Save. Auto-save never formats."
        {...useSetting('formatOnSave')}
      />
      <SwitchRow
        title="Build after saving"
        subtitle="Builds your code and new crates in the background, so that Run starts at once."
        {...useSetting('backgroundBuild')}
      />
      <SwitchRow
        title="Clippy hints"
        subtitle="Adds Clippy’s advice to Problems as you type."
        {...useSetting('clippyHints')}
      />
      <SwitchRow
        title="Sticky scroll"
        subtitle="Keeps the enclosing scope at the top."
        {...useSetting('stickyScroll')}
      />
      <SwitchRow
        title="Wrap long lines"
        subtitle="Turn off to scroll sideways."
        {...useSetting('softWrap')}
      />
      <SwitchRow
        title="Narrow indentation"
        subtitle="Gives deep code more room on a small screen. The file stays as it is."
        {...useSetting('narrowIndentation')}
      />
      <SwitchRow
        title="Type hints"
        subtitle="Shows inferred types for let, closures and method chains."
        {...inlayHints}
      />
      {inlayHints.value && (
        <SwitchRow
          title="Parameter names"
          subtitle="Also shows a hint before each argument of a call."
          {...parameterHints}
        />
      )}
      <SwitchRow
        title="Keyboard composition"
        subtitle="Needed for Chinese, Japanese and Korean. Some keyboards then autocorrect code."
        {...useSetting('keyboardComposition')}
      />
    </Section>
  );
}
