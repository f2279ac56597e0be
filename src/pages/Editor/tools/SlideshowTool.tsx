import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { LoadingLine } from '@/components/LoadingLine';
import { useFilmDetail } from '@/hooks/useFilmDetail';
import { Ink } from '@/mood/look/Ink';
import { choosePicture, setCrop } from '@/poster/edits';
import { filmPictures } from '@/poster/filmPictures';
import type { Sitting } from '@/services/notebook/sitting';
import {
  editPoster,
  endPreview,
  presentDesign,
  previewEdit,
  showSlide,
  useOpenPoster,
} from '@/store/openPoster';
import { PictureStrip } from './PictureStrip';
import { Slider } from './Slider';
import { useAutoPlay } from './useAutoPlay';

const PERCENT = { min: 0, max: 100 };

export function SlideshowTool({ sitting }: { sitting: Sitting }) {
  const { film, start, pictures } = sitting;
  const { detail, failure, retry } = useFilmDetail(film);
  const chosen = useOpenPoster(state => presentDesign(state).picture);
  const crop = useOpenPoster(state => presentDesign(state).crop);
  const autoPlay = useOpenPoster(state => state.autoPlay);
  const slides = filmPictures({ ...detail, ...film }, start.picture);
  const shown = autoPlay?.picture;

  useAutoPlay(slides, pictures);

  if (slides.length === 0 && !failure) {
    return detail ? (
      <Ink variant="hand" style={tw`text-center`}>
        This film has no pictures, so the paper is all yours.
      </Ink>
    ) : (
      <LoadingLine />
    );
  }

  return (
    <>
      <PictureStrip
        slides={slides}
        pictures={pictures}
        chosen={chosen}
        previewed={shown ?? null}
        footer={
          failure && !detail ? (
            <View style={tw`grow flex-row items-center gap-2 px-2`}>
              <Ink variant="caption" style={tw`max-w-32`}>
                The other pictures did not load.
              </Ink>
              <Button label="Retry" onPress={retry} />
            </View>
          ) : null
        }
      />
      <View style={tw`flex-row flex-wrap items-center gap-x-2 px-1 pt-1`}>
        <Button
          label={autoPlay ? 'Stop' : 'Auto-play'}
          icon={autoPlay ? 'stop' : 'play'}
          disabled={slides.length < 2}
          onPress={() => (autoPlay ? endPreview() : showSlide(null))}
        />
        {shown && (
          <Button
            kind="solid"
            label="Use this picture"
            onPress={() => editPoster(choosePicture(shown))}
            style={tw`grow`}
          />
        )}
        {!autoPlay && chosen?.kind === 'backdrop' && (
          <View style={tw`grow basis-40`}>
            <Slider
              label="Crop"
              range={PERCENT}
              value={Math.round(crop * 100)}
              onSlide={percent => previewEdit(setCrop(percent / 100))}
              onChange={percent => editPoster(setCrop(percent / 100))}
            />
          </View>
        )}
      </View>
    </>
  );
}
