import { ActivityIndicator, StyleSheet } from 'react-native';
import tw from 'twrnc';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { usePalette } from '@/mood/look/useMood';

/** Not a dialog: iOS will not open the share sheet while one is closing. */
export function ExportProgress({ step }: { step: string }) {
  const { accent } = usePalette();

  return (
    <Surface
      style={[StyleSheet.absoluteFill, tw`items-center justify-center px-6`]}
    >
      <Card
        accessible
        role="progressbar"
        aria-label={step}
        tilt={-1}
        tape={['top']}
        style={tw`items-center gap-2 px-5 pb-4 pt-6`}
      >
        <ActivityIndicator aria-hidden color={accent} />
        <Ink variant="hand" style={tw`text-center`}>
          {step}
        </Ink>
      </Card>
    </Surface>
  );
}
