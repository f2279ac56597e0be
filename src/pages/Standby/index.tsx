import { useWindowDimensions } from 'react-native';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PaperNote } from '@/components/PaperNote';
import { useSystemBars } from '@/hooks/useSystemBars';
import { Backdrop } from '@/mood/look/Backdrop';

const NOTES = {
  otherTab: {
    title: 'Your notebook is open in another tab',
    message:
      'It can be open in only one at a time. Carry on there, or close that tab and it will open here.',
  },
  wiping: {
    title: 'Deleting your data',
    message: 'This takes a moment.',
  },
};

/** Stands in for the whole app while it cannot use its storage. */
export function Standby({ reason }: { reason: keyof typeof NOTES }) {
  const { width, height } = useWindowDimensions();
  useSystemBars();

  return (
    <>
      <Backdrop width={width} height={height} isStill />
      <Page>
        <PageHeader title="Movie Trailer Browser" />
        <PaperNote {...NOTES[reason]} />
      </Page>
    </>
  );
}
