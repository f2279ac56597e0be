import { useNavigation, useRoute } from '@react-navigation/native';
import { Component, useEffect, type ReactNode } from 'react';
import { logCrash } from '@/services/crashLog/crashLog';
import { Button } from './Button';
import { Page } from './Page';
import { PageHeader } from './PageHeader';
import { PaperNote } from './PaperNote';

interface State {
  crash: { error: unknown } | null;
}

/** A screen that throws becomes a note with a way back, and the rest of the app carries on. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError = (error: unknown) => ({ crash: { error } });

  override render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <CrashNote crash={crash} onRetry={() => this.setState({ crash: null })} />
    );
  }
}

function CrashNote({
  crash,
  onRetry,
}: {
  crash: { error: unknown };
  onRetry: () => void;
}) {
  const navigation = useNavigation();
  const { name } = useRoute();

  useEffect(() => {
    logCrash(name, crash.error).catch(() => undefined);
  }, [name, crash]);

  return (
    <Page>
      <PageHeader
        title="A torn page"
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
      <PaperNote
        title="This page could not be shown"
        message="All that you saved is safe. The crash is in a log that you can share from About, in Settings."
      >
        <Button label="Retry" onPress={onRetry} />
      </PaperNote>
    </Page>
  );
}
