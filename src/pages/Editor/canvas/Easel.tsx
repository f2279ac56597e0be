import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import tw from 'twrnc';
import { Surface } from '@/mood/look/Surface';
import { CANVAS } from '@/poster/limits';
import type { TextLayer } from '@/poster/types';
import type { Sitting } from '@/services/notebook/sitting';
import { PosterCanvas } from './PosterCanvas';
import { Selection } from './Selection';

interface Props {
  sitting: Sitting;
  onWrite: (layer: TextLayer) => void;
  children: ReactNode;
}

/** Holds the canvas at 2:3, as large as the space allows. */
export function Easel({ sitting, onWrite, children }: Props) {
  const [width, setWidth] = useState(0);
  const zoom = width / CANVAS.width;

  function fit({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const widest = Math.min(
      layout.width,
      (layout.height * CANVAS.width) / CANVAS.height,
    );
    // An even width gives a whole height.
    setWidth(Math.floor(widest / 2) * 2);
  }

  return (
    <View
      testID="easel"
      onLayout={fit}
      style={tw`mx-3 mb-2 flex-1 items-center justify-center`}
    >
      {width > 0 && (
        <Surface
          fill="skeleton"
          lift={1}
          style={[tw`absolute`, { width, height: CANVAS.height * zoom }]}
        >
          <PosterCanvas sitting={sitting} zoom={zoom} onWrite={onWrite} />
          <Selection kit={sitting.kit} zoom={zoom} />
        </Surface>
      )}
      {children}
    </View>
  );
}
