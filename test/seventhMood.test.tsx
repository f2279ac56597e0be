import { screen, userEvent } from '@testing-library/react-native';
import { GENRE } from '@/constants/genres';
import { MOODS } from '@/mood/moods';
import type { Mood } from '@/mood/types';
import { useSettings } from '@/store/settings';
import { aFilm, createFakeCatalogue } from './fakeCatalogue';
import { renderApp } from './renderApp';

// The one edit that a new mood needs: its record, in the list.
jest.mock('@/mood/moods', () => {
  const moods = jest.requireActual('@/mood/moods');
  const dusty: Mood = {
    id: 'dusty',
    name: 'Dusty',
    background: '#EBD9B4',
    ink: '#33200F',
    accent: '#7A3410',
    lightOverlay: 0.5,
    grain: 0.9,
    genreIds: [37],
    excludedGenreIds: [27],
    lamps: [
      {
        shape: 'glow',
        colour: '#FFE08A',
        strength: 1.5,
        at: [50, 0],
        reach: [90, 50],
      },
    ],
    shadow: { x: 0, y: 4, blur: 1, opacity: 0.4 },
    paper: 'scratched',
    tape: 'masking',
    air: 'dust',
    doodle: 'moon',
    haptic: 'heavy',
    filter: 'cosy',
    voice: {
      ...moods.DEFAULT_MOOD.voice,
      greeting: 'High noon.',
      heading: 'For the long ride',
    },
  };
  moods.MOODS.push(dusty);
  return moods;
});

it('a seventh record is a whole mood: offered, worn, voiced, saved, and with its own films', async () => {
  await renderApp(
    createFakeCatalogue([
      aFilm(1),
      aFilm(2, { title: 'A Western', genreIds: [GENRE.western] }),
    ]),
  );
  await userEvent.press(screen.getByRole('button', { name: /^Change mood/ }));
  expect(await screen.findAllByRole('radio')).toHaveLength(MOODS.length);

  await userEvent.press(screen.getByRole('radio', { name: 'Dusty' }));
  await userEvent.press(
    await screen.findByRole('button', { name: 'Show Dusty films' }),
  );

  expect(await screen.findByText('For the long ride')).toBeOnTheScreen();
  expect(screen.getByText('High noon.')).toHaveStyle({
    color: 'rgb(51, 32, 15)',
  });
  expect(
    screen.getByTestId('paper', { includeHiddenElements: true }),
  ).toHaveAnimatedStyle({ backgroundColor: 'rgba(235, 217, 180, 1.000)' });
  expect(
    await screen.findByRole('button', { name: /^A Western/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Film 1/ })).toBeNull();
  expect(useSettings.getState().moodId).toBe('dusty');
});
