import { View } from 'react-native';
import { Snackbar, ThemeProvider } from 'react-native-paper';
import tw from 'twrnc';
import { PAGE_MARGIN, usePageFrame } from '@/hooks/usePageFrame';
import { usePaperTheme } from '@/hooks/usePaperTheme';
import { forgetNotice } from '@/store/overlays';

const NOTICE_MS = 4000;
/** Clears the tab bar, the editor's tool tabs and Detail's pinned button. */
const ABOVE_BARS = 68;

export function Notice({ text }: { text: string }) {
  const theme = usePaperTheme();
  const { side } = usePageFrame();

  return (
    <ThemeProvider theme={theme}>
      <View
        style={[
          tw`absolute`,
          {
            left: side - PAGE_MARGIN,
            right: side - PAGE_MARGIN,
            bottom: ABOVE_BARS,
            top: 0,
            pointerEvents: 'none',
          },
        ]}
      >
        <Snackbar
          visible
          role="status"
          duration={NOTICE_MS}
          onDismiss={forgetNotice}
        >
          {text}
        </Snackbar>
      </View>
    </ThemeProvider>
  );
}
