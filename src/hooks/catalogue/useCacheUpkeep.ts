import { useEffect } from 'react';
import { purgeCatalogueCache } from '@/services/catalogue/cache/database';
import { capPictureCache } from '@/services/device/capPictureCache';

/** The first screen has the device to itself for this long. */
const FIRST_AFTER_MS = 5000;
const AGAIN_AFTER_MS = 10 * 60 * 1000;

/** Keeps the caches within their age and size. */
export function useCacheUpkeep() {
  useEffect(() => {
    let timer = setTimeout(function tidy() {
      void purgeCatalogueCache();
      void capPictureCache();
      timer = setTimeout(tidy, AGAIN_AFTER_MS);
    }, FIRST_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
