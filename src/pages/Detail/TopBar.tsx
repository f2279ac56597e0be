import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import tw from 'twrnc';
import { IconButton } from '@/components/IconButton';
import { usePageFrame } from '@/hooks/usePageFrame';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';

/** Back floats on the backdrop. Given a title, it becomes a bar, so that it never sits on text. */
export function TopBar({ title }: { title?: string }) {
  const navigation = useNavigation();
  const { side, top } = usePageFrame();

  return (
    <Surface
      fill={title ? 'card' : 'clear'}
      edge={title ? 'rule' : 'clear'}
      style={[
        styles.bar,
        { paddingTop: top + 6, paddingLeft: side - 10 },
        Boolean(title) && { right: 0, paddingRight: side },
      ]}
    >
      <IconButton
        label="Back"
        icon="arrow-back"
        isRaised={!title}
        onPress={() => navigation.goBack()}
      />
      {Boolean(title) && (
        <Ink
          aria-hidden
          variant="cardTitle"
          numberOfLines={1}
          style={tw`flex-1`}
        >
          {title}
        </Ink>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingBottom: 6,
    borderBottomWidth: 1,
  },
});
