import { useRef } from 'react';
import { View } from 'react-native';
import { Menu, ThemeProvider } from 'react-native-paper';
import tw from 'twrnc';
import { usePaperTheme } from '@/hooks/usePaperTheme';
import { Ink } from '@/mood/look/Ink';
import { typographyOf } from '@/mood/look/typography';
import { useLookOptions, usePalette } from '@/mood/look/useMood';
import { forgetSheet, type Choice, type Choices } from '@/store/overlays';
import { Sheet } from './Sheet';

export function ChoiceSheet({ title, message, choices }: Choices) {
  const theme = usePaperTheme();
  const { accent, danger, rule } = usePalette();
  const { body } = typographyOf(useLookOptions().handFont);
  const chosen = useRef<Choice>(undefined);

  // The choice runs once the sheet has gone, as it may open a dialog or another sheet.
  const finish = () => {
    forgetSheet();
    chosen.current?.onChoose();
  };

  return (
    <Sheet label={title} scrim="scrim" onClosed={finish}>
      {close => (
        <ThemeProvider theme={theme}>
          <Ink role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Ink>
          {message && <Ink style={tw`py-1`}>{message}</Ink>}
          <View role="menu" aria-label={title} style={tw`pt-2`}>
            {choices.map(choice => (
              <Menu.Item
                key={choice.label}
                title={choice.label}
                accessibilityLabel={choice.label}
                onPress={() => {
                  chosen.current = choice;
                  close();
                }}
                style={[tw`max-w-full border-t px-0`, { borderColor: rule }]}
                contentStyle={tw`max-w-full flex-1`}
                titleStyle={[
                  body,
                  tw`font-semibold`,
                  { color: choice.isDestructive ? danger : accent },
                ]}
              />
            ))}
          </View>
        </ThemeProvider>
      )}
    </Sheet>
  );
}
