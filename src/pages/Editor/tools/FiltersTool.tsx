import { Image } from 'expo-image';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import tw from 'twrnc';
import { Ink } from '@/mood/look/Ink';
import { useMood } from '@/mood/look/useMood';
import { renderFilterPreviews } from '@/poster/drawing/renderPoster';
import { setFilter } from '@/poster/edits';
import { FILTERS, filtersStartingWith } from '@/poster/filters';
import { INTENSITY } from '@/poster/limits';
import type { Sitting } from '@/services/notebook/sitting';
import {
  editPoster,
  presentDesign,
  previewEdit,
  useOpenPoster,
} from '@/store/openPoster';
import { Sample } from './Sample';
import { Slider } from './Slider';

export function FiltersTool({
  sitting: { kit, pictures },
}: {
  sitting: Sitting;
}) {
  const first = useMood().filter;
  const picture = useOpenPoster(state => presentDesign(state).picture);
  const crop = useOpenPoster(state => presentDesign(state).crop);
  const filter = useOpenPoster(state => presentDesign(state).filter);
  const previews = useMemo(
    () =>
      renderFilterPreviews(
        ['none', ...filtersStartingWith(first)],
        crop,
        pictures.imageOf(picture),
        kit,
      ),
    [first, crop, picture, pictures, kit],
  );

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Filter"
        style={tw`grow-0`}
      >
        {previews.map(({ preset, uri }) => {
          const name = preset === 'none' ? 'None' : FILTERS[preset].name;
          // At no intensity a new look would seem not to work.
          const intensity = filter.intensity || INTENSITY.max;
          return (
            <Sample
              key={preset}
              label={name}
              isChosen={preset === filter.preset}
              onChoose={() => editPoster(setFilter({ preset, intensity }))}
              caption={
                <Ink variant="badge" style={tw`px-0.5`}>
                  {name}
                </Ink>
              }
            >
              <Image
                source={{ uri }}
                cachePolicy="none"
                accessibilityLabel=""
                style={tw`h-16 w-16`}
              />
            </Sample>
          );
        })}
      </ScrollView>
      {filter.preset === 'none' ? (
        <Ink variant="note" style={tw`min-h-11 pt-2.5 text-center`}>
          Pick a look for the picture.
        </Ink>
      ) : (
        <Slider
          label="Intensity"
          range={INTENSITY}
          value={filter.intensity}
          onSlide={intensity => previewEdit(setFilter({ intensity }))}
          onChange={intensity => editPoster(setFilter({ intensity }))}
        />
      )}
    </>
  );
}
