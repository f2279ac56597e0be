import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { Chip } from '@/components/Chip';
import { Switch } from '@/components/Switch';
import { HOME_LAYOUTS } from '@/constants/homeLayouts';
import { Ink } from '@/mood/look/Ink';
import { changeSettings, useSettings } from '@/store/settings';
import type { ContentSetting } from '@/types/routes';
import { CONTENT_SETTINGS } from './contentSettings';
import { Row } from './Row';
import { Section } from './Section';

export function FilmsSection() {
  const autoplayTrailer = useSettings(settings => settings.autoplayTrailer);

  return (
    <Section title="Films">
      <LayoutChoice />
      <Switch
        label="Trailer autoplay"
        hint="Start a trailer as soon as it opens"
        value={autoplayTrailer}
        onChange={value => changeSettings({ autoplayTrailer: value })}
      />
      <ContentRow setting="region" />
      <ContentRow setting="language" />
    </Section>
  );
}

function LayoutChoice() {
  const current = useSettings(settings => settings.homeLayout);

  return (
    <View style={tw`pt-3`}>
      <Ink>Default home layout</Ink>
      <View
        role="radiogroup"
        aria-label="Default home layout"
        style={tw`flex-row flex-wrap gap-x-2`}
      >
        {HOME_LAYOUTS.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isChosen={id === current}
            onPress={() => changeSettings({ homeLayout: id })}
          />
        ))}
      </View>
    </View>
  );
}

function ContentRow({ setting }: { setting: ContentSetting }) {
  const navigation = useNavigation();
  const code = useSettings(settings => settings[setting]);
  const { title, names } = CONTENT_SETTINGS[setting];

  return (
    <Row
      label={title}
      value={names[code] ?? code}
      onPress={() => navigation.navigate('ContentChoice', { setting })}
    />
  );
}
