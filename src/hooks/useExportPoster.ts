import { useState } from 'react';
import { renderExport } from '@/poster/drawing/renderPoster';
import { exportFileName } from '@/poster/exportFileName';
import {
  askToExport,
  DESTINATIONS,
  exportPng,
  type Destination,
} from '@/services/device/export';
import type { Sitting } from '@/services/notebook/sitting';
import { endPreview, presentDesign, useOpenPoster } from '@/store/openPoster';
import { notify, offerChoices } from '@/store/overlays';
import { atMost } from '@/utils/atMost';

const ORIGINAL_WAIT_MS = 10_000;

/** The share sheet does not tell a share from a cancel, so nothing is said after it. */
const WORDS: Record<Destination, { label: string; done?: string }> = {
  photos: {
    label: 'Save to photo library',
    done: 'Saved to your photo library.',
  },
  share: { label: 'Share' },
  download: { label: 'Download', done: 'Downloaded.' },
};

const SOFT_PICTURE =
  'The full-size picture has not downloaded, so this copy is less sharp.';

const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

/** Drawing holds up the thread, so the progress note must render and reach the screen first. */
async function letProgressShow() {
  await nextFrame();
  await nextFrame();
  await new Promise(resolve => setTimeout(resolve));
}

export function useExportPoster({ kit, pictures }: Sitting, name: string) {
  const [progress, setProgress] = useState<string | null>(null);

  const choiceOf = (destination: Destination) => ({
    label: WORDS[destination].label,
    onChoose: () =>
      exportTo(destination)
        .catch(() =>
          notify(
            'The poster was not exported. Check that this device has space, then try again.',
          ),
        )
        .finally(() => setProgress(null)),
  });

  async function exportTo(destination: Destination) {
    if (!(await askToExport(destination))) return explainRefusal();
    const design = presentDesign(useOpenPoster.getState());
    const { picture } = design;
    if (picture && !pictures.copyOf(picture)?.isOriginal) {
      setProgress('Fetching the full-size picture…');
      await atMost(ORIGINAL_WAIT_MS, pictures.fetchOriginal(picture));
    }
    setProgress('Drawing your poster…');
    await letProgressShow();
    const isSoft = picture !== null && !pictures.copyOf(picture)?.isOriginal;
    const png = renderExport(design, pictures.imageOf(picture), kit);
    setProgress(null);
    await exportPng(destination, exportFileName(name), png);
    const remarks = [WORDS[destination].done, isSoft && SOFT_PICTURE].filter(
      Boolean,
    );
    if (remarks.length > 0) notify(remarks.join(' '));
  }

  function explainRefusal() {
    offerChoices({
      title: 'No access to photos',
      message:
        'The poster cannot go in your photo library without your permission, which you can give in your phone’s settings. You can still share it, or save it from the share sheet.',
      choices: [choiceOf('share')],
    });
  }

  function offerExport() {
    endPreview();
    offerChoices({
      title: 'Export',
      message: 'A PNG picture of 1080 × 1620 pixels.',
      choices: DESTINATIONS.map(choiceOf),
    });
  }

  return { offerExport, progress };
}
