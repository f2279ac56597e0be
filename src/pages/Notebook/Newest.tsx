import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { EmptyPrompt } from '@/components/EmptyPrompt';
import { SectionHeading } from '@/components/SectionHeading';
import type { Entry } from '@/hooks/useNotebookSection';
import type { NotebookSection } from '@/types/routes';
import { EntryCard, entryKey } from './EntryCard';
import { SECTIONS } from './sections';
import type { Task } from './TaskDialog';

/** Two rows, so that the posters are never more than a swipe away. */
const SHOWN = 4;

interface Props {
  section: NotebookSection;
  entries: Entry[] | undefined;
  onTask: (task: Task) => void;
}

/** The start of a section, and the way to the rest of it. */
export function Newest({ section, entries, onTask }: Props) {
  const navigation = useNavigation();
  const { title, prompt, showAll } = SECTIONS[section];
  if (!entries) return null;

  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {entries.length === 0 && <EmptyPrompt line={prompt} />}
      <View style={tw`flex-row flex-wrap items-start justify-between`}>
        {entries.slice(0, SHOWN).map(entry => (
          <EntryCard key={entryKey(entry)} entry={entry} onTask={onTask} />
        ))}
      </View>
      {entries.length > SHOWN && (
        <Button
          label={showAll}
          onPress={() => navigation.navigate('Scrapbook', { section })}
          style={tw`mt-3`}
        />
      )}
    </>
  );
}
