import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Image, type ImageSourcePropType, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import type { TemplateName } from '@/lib/gui/templates';

import canvasImage from '../../../assets/images/templates/canvas.png';
import eguiImage from '../../../assets/images/templates/egui.png';
import icedImage from '../../../assets/images/templates/iced.png';
import slintImage from '../../../assets/images/templates/slint.png';
import wgpuImage from '../../../assets/images/templates/wgpu.png';
import { Field } from '../ui/Field';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface TemplateChoice {
  name: TemplateName;
  label: string;
  description: string;
  image: ImageSourcePropType;
}

const TEMPLATE_CHOICES: TemplateChoice[] = [
  {
    name: 'egui',
    label: 'egui',
    description: 'A bill splitter. Ready-made widgets, all in Rust.',
    image: eguiImage,
  },
  {
    name: 'slint',
    label: 'Slint',
    description: 'A scoreboard, laid out in Slint’s markup. Its first build is the longest.',
    image: slintImage,
  },
  {
    name: 'iced',
    label: 'iced',
    description: 'A checklist, written as state, messages and a view.',
    image: icedImage,
  },
  {
    name: 'wgpu',
    label: 'wgpu',
    description: 'A fractal, drawn on the GPU by a shader.',
    image: wgpuImage,
  },
  {
    name: 'canvas',
    label: 'Canvas',
    description: 'Finger painting with winit and softbuffer. The quickest to build.',
    image: canvasImage,
  },
];

/** An image otherwise takes the size of its file. */
const FILL_PARENT = { width: '100%', height: '100%' } as const;

interface TemplatePickerProps {
  value: TemplateName;
  onChange: (templateName: TemplateName) => void;
}

export function TemplatePicker({ value, onChange }: TemplatePickerProps): ReactNode {
  const selectedChoice = TEMPLATE_CHOICES.find((choice) => choice.name === value);
  return (
    <Field label="Template" hint={selectedChoice?.description}>
      <View role="radiogroup" aria-label="Template" className="-m-1.5 flex-row flex-wrap">
        {TEMPLATE_CHOICES.map(({ name, label, image }) => (
          <View key={name} className="w-[33.3%] p-1.5">
            <Pressable
              role="radio"
              aria-label={label}
              aria-checked={name === value}
              className={clsx(
                'overflow-hidden rounded-xl border-2 active:opacity-80',
                name === value ? 'border-accent bg-accent' : 'border-border bg-surface',
              )}
              onPress={() => {
                playHaptic('selection');
                onChange(name);
              }}
            >
              <View className="aspect-[3/5]">
                <Image source={image} style={FILL_PARENT} />
              </View>
              <Text
                variant="label"
                tone={name === value ? 'accentForeground' : 'foreground'}
                className="py-2 text-center"
              >
                {label}
              </Text>
            </Pressable>
          </View>
        ))}
      </View>
    </Field>
  );
}
