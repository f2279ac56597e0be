import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import tw from 'twrnc';
import { Touchable } from '@/components/Touchable';
import { usePageFrame } from '@/hooks/usePageFrame';
import { addLayer } from '@/poster/edits';
import { newSticker } from '@/poster/layers';
import { STICKERS } from '@/poster/stickers';
import { playHaptic } from '@/services/device/haptics';
import { editPoster, takeInHand } from '@/store/openPoster';
import { newId } from '@/utils/newId';
import { checkRoom } from '../checkRoom';

/** Below this width, eight to a row would be too small to tap. */
const EIGHT_WIDE = 344;

function place(stickerId: string) {
  if (!checkRoom('movable')) return;
  const id = newId();
  editPoster(design =>
    addLayer(newSticker(id, stickerId, design.layers))(design),
  );
  takeInHand(id);
  playHaptic('place');
}

export function StickersTool() {
  const { width } = usePageFrame();
  const hasTwoRows = width >= EIGHT_WIDE;

  return (
    <View style={tw`flex-row flex-wrap justify-center`}>
      {STICKERS.map(({ id, name, shapes }) => (
        <Touchable
          key={id}
          aria-label={`${name} sticker`}
          onPress={() => place(id)}
          style={hasTwoRows ? tw`h-15 w-1/8` : tw`h-11.5 w-1/6`}
        >
          <Svg aria-hidden viewBox="-2 -2 104 104" width="100%" height="100%">
            {shapes.map(
              ({ path, fill = 'none', stroke, strokeWidth }, index) => (
                <Path
                  key={index}
                  d={path}
                  fill={fill}
                  stroke={stroke}
                  strokeWidth={strokeWidth}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ),
            )}
          </Svg>
        </Touchable>
      ))}
    </View>
  );
}
