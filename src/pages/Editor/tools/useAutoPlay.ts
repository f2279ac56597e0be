import { useEffect, useEffectEvent } from 'react';
import type { FilmPicture } from '@/poster/types';
import type { BasePictures } from '@/services/notebook/basePictures';
import {
  endPreview,
  shownDesign,
  showSlide,
  useOpenPoster,
} from '@/store/openPoster';
import { notify } from '@/store/overlays';

const SLIDE_MS = 3000;

/** While the slideshow plays, previews each picture in turn. The next loads while one shows. */
export function useAutoPlay(slides: FilmPicture[], pictures: BasePictures) {
  const autoPlay = useOpenPoster(state => state.autoPlay);

  const nextSlide = useEffectEvent(() => {
    const { picture } = shownDesign(useOpenPoster.getState());
    const at = slides.findIndex(({ path }) => path === picture?.path);
    return slides[(at + 1) % slides.length];
  });

  useEffect(() => {
    const next = autoPlay && nextSlide();
    if (!next) return;
    const loading = pictures.fetchSmall(next);
    const timer = setTimeout(
      async () => {
        const hasLoaded = await loading;
        if (useOpenPoster.getState().autoPlay !== autoPlay) return;
        if (hasLoaded) return showSlide(next);
        endPreview();
        notify('The next picture did not load, so the slideshow has stopped.');
      },
      autoPlay.picture ? SLIDE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [autoPlay, pictures]);
}
