import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { EmptyPrompt } from '@/components/EmptyPrompt';
import { PageHeader } from '@/components/PageHeader';
import { PageList } from '@/components/PageList';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { Icon } from '@/mood/look/Icon';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { KeyboardAvoidingView } from '@/services/device/inputViews';
import { changeSettings, useSettings } from '@/store/settings';
import type { StackPageProps } from '@/types/routes';
import { CONTENT_SETTINGS, findChoices } from './contentSettings';

/** The named list of regions, or of languages. */
export function ContentChoice({
  route,
  navigation,
}: StackPageProps<'ContentChoice'>) {
  const { setting } = route.params;
  const [current] = useState(useSettings(settings => settings[setting]));
  const [typed, setTyped] = useState('');
  const { title, purpose, names } = CONTENT_SETTINGS[setting];
  const choices = findChoices(names, typed, current);

  const choose = (code: string) => {
    changeSettings({ [setting]: code });
    navigation.popTo('Tabs');
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
      <PageList
        data={choices}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <Choice
            name={name}
            isChosen={code === current}
            onPress={() => choose(code)}
          />
        )}
        header={
          <View style={tw`gap-3 pb-3`}>
            <PageHeader title={title} onBack={navigation.goBack} />
            <Ink>{purpose}</Ink>
            <TextField
              label={`Find a ${setting}`}
              placeholder={`Find a ${setting}`}
              icon="search"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
          </View>
        }
        footer={
          choices.length === 0 && (
            <EmptyPrompt
              text={`No ${setting} has that name. Try it in English.`}
            />
          )
        }
      />
    </KeyboardAvoidingView>
  );
}

function Choice({
  name,
  isChosen,
  onPress,
}: {
  name: string;
  isChosen: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isChosen}
      onPress={onPress}
      style={tw`py-0.5`}
    >
      <Surface
        fill="card"
        edge={isChosen ? 'accent' : 'rule'}
        style={tw`flex-row items-center gap-3 rounded-lg border px-4 py-3`}
      >
        <Ink style={tw`flex-1`}>{name}</Ink>
        {isChosen && <Icon name="checkmark" size={20} tone="accent" />}
      </Surface>
    </Touchable>
  );
}
