import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import tw from 'twrnc';
import { Icon, type IconName } from '@/mood/look/Icon';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { typographyOf } from '@/mood/look/typography';
import { useLookOptions, useMood } from '@/mood/look/useMood';
import { isDark, paletteOf } from '@/mood/palette';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** With an icon it is a search pill, whose label is not shown. */
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  icon,
  trailing,
  hint,
  error,
  style,
  ...props
}: Props) {
  const mood = useMood();
  const { handFont } = useLookOptions();
  const { ink, softInk, accent, focus } = paletteOf(mood);
  const [isFocused, setIsFocused] = useState(false);
  const remark = error ?? hint;

  return (
    <View style={tw`gap-1`}>
      {!icon && <Ink variant="label">{label}</Ink>}
      <Surface
        fill="card"
        edge={error ? 'danger' : 'outline'}
        style={[
          tw.style(
            'flex-row items-center border',
            icon ? 'rounded-3xl pl-4' : 'rounded-lg',
          ),
          isFocused && [styles.ring, { outlineColor: focus }],
        ]}
      >
        {icon && <Icon name={icon} size={18} tone="softInk" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={isDark(mood) ? 'dark' : 'light'}
          placeholderTextColor={softInk}
          selectionColor={accent}
          cursorColor={accent}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            typographyOf(handFont).body,
            styles.input,
            { color: ink, outlineWidth: 0 },
            style,
          ]}
        />
        {trailing}
      </Surface>
      {remark && (
        <Ink
          variant="caption"
          tone={error ? 'danger' : 'softInk'}
          role={error ? 'alert' : undefined}
        >
          {remark}
        </Ink>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  ring: { outlineStyle: 'solid', outlineWidth: 1.5 },
});
