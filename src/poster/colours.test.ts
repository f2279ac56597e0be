import { colord } from 'colord';
import { MOODS } from '@/mood/moods';
import { penColours } from './colours';

test.each(MOODS)(
  '$name offers its own colours first, led by one that shows on the base',
  mood => {
    const own = penColours(mood, true).slice(0, 3);
    expect(own.map(({ color }) => color).sort()).toEqual(
      [mood.accent, mood.background, mood.ink].sort(),
    );
    expect(colord(penColours(mood, true)[0].color).isLight()).toBe(true);
    expect(colord(penColours(mood, false)[0].color).isDark()).toBe(true);
  },
);
