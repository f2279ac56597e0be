import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { IconButton } from '@/components/IconButton';
import { MoodChip } from '@/components/MoodChip';
import { Touchable } from '@/components/Touchable';
import { usePageFrame } from '@/hooks/usePageFrame';
import { Icon } from '@/mood/look/Icon';
import { Ink } from '@/mood/look/Ink';
import { Spoken } from '@/mood/look/Spoken';
import { Surface } from '@/mood/look/Surface';
import { canPullToRefresh } from '@/services/device/pullToRefresh';

/** Narrower than this, the longest greeting would need a third line. */
const NARROW_PAGE = 330;
const SEARCH_PROMPT = 'Find a film or series';

interface Props {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function Masthead({ isRefreshing, onRefresh }: Props) {
  const navigation = useNavigation();
  const { width, hasLargeText } = usePageFrame();

  return (
    <>
      <View
        style={tw`flex-row flex-wrap items-center justify-end gap-x-2 pb-2 pt-3`}
      >
        {/* Always two lines high, so that a pick moves nothing. */}
        <Spoken
          role="heading"
          variant={width < NARROW_PAGE ? 'hand' : 'heading'}
          words={({ voice }) => voice.greeting}
          frameStyle={tw.style('min-h-17', hasLargeText ? 'w-full' : 'flex-1')}
        />
        <MoodChip />
      </View>
      <View style={tw`flex-row items-center gap-1.5`}>
        <Touchable
          aria-label={SEARCH_PROMPT}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Search',
              params: { startTyping: true },
            })
          }
          style={tw`flex-1`}
        >
          <Surface
            fill="card"
            edge="rule"
            style={tw`min-h-11 flex-row items-center gap-2.5 rounded-3xl border px-4 py-1`}
          >
            <Icon name="search" size={18} tone="softInk" />
            <Ink variant="caption" tone="softInk" style={tw`shrink`}>
              {SEARCH_PROMPT}
            </Ink>
          </Surface>
        </Touchable>
        {!canPullToRefresh && (
          <IconButton
            label="Refresh"
            icon="refresh"
            tone="softInk"
            isRaised
            disabled={isRefreshing}
            onPress={onRefresh}
          />
        )}
      </View>
    </>
  );
}
