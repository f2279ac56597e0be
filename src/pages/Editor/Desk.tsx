import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useExportPoster } from '@/hooks/useExportPoster';
import { useSavePoster } from '@/hooks/useSavePoster';
import type { TextLayer } from '@/poster/types';
import { listenToKeys } from '@/services/device/keys';
import type { Sitting } from '@/services/notebook/sitting';
import { presentDesign, useOpenPoster } from '@/store/openPoster';
import { Easel } from './canvas/Easel';
import { ExportProgress } from './ExportProgress';
import { LeaveGuard } from './LeaveGuard';
import { pressShortcut } from './commands';
import { TextDialog } from './TextDialog';
import { Toolbar } from './Toolbar';
import { Tools } from './tools';

export function Desk({ sitting }: { sitting: Sitting }) {
  const { top } = useSafeAreaInsets();
  const { save, name, failure, forgetFailure } = useSavePoster(sitting);
  const { offerExport, progress } = useExportPoster(sitting, name);
  const picture = useOpenPoster(state => presentDesign(state).picture);
  const [writing, setWriting] = useState<TextLayer | 'new' | null>(null);

  useEffect(() => listenToKeys(pressShortcut), []);
  useEffect(() => {
    if (picture) void sitting.pictures.fetchOriginal(picture);
  }, [picture, sitting]);

  return (
    <View style={[tw`flex-1`, { paddingTop: top }]}>
      <Toolbar
        onSave={save}
        onExport={offerExport}
        isExporting={progress !== null}
      />
      <Easel sitting={sitting} onWrite={setWriting}>
        {progress && <ExportProgress step={progress} />}
      </Easel>
      <Tools sitting={sitting} onWrite={setWriting} />
      {writing && (
        <TextDialog
          layer={writing === 'new' ? undefined : writing}
          onClose={() => setWriting(null)}
        />
      )}
      {failure && (
        <ConfirmDialog
          title="The poster was not saved"
          message={`${failure} Your work is still here.`}
          cancelLabel="Keep editing"
          confirmLabel="Retry"
          onConfirm={save}
          onDismiss={forgetFailure}
        />
      )}
      <LeaveGuard />
    </View>
  );
}
