import { useState } from 'react';
import { EmptyPrompt } from '@/components/EmptyPrompt';
import { PageHeader } from '@/components/PageHeader';
import { PageList, useGridColumns } from '@/components/PageList';
import { useNotebookSection } from '@/hooks/useNotebookSection';
import type { StackPageProps } from '@/types/routes';
import { EntryCard, entryKey } from './EntryCard';
import { SECTIONS } from './sections';
import { TaskDialog, type Task } from './TaskDialog';
import { Unreadable } from './Unreadable';

/** The whole of one section. */
export function Scrapbook({ route, navigation }: StackPageProps<'Scrapbook'>) {
  const { section } = route.params;
  const { entries, failure, retry, loadMore } = useNotebookSection(section);
  const columns = useGridColumns();
  const [task, setTask] = useState<Task | null>(null);
  const { title, prompt } = SECTIONS[section];

  return (
    <>
      <PageList
        data={entries}
        numColumns={columns}
        keyExtractor={entryKey}
        renderItem={({ item }) => <EntryCard entry={item} onTask={setTask} />}
        onEndReached={loadMore}
        header={<PageHeader title={title} onBack={navigation.goBack} />}
        footer={
          failure ? (
            <Unreadable failure={failure} onRetry={retry} />
          ) : (
            entries?.length === 0 && <EmptyPrompt line={prompt} />
          )
        }
      />
      {task && <TaskDialog task={task} onClose={() => setTask(null)} />}
    </>
  );
}
