import { View } from 'react-native';
import tw from 'twrnc';
import { Doodle } from '@/mood/look/Doodle';
import { Ink } from '@/mood/look/Ink';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  onBack?: () => void;
}

export function PageHeader({ title, onBack }: Props) {
  return (
    <View style={tw`flex-row items-center gap-1 pb-2 pt-4`}>
      {onBack && (
        <IconButton
          label="Back"
          icon="arrow-back"
          onPress={onBack}
          style={tw`-ml-2.5`}
        />
      )}
      <Ink role="heading" variant="display" style={tw`flex-1`}>
        {title}
      </Ink>
      <Doodle />
    </View>
  );
}
