import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';
import processBackgroundSize from 'react-native/Libraries/StyleSheet/processBackgroundSize';
import { AIRS } from '../air';
import { glowsOf } from '../light';
import { MOODS } from '../moods';
import { rulingOf } from '../ruling';
import { backgroundStyle } from './platformStyle';

// A phone drops all of a view's gradients, silently, if it cannot read one of them.
it.each(MOODS)("React Native reads every gradient of $name's page", mood => {
  const haze = AIRS[mood.air]().flatMap(sheet =>
    'gradients' in sheet ? sheet.gradients : [],
  );
  const patterns = [
    ...(rulingOf(mood).patterns ?? []),
    ...[...glowsOf(mood), ...haze].map(image => ({ image })),
  ];
  const style = backgroundStyle(patterns);

  expect(
    processBackgroundImage(style.experimental_backgroundImage),
  ).toHaveLength(patterns.length);
  expect(processBackgroundSize(style.experimental_backgroundSize)).toHaveLength(
    patterns.length,
  );
});

it('React Native reads the size and place of a lamp', () => {
  const [glow] = processBackgroundImage(glowsOf(MOODS[0])[0]);
  expect(glow).toMatchObject({
    size: { x: '105%', y: '52%' },
    position: { left: '4%', top: '2%' },
  });
});
