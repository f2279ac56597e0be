import { View } from 'react-native';
import tw from 'twrnc';
import { Chip } from '@/components/Chip';
import { MoodChip } from '@/components/MoodChip';
import { Switch } from '@/components/Switch';
import { HAND_FONT_IDS, HAND_FONTS } from '@/constants/fonts';
import { useHandFonts } from '@/hooks/useHandFonts';
import { Ink } from '@/mood/look/Ink';
import { typographyOf } from '@/mood/look/typography';
import { changeSettings, useSettings } from '@/store/settings';
import { Section } from './Section';

export function LookSection() {
  const paperTexture = useSettings(settings => settings.paperTexture);
  const reduceMotion = useSettings(settings => settings.reduceMotion);

  return (
    <Section title="Look">
      <View
        style={tw`flex-row flex-wrap items-center justify-between gap-2 pb-1 pr-3 pt-3`}
      >
        <Ink>Mood</Ink>
        <MoodChip />
      </View>
      <HandFontChoice />
      <Switch
        label="Paper texture"
        hint="Ruling and grain"
        value={paperTexture}
        onChange={value => changeSettings({ paperTexture: value })}
      />
      <Switch
        label="Reduce motion"
        hint="Still air, and no fades or slides"
        value={reduceMotion}
        onChange={value => changeSettings({ reduceMotion: value })}
      />
    </Section>
  );
}

function HandFontChoice() {
  const current = useSettings(settings => settings.handFont);
  const areFontsIn = useHandFonts();

  return (
    <View>
      <Ink>Handwriting</Ink>
      <View
        role="radiogroup"
        aria-label="Handwriting"
        style={tw`min-h-11 flex-row flex-wrap gap-x-2`}
      >
        {areFontsIn &&
          HAND_FONT_IDS.map(id => (
            <Chip
              key={id}
              label={HAND_FONTS[id].name}
              labelType={typographyOf(id).note}
              isChosen={id === current}
              onPress={() => changeSettings({ handFont: id })}
            />
          ))}
      </View>
    </View>
  );
}
