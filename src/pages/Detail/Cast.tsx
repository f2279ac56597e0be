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
            style={tw`flex-row items-baseline gap-4`}
          >
            <Ink variant="label" style={tw`flex-1`}>
              {name}
            </Ink>
            {character !== '' && (
              <Ink
                variant="caption"
                tone="softInk"
                style={tw`flex-1 text-right`}
              >
                {character}
              </Ink>
            )}
          </View>
        ))}
      </View>
    </>
  );
}
