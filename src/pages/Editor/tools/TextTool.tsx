import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { HAND_FONT_IDS, HAND_FONTS } from '@/constants/fonts';
import { typographyOf } from '@/mood/look/typography';
import { changeLayer } from '@/poster/edits';
import type { TextStyle } from '@/poster/layers';
import { TEXT_SIZE } from '@/poster/limits';
import type { TextLayer } from '@/poster/types';
import {
  editPoster,
  previewEdit,
  selectedLayer,
  setTextStyle,
  useOpenPoster,
} from '@/store/openPoster';
import { checkRoom } from '../checkRoom';
import { Colours } from './Colours';
import { Slider } from './Slider';

interface Props {
  onWrite: (layer: TextLayer | 'new') => void;
}

/** Styles the selected text, and the next one to be added. */
export function TextTool({ onWrite }: Props) {
  const selected = useOpenPoster(selectedLayer);
  const nextStyle = useOpenPoster(state => state.textStyle);
  const text = selected?.type === 'text' ? selected : undefined;
  const { font, color, size } = text ?? nextStyle;

  function restyle(change: Partial<TextStyle>) {
    setTextStyle(change);
    if (text) editPoster(changeLayer(text.id, change));
  }

  return (
    <>
      <View style={tw`flex-row flex-wrap items-center px-1`}>
        <Button
          label="Add text"
          onPress={() => checkRoom('movable') && onWrite('new')}
        />
        {text && (
          <IconButton
            label="Edit text"
            icon="create-outline"
            tone="accentInk"
            onPress={() => onWrite(text)}
          />
        )}
        <View
          role="radiogroup"
          aria-label="Font"
          style={tw`ml-auto flex-row gap-1`}
        >
          {HAND_FONT_IDS.map(id => (
            <Chip
              key={id}
              label="Aa"
              aria-label={HAND_FONTS[id].name}
              labelType={typographyOf(id).hand}
              isChosen={id === font}
              onPress={() => restyle({ font: id })}
            />
          ))}
        </View>
      </View>
      <Colours chosen={color} onChoose={next => restyle({ color: next })} />
      <Slider
        label="Size"
        range={TEXT_SIZE}
        value={size}
        onSlide={next =>
          text && previewEdit(changeLayer(text.id, { size: next }))
        }
        onChange={next => restyle({ size: next })}
      />
    </>
  );
}
