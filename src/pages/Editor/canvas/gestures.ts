import { Gesture } from 'react-native-gesture-handler';
import { followFingers } from './followFingers';
import { followHandle } from './followHandle';

// Both run on the JavaScript thread, where the poster is. Their callbacks live
// in other files: Babel would make worklets of any written here, and a worklet
// works on its own copy of each variable.

export function canvasGesture(...args: Parameters<typeof followFingers>) {
  const fingers = followFingers(...args);
  return Gesture.Pan()
    .withTestId('canvas')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(fingers.land)
    .onTouchesMove(fingers.slide)
    .onTouchesUp(fingers.lift)
    .onFinalize(fingers.finish);
}

export function handleGesture(...args: Parameters<typeof followHandle>) {
  const handle = followHandle(...args);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(handle.take)
    .onUpdate(handle.pull)
    .onFinalize(handle.finish);
}
