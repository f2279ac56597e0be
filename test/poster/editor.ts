import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CANVAS } from '@/poster/limits';
import { useOverlays } from '@/store/overlays';
import { renderApp } from '../renderApp';
import { hostPictures } from './pictureHost';

const PATIENT = { timeout: 30_000 };

export async function press(label: string | RegExp) {
  const [control] = await screen.findAllByLabelText(label, {}, PATIENT);
  await act(async () => fireEvent.press(control!));
}

/** Starts a poster of Home's first film, on a canvas of one pixel to the point. */
export async function openEditor() {
  useOverlays.setState({ sheet: null, notice: null });
  hostPictures();
  await renderApp();
  await press(/^Film \d+/);
  await press('Make a poster');
  const easel = await screen.findByTestId('easel', {}, PATIENT);
  fireEvent(easel, 'layout', { nativeEvent: { layout: CANVAS } });
}

const EVENT_TYPES = { down: 1, move: 2, up: 3 };

type Touch = [type: keyof typeof EVENT_TYPES, id: number, x: number, y: number];

/** Sends touches the way the gesture handler's native side does. */
export function touchCanvas(...touches: Touch[]) {
  const { handlerTag } = getByGestureTestId('canvas');
  for (const [type, id, x, y] of touches) {
    act(() =>
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        eventType: EVENT_TYPES[type],
        changedTouches: [{ id, x, y }],
      }),
    );
  }
}
