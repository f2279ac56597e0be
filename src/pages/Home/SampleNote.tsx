import tw from 'twrnc';
import { useCatalogue } from '@/hooks/useCatalogue';
import { Ink } from '@/mood/look/Ink';

export function SampleNote() {
  if (!useCatalogue().isSample) return null;

  return (
    <Ink variant="caption" tone="softInk" style={tw`px-4 pt-1.5 italic`}>
      Sample films, until a TMDB token is set
    </Ink>
  );
}
