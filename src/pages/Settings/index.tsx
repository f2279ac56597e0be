import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { LookSection } from './LookSection';

export function Settings() {
  return (
    <Page>
      <PageHeader title="Settings" />
      <LookSection />
    </Page>
  );
}
