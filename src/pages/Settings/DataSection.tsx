import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { useClearCache } from '@/hooks/useClearCache';
import { notify } from '@/store/overlays';
import { Row } from './Row';
import { Section } from './Section';
import { WipeDialog } from './WipeDialog';

export function DataSection() {
  const navigation = useNavigation();
  const clearCache = useClearCache();
  const [isAsking, setAsking] = useState(false);

  const clear = () =>
    clearCache().then(
      () => notify('Cache cleared. Your notebook is untouched.'),
      () => notify('The cache could not be cleared. Try again.'),
    );

  return (
    <Section title="This device">
      <View style={tw`gap-1 pt-2`}>
        <Row
          label="Clear cache"
          hint="Keeps your saved films and posters"
          icon="refresh"
          onPress={clear}
        />
        <Row
          label="Delete all my data"
          hint="Films, posters, searches and settings"
          icon="trash-outline"
          isDestructive
          onPress={() => setAsking(true)}
        />
        <Row
          label="About"
          hint="Credits, privacy and the crash log"
          onPress={() => navigation.navigate('About')}
        />
      </View>
      {isAsking && <WipeDialog onClose={() => setAsking(false)} />}
    </Section>
  );
}
