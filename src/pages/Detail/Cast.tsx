import { View } from 'react-native';
import tw from 'twrnc';
import { SectionHeading } from '@/components/SectionHeading';
import { Ink } from '@/mood/look/Ink';
import type { MovieDetail } from '@/types/film';

export function Cast({ cast }: Pick<MovieDetail, 'cast'>) {
  if (cast.length === 0) return null;

  return (
    <>
      <SectionHeading>Cast</SectionHeading>
      <View role="list" aria-label="Cast" style={tw`gap-1.5`}>
        {cast.map(({ name, character }, place) => (
          <View
            key={place}
            role="listitem"
            style={tw`flex-row flex-wrap items-baseline justify-between gap-x-4`}
          >
            <Ink variant="label" style={tw`shrink`}>
              {name}
            </Ink>
            {character !== '' && (
              <Ink variant="caption" tone="softInk" style={tw`shrink`}>
                {character}
              </Ink>
            )}
          </View>
        ))}
      </View>
    </>
  );
}
