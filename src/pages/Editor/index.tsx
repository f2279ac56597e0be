import { Button } from '@/components/Button';
import { LoadingLine } from '@/components/LoadingLine';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PaperNote } from '@/components/PaperNote';
import { useHandFonts } from '@/hooks/useHandFonts';
import { useSitting } from '@/hooks/useSitting';
import type { StackPageProps } from '@/types/routes';
import { Desk } from './Desk';

export function Editor({ route, navigation }: StackPageProps<'Editor'>) {
  const { sitting, failure, retry } = useSitting(route.params);
  useHandFonts();

  if (sitting) return <Desk key={sitting.id} sitting={sitting} />;
  return (
    <Page>
      <PageHeader title="Poster" onBack={navigation.goBack} />
      {failure ? (
        <PaperNote title="The poster did not open" message={failure}>
          <Button label="Retry" onPress={retry} />
        </PaperNote>
      ) : (
        <LoadingLine />
      )}
    </Page>
  );
}
