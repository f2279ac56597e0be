import type { StyleProp, TextStyle } from 'react-native';
import tw from 'twrnc';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes it one of a radio group. Without it, it is a button. */
  isChosen?: boolean;
  /** Sets the label in another font. */
  labelType?: StyleProp<TextStyle>;
}

export function Chip({ label, isChosen, labelType, style, ...props }: Props) {
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      aria-label={label}
      {...props}
      style={[tw`max-w-full justify-center py-1`, style]}
    >
      <Surface
        fill={isChosen ? 'accent' : 'card'}
        edge={isChosen ? 'accent' : 'outline'}
        style={tw`rounded-2xl border px-3.5 py-1.5`}
      >
        <Ink
          variant={labelType ? 'note' : 'label'}
          tone={isChosen ? 'onAccent' : 'ink'}
          style={[tw`text-center`, labelType]}
        >
          {label}
        </Ink>
      </Surface>
    </Touchable>
  );
}
