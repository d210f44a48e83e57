import { packageOptionsSchema } from '@/lib/model/packageOptions';

export const VARIANTS = {
  debug: { label: 'Debug', description: 'Quick to build, for trying out.' },
  release: {
    label: 'Release',
    description: 'Smaller and faster, for giving to others. Slower to build.',
  },
};

export const VARIANT_OPTIONS = packageOptionsSchema.shape.variant.options.map((variant) => ({
  value: variant,
  label: VARIANTS[variant].label,
}));
