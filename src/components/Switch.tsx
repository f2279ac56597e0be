import { View } from 'react-native';
import tw from 'twrnc';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch. Paper's cannot follow the fade, and Settings is on show during one. */
export function Switch({ label, hint, value, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={tw`flex-row items-center gap-3 py-2`}
    >
      <View style={tw`flex-1`}>
        <Ink>{label}</Ink>
        {hint && (
          <Ink variant="caption" tone="softInk">
            {hint}
          </Ink>
        )}
      </View>
      <Surface
        fill={value ? 'accent' : 'skeleton'}
        edge={value ? 'accent' : 'outline'}
        style={tw.style(
          'h-7 w-12 justify-center rounded-full border-2 px-0.5',
          value && 'items-end',
        )}
      >
        <Surface
          fill={value ? 'onAccent' : 'outline'}
          style={tw`h-5 w-5 rounded-full`}
        />
      </Surface>
    </Touchable>
  );
}
