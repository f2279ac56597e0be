import tw from 'twrnc';
import { Icon, type IconName } from '@/mood/look/Icon';
import type { Tone } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** Puts it on a disc of card, for use over a picture. */
  isRaised?: boolean;
}

export function IconButton({
  label,
  icon,
  tone,
  isRaised,
  style,
  ...props
}: Props) {
  const glyph = <Icon name={icon} tone={tone} />;

  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[tw`items-center justify-center`, style]}
    >
      {isRaised ? (
        <Surface
          fill="card"
          lift={0.4}
          style={tw`h-10 w-10 items-center justify-center rounded-full`}
        >
          {glyph}
        </Surface>
      ) : (
        glyph
      )}
    </Touchable>
  );
}
