import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, ThemeProvider } from 'react-native-paper';
import tw from 'twrnc';
import { usePaperTheme } from '@/hooks/usePaperTheme';
import { Ink } from '@/mood/look/Ink';
import { Tape } from '@/mood/look/Tape';
import { KeyboardAvoidingView } from '@/services/device/inputViews';

interface Props {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Buttons, the main one last. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. The Modal keeps focus inside it and answers Escape and Android's Back. */
export function Dialog({
  title,
  message,
  onDismiss,
  actions,
  children,
}: Props) {
  const theme = usePaperTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <View style={tw`flex-1`}>
          <ThemeProvider theme={theme}>
            <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`gap-3 px-5 pb-4`}
              >
                <Ink role="heading" variant="heading">
                  {title}
                </Ink>
                {message && <Ink>{message}</Ink>}
                {children}
              </ScrollView>
              <PaperDialog.Actions style={tw`flex-wrap gap-y-2 px-5 pb-5`}>
                {actions}
              </PaperDialog.Actions>
              <Tape at="top" length={84} tilt={-2} />
            </PaperDialog>
          </ThemeProvider>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    marginHorizontal: 0,
  },
});
