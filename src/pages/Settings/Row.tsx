import { View } from 'react-native';
import tw from 'twrnc';
import { Touchable } from '@/components/Touchable';
import { Icon, type IconName } from '@/mood/look/Icon';
import { Ink } from '@/mood/look/Ink';

interface Props {
  label: string;
  /** The current choice, which a screen reader says after the label. */
  value?: string;
  hint?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A line of Settings that opens a page, or does something. */
export function Row({
  label,
  value,
  hint,
  icon = 'chevron-forward',
  isDestructive,
  onPress,
}: Props) {
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      accessibilityHint={hint}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 py-2`}
    >
      <View style={tw`flex-1`}>
        <Ink
          tone={isDestructive ? 'danger' : 'ink'}
          variant={isDestructive ? 'label' : 'body'}
        >
          {label}
        </Ink>
        <Ink variant="caption" tone="softInk">
          {value ?? hint}
        </Ink>
      </View>
      <Icon name={icon} size={20} tone={isDestructive ? 'danger' : 'softInk'} />
    </Touchable>
  );
}
