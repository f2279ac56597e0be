import { useRef } from 'react';
import { View } from 'react-native';
import { Menu, ThemeProvider } from 'react-native-paper';
import tw from 'twrnc';
import { Ink } from '@/mood/look/Ink';
import { typographyOf } from '@/mood/look/typography';
import { useLookOptions } from '@/mood/look/useMood';
import { forgetSheet, type Choice, type Choices } from '@/store/overlays';
import { usePaperTheme } from '@/hooks/usePaperTheme';
import { Sheet } from './Sheet';

export function ChoiceSheet({ title, message, choices }: Choices) {
  const theme = usePaperTheme();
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
          <View role="menu" aria-label={title} style={tw`-mx-3 pt-1`}>
            {choices.map(choice => (
              <Menu.Item
                key={choice.label}
                title={choice.label}
                accessibilityLabel={choice.label}
                onPress={() => {
                  chosen.current = choice;
                  close();
                }}
                style={tw`max-w-full`}
                contentStyle={tw`max-w-full flex-1`}
                titleStyle={[
                  body,
                  choice.isDestructive && { color: theme.colors.error },
                ]}
              />
            ))}
          </View>
        </ThemeProvider>
      )}
    </Sheet>
  );
}
