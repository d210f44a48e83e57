import imageLine from '@iconify-icons/ri/image-line';
import { type ReactNode, use, useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { ImageToken } from '@/lib/markdown/tokens';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MarkdownContext } from './MarkdownContext';

/** At its own size, or the page's width if that is less. Until it loads, a card describes it. */
export function MarkdownImage({ token: { href, text } }: { token: ImageToken }): ReactNode {
  const { loadImage } = use(MarkdownContext);
  const image = useAsyncValue(useCallback(async () => loadImage?.(href), [loadImage, href]));
  const description = text === '' ? href : text;

  if (image.status !== 'loaded' || !image.value) {
    return (
      <Card className="flex-row items-center gap-2 p-3">
        <Icon icon={imageLine} />
        <Text variant="caption" tone="mutedForeground" className="flex-1">
          {image.status === 'loading' ? description : `Cannot show this image: ${description}`}
        </Text>
      </Card>
    );
  }
  const { uri, width, height } = image.value;
  return (
    <View className="w-full" style={{ maxWidth: width }}>
      <View style={{ aspectRatio: width / height }}>
        <Image
          accessible
          aria-label={description}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
