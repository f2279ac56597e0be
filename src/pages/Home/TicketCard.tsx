import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { FilmPicture } from '@/components/FilmPicture';
import { Touchable } from '@/components/Touchable';
import { useOpenFilm } from '@/hooks/useOpenFilm';
import { usePageFrame } from '@/hooks/usePageFrame';
import { Cutout } from '@/mood/look/Cutout';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { tiltOf } from '@/mood/tilt';
import type { MovieSummary } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { filmLabel, formatRating } from '@/utils/filmLabel';
import { genreNames } from '@/utils/genreNames';
import { ticketOutline } from './ticketOutline';

const HEIGHT = 116;
const STUB_WIDTH = 74;
const POSTER_WIDTH = 60;

export function TicketCard({
  film,
  width,
}: {
  film: MovieSummary;
  width: number;
}) {
  const open = useOpenFilm(film);
  const { hasLargeText } = usePageFrame();
  // It grows past HEIGHT only with large text.
  const [height, setHeight] = useState(HEIGHT);
  const rotate = `${tiltOf(filmKey(film)) / 2.5}deg`;

  return (
    <Touchable
      aria-label={filmLabel(film)}
      onPress={open}
      onLayout={({ nativeEvent }) =>
        setHeight(Math.max(HEIGHT, Math.round(nativeEvent.layout.height)))
      }
      style={[
        tw`mb-1 mt-3 flex-row items-center`,
        { width, minHeight: HEIGHT, transform: [{ rotate }] },
      ]}
    >
      <Surface lift={0.8} style={tw`absolute inset-x-1 inset-y-0`} />
      <Cutout
        path={ticketOutline(width, height, width - STUB_WIDTH)}
        fill="card"
      />
      {!hasLargeText && (
        <View style={tw`-mr-1 ml-4`}>
          <FilmPicture
            path={film.posterPath}
            kind="poster"
            width={POSTER_WIDTH}
          />
        </View>
      )}
      <View style={tw`flex-1 gap-0.5 py-2 pl-4 pr-1`}>
        <Ink variant="stamp" tone="softInk">
          {['Admit one', film.year].filter(Boolean).join(' · ')}
        </Ink>
        <Ink variant="cardTitle" numberOfLines={2}>
          {film.title}
        </Ink>
        <Ink variant="note" tone="accent" numberOfLines={1}>
          {genreNames(film.genreIds).slice(0, 2).join(', ')}
        </Ink>
      </View>
      <View style={[tw`items-center`, { width: STUB_WIDTH }]}>
        <Ink variant="title" tone="accent">
          {film.rating > 0 ? formatRating(film.rating) : '★'}
        </Ink>
        <Ink variant="badge" tone="softInk">
          {film.rating > 0 ? 'of 10' : 'New'}
        </Ink>
      </View>
    </Touchable>
  );
}
