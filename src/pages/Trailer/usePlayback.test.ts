import { act, renderHook } from '@testing-library/react-native';
import { youTubeTrailer } from '@/services/catalogue/trailerLinks';
import { usePlayback } from './usePlayback';

it('gives a player ten seconds to be ready, and then as long as it likes', () => {
  jest.useFakeTimers();
  const { result } = renderHook(() =>
    usePlayback(youTubeTrailer('best', ['spare'])),
  );
  act(() => jest.advanceTimersByTime(9999));
  expect(result.current.trailerUrl).toMatch(/best$/);
  act(() => jest.advanceTimersByTime(1));
  expect(result.current.trailerUrl).toMatch(/spare$/);

  act(() => result.current.onEvent('ready'));
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current.trailerUrl).toMatch(/spare$/);
});
