import { useOverlays } from '@/store/overlays';
import { MoodPicker } from '../MoodPicker';
import { ChoiceSheet } from './ChoiceSheet';
import { Notice } from './Notice';

/** What stands over every screen: the one sheet, and the latest notice. */
export function Overlays() {
  const { sheet, notice } = useOverlays();

  return (
    <>
      {notice && <Notice key={notice.id} text={notice.text} />}
      {sheet === 'moods' ? (
        <MoodPicker />
      ) : (
        sheet && <ChoiceSheet key={sheet.title} {...sheet} />
      )}
    </>
  );
}
