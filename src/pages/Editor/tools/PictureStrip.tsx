import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';
import tw from 'twrnc';
import { FilmPicture } from '@/components/FilmPicture';
import { Surface } from '@/mood/look/Surface';
import { useLookOptions, usePalette } from '@/mood/look/useMood';
import { choosePicture } from '@/poster/edits';
import type { FilmPicture as Slide } from '@/poster/types';
import type { BasePictures } from '@/services/notebook/basePictures';
import { editPoster, endPreview } from '@/store/openPoster';
import { notify } from '@/store/overlays';
import { RING_SPACE, Sample } from './Sample';

const HEIGHT = 72;
const WIDTHS = { backdrop: 128, poster: 48 };
const NAMES = { backdrop: 'Backdrop', poster: 'Poster' };

interface Props {
  /** Backdrops first. */
  slides: Slide[];
  pictures: BasePictures;
  chosen: Slide | null;
  previewed: Slide | null;
  footer: ReactElement | null;
}

export function PictureStrip({
  slides,
  pictures,
  chosen,
  previewed,
  footer,
}: Props) {
  const navigation = useNavigation();
  const { accent } = usePalette();
  const { reduceMotion } = useLookOptions();
  const list = useRef<FlatList<Slide>>(null);
  const lastAsked = useRef<Slide>(null);
  const [loading, setLoading] = useState<Slide | null>(null);
  const backdrops = slides.filter(({ kind }) => kind === 'backdrop').length;
  const inView = slides.findIndex(
    ({ path }) => path === (previewed ?? chosen)?.path,
  );

  const placeOf = (index: number) => ({
    index,
    length: RING_SPACE + (index < backdrops ? WIDTHS.backdrop : WIDTHS.poster),
    offset:
      index * (RING_SPACE + WIDTHS.poster) +
      Math.min(index, backdrops) * (WIDTHS.backdrop - WIDTHS.poster),
  });
  const offset = Math.max(0, placeOf(inView).offset - WIDTHS.backdrop / 2);

  useEffect(() => {
    list.current?.scrollToOffset({ offset, animated: !reduceMotion });
  }, [offset, reduceMotion]);

  async function choose(slide: Slide) {
    endPreview();
    lastAsked.current = slide;
    setLoading(slide);
    const hasLoaded = await pictures.fetchSmall(slide);
    if (lastAsked.current !== slide || !navigation.isFocused()) return;
    setLoading(null);
    if (hasLoaded) editPoster(choosePicture(slide));
    else
      notify(
        'That picture did not load. Check the connection, then try again.',
      );
  }

  return (
    <FlatList
      ref={list}
      horizontal
      role="radiogroup"
      aria-label="Pictures"
      data={slides}
      windowSize={3}
      initialNumToRender={6}
      keyExtractor={({ path }) => path}
      getItemLayout={(_, index) => placeOf(index)}
      ListFooterComponent={footer}
      style={tw`grow-0`}
      renderItem={({ item: slide, index }) => (
        <Sample
          label={`${NAMES[slide.kind]} ${index < backdrops ? index + 1 : index + 1 - backdrops}`}
          isChosen={slide.path === chosen?.path}
          isMarked={slide.path === previewed?.path}
          onChoose={() => choose(slide)}
        >
          <FilmPicture {...slide} width={WIDTHS[slide.kind]} height={HEIGHT}>
            {slide.path === loading?.path && (
              <Surface fill="card" style={tw`absolute rounded-full p-1.5`}>
                <ActivityIndicator aria-label="Loading" color={accent} />
              </Surface>
            )}
          </FilmPicture>
        </Sample>
      )}
    />
  );
}
