import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { IconButton } from '@/components/IconButton';
import { Surface } from '@/mood/look/Surface';
import { enterCinema } from '@/services/device/cinema';
import { useSettings } from '@/store/settings';
import type { TrailerFrameProps } from './playerPage';
import { TrailerFrame } from './TrailerFrame';

interface Props extends Omit<TrailerFrameProps, 'autoplay'> {
  /** Turning the screen during a transition can leave it stuck. */
  hasArrived: boolean;
  onBack: () => void;
}

/** Fills the screen. Back sits beside the picture, since YouTube allows nothing on top of it. */
export function Player({ hasArrived, onBack, ...frame }: Props) {
  const autoplay = useSettings(settings => settings.autoplayTrailer);
  const { width, height } = useWindowDimensions();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => (hasArrived ? enterCinema() : undefined), [hasArrived]);

  return (
    <SafeAreaView style={[tw`flex-1`, width > height && tw`flex-row`]}>
      <View style={tw`items-start p-1.5`}>
        <IconButton label="Back" icon="arrow-back" onPress={onBack} />
      </View>
      <Surface fill="skeleton" style={tw`flex-1`}>
        <TrailerFrame key={frame.trailerUrl} autoplay={autoplay} {...frame} />
      </Surface>
    </SafeAreaView>
  );
}
