import tw from 'twrnc';
import { Icon, type IconName } from '@/mood/look/Icon';
import { Ink, type Tone } from '@/mood/look/Ink';
import { Surface, type SurfaceProps } from '@/mood/look/Surface';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  solid: { fill: 'accent', edge: 'accent', tone: 'onAccent' },
  outline: { fill: 'card', edge: 'accent', tone: 'accent' },
  plain: { edge: 'clear', tone: 'accentInk' },
  danger: { fill: 'card', edge: 'danger', tone: 'danger' },
} satisfies Record<string, SurfaceProps & { tone: Tone }>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
}

export function Button({ label, icon, kind = 'outline', ...props }: Props) {
  const { tone, ...colours } = KINDS[kind];

  return (
    <Touchable aria-label={label} {...props}>
      <Surface
        {...colours}
        style={tw`min-h-11 grow flex-row items-center justify-center gap-2 rounded-lg border px-3 py-2`}
      >
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Ink variant="label" tone={tone} style={tw`shrink text-center`}>
          {label}
        </Ink>
      </Surface>
    </Touchable>
  );
}
