import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const AIR_RESTS_AFTER_MS = 30_000;

/** The air moves only while the app is in front and somebody is using it. */
export function useAirMoves() {
  const [moves, setMoves] = useState(true);
  const [restLater] = useState(() =>
    debounce(() => setMoves(false), AIR_RESTS_AFTER_MS),
  );

  const stir = () => {
    setMoves(true);
    restLater();
  };

  useEffect(() => {
    restLater();
    const subscription = AppState.addEventListener('change', state => {
      setMoves(state === 'active');
      restLater();
    });
    return () => {
      subscription.remove();
      restLater.cancel();
    };
  }, [restLater]);

  return { moves, stir };
}
