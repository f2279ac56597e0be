import { Button } from '@/components/Button';
import { PaperNote } from '@/components/PaperNote';

export function Unreadable({
  failure,
  onRetry,
}: {
  failure: string;
  onRetry: () => void;
}) {
  return (
    <PaperNote title="Your notebook could not be opened" message={failure}>
      <Button label="Retry" onPress={onRetry} />
    </PaperNote>
  );
}
