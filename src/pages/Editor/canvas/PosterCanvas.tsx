import { useEffect, useMemo, useRef, useState, type ComponentRef } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import tw from 'twrnc';
import { createLivePainter } from '@/poster/drawing/livePainter';
import { CANVAS } from '@/poster/limits';
import type { TextLayer } from '@/poster/types';
import { keyProps } from '@/services/device/keys';
import { openScreen, ScreenView } from '@/services/device/screen';
import type { Sitting } from '@/services/notebook/sitting';
import { shownDesign, useOpenPoster } from '@/store/openPoster';
import { LAYER_COMMANDS, pressLayerKey } from '../commands';
import { canvasGesture } from './gestures';

const ACTIONS = LAYER_COMMANDS.map(({ name }) => ({ name, label: name }));

const runAction = ({ nativeEvent }: AccessibilityActionEvent) =>
  LAYER_COMMANDS.find(({ name }) => name === nativeEvent.actionName)?.run();

interface Props {
  sitting: Sitting;
  /** Screen points to one canvas point. */
  zoom: number;
  onWrite: (layer: TextLayer) => void;
}

export function PosterCanvas({ sitting, zoom, onWrite }: Props) {
  const view = useRef<ComponentRef<typeof ScreenView>>(null);
  const [losses, setLosses] = useState(0);
  // A new gesture would forget the fingers that are down.
  const gesture = useMemo(
    () => canvasGesture(sitting, zoom, onWrite),
    [sitting, zoom, onWrite],
  );

  useEffect(() => {
    const startAgain = () => setLosses(losses + 1);
    if (view.current)
      return keepPainted(view.current, zoom, sitting, startAgain);
  }, [zoom, sitting, losses]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="application"
        aria-label="Poster canvas"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={runAction}
        {...keyProps(pressLayerKey)}
        collapsable={false}
        style={tw`flex-1`}
      >
        <ScreenView ref={view} style={tw`flex-1`} />
      </View>
    </GestureDetector>
  );
}

/** Repaints straight from the store, once a frame at most, so a move renders no component. */
function keepPainted(
  view: ComponentRef<typeof ScreenView>,
  zoom: number,
  { kit, pictures }: Sitting,
  onLost: () => void,
) {
  const screen = openScreen(view, CANVAS.width * zoom, kit);
  const painter = createLivePainter(screen.makeSheetSurface, kit);
  let frame: number | undefined;

  function paint() {
    frame = undefined;
    const state = useOpenPoster.getState();
    const design = shownDesign(state);
    const base = pictures.imageOf(design.picture);
    screen.show(canvas => painter.paint(canvas, design, base, state.inHandId));
  }

  const paintSoon = () => void (frame ??= requestAnimationFrame(paint));
  const stops = [
    useOpenPoster.subscribe(paintSoon),
    pictures.subscribe(paintSoon),
  ];
  screen.onLost(onLost);
  paint();

  return () => {
    for (const stop of stops) stop();
    if (frame !== undefined) cancelAnimationFrame(frame);
    painter.dispose();
    screen.close();
  };
}
