import zoomInLine from '@iconify-icons/ri/zoom-in-line';
import zoomOutLine from '@iconify-icons/ri/zoom-out-line';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Figure } from '@/lib/markdown/tokens';

import { Button } from '../ui/Button';

/** A figure that must shrink below this scale to fit the page has text that is hard to read. */
const MIN_FIGURE_SCALE = 0.7;

interface FigureFrameProps {
  figure: Figure;
  /** Fills the frame, which has its size before the image loads, so that the text does not move. */
  children: ReactNode;
}

/** Fits a figure to the page. A much wider one can be enlarged, and then scrolls sideways. */
export function FigureFrame({ figure, children }: FigureFrameProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [pageWidth, setPageWidth] = useState(Infinity);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const width = figure.width * (figure.isLineArt ? fontScale : 1);
  const aspectRatio = figure.width / figure.height;
  const canEnlarge = pageWidth < width * MIN_FIGURE_SCALE;

  return (
    <View onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}>
      {canEnlarge && isEnlarged ? (
        <ScrollView keyboardShouldPersistTaps="handled" horizontal persistentScrollbar>
          <View style={{ width, aspectRatio }}>{children}</View>
        </ScrollView>
      ) : (
        <View className="w-full self-center" style={{ maxWidth: width }}>
          <View style={{ aspectRatio }}>{children}</View>
        </View>
      )}
      {canEnlarge && (
        <Button
          label={isEnlarged ? 'Fit to page' : 'Enlarge'}
          icon={isEnlarged ? zoomOutLine : zoomInLine}
          variant="ghost"
          size="medium"
          className="self-center"
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      )}
    </View>
  );
}
