import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const textStyles = tv({
  variants: {
    variant: {
      display: 'font-sans-semibold text-2xl',
      title: 'font-sans-semibold text-lg',
      header: 'font-sans-semibold text-[15px]',
      body: 'font-sans text-base',
      label: 'font-sans-medium text-sm',
      caption: 'font-sans text-sm',
      overline: 'font-sans-medium text-xs tracking-wider uppercase',
      mono: 'font-mono text-sm',
    },
    tone: {
      foreground: 'text-foreground',
      mutedForeground: 'text-muted-foreground',
      accent: 'text-accent',
      accentForeground: 'text-accent-foreground',
      error: 'text-error',
      warning: 'text-warning',
      success: 'text-success',
      info: 'text-info',
    },
  },
  defaultVariants: { variant: 'body', tone: 'foreground' },
});

type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

/** The name of a theme color that text and icons can have. */
export type Tone = NonNullable<TextProps['tone']>;

export function Text({
  variant,
  tone,
  className,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      // React Native translates `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      className={textStyles({ variant, tone, className })}
      {...props}
    />
  );
}
