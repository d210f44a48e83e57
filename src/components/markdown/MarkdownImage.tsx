import imageLine from '@iconify-icons/ri/image-line';
import { type ReactNode, use, useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useTheme } from '@/hooks/useTheme';
import type { ImageToken } from '@/lib/markdown/tokens';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FigureFrame } from './FigureFrame';
import { MarkdownContext } from './MarkdownContext';

/** Renders at the image's size, limited to the page width. Shows the alt text until it loads. */
export function MarkdownImage({ token: { href, text, figure } }: { token: ImageToken }): ReactNode {
  const { loadImage } = use(MarkdownContext);
  const { colors } = useTheme();
  const result = useAsyncValue(useCallback(async () => loadImage?.(href), [loadImage, href]));
  const image = result.status === 'loaded' ? result.value : undefined;
  const description = text === '' ? href : text;
  const imageView = image && (
    <Image
      accessible
      aria-label={description}
      source={{ uri: image.uri }}
      tintColor={figure?.isLineArt ? colors.foreground : undefined}
      style={StyleSheet.absoluteFill}
    />
  );

  if (figure !== undefined && (image || result.status === 'loading')) {
    return <FigureFrame figure={figure}>{imageView}</FigureFrame>;
  }
  if (!image) {
    return (
      <Card className="flex-row items-center gap-2 p-3">
        <Icon icon={imageLine} />
        <Text variant="caption" tone="mutedForeground" className="flex-1">
          {result.status === 'loading' ? description : `Cannot show this image: ${description}`}
        </Text>
      </Card>
    );
  }
  return (
    <View className="w-full" style={{ maxWidth: image.width }}>
      <View style={{ aspectRatio: image.width / image.height }}>{imageView}</View>
    </View>
  );
}
