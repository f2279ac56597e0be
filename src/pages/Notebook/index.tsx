import { useState } from 'react';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { useNotebookSection } from '@/hooks/useNotebookSection';
import { Newest } from './Newest';
import { TaskDialog, type Task } from './TaskDialog';
import { Unreadable } from './Unreadable';

export function Notebook() {
  const films = useNotebookSection('films');
  const posters = useNotebookSection('posters');
  const [task, setTask] = useState<Task | null>(null);

  const failure = films.failure ?? posters.failure;
  const retry = () => {
    films.retry();
    posters.retry();
  };

  return (
    <Page>
      <PageHeader title="Notebook" />
      {failure && <Unreadable failure={failure} onRetry={retry} />}
      <Newest section="films" entries={films.entries} onTask={setTask} />
      <Newest section="posters" entries={posters.entries} onTask={setTask} />
      {task && <TaskDialog task={task} onClose={() => setTask(null)} />}
    </Page>
  );
}
