import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { DataSection } from './DataSection';
import { FilmsSection } from './FilmsSection';
import { LookSection } from './LookSection';

export function Settings() {
  return (
    <Page>
      <PageHeader title="Settings" />
      <LookSection />
      <FilmsSection />
      <DataSection />
    </Page>
  );
}
