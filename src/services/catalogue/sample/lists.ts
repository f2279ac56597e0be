import orderBy from 'lodash/orderBy';
import type { ListName } from '@/types/film';
import { cosy } from './titles/cosy';
import { dreamy } from './titles/dreamy';
import { invented } from './titles/invented';
import { melancholy } from './titles/melancholy';
import { romantic } from './titles/romantic';
import { series } from './titles/series';
import { spooky } from './titles/spooky';
import { thrilled } from './titles/thrilled';
import type { SampleTitle } from './types';

const RELEASED = [cosy, thrilled, melancholy, romantic, spooky, dreamy].flat();

export const TITLES = [...RELEASED, ...series, ...invented];

/** Ordered by eye, so that neighbouring posters set each other off. The first is the cover. */
const TRENDING = [
  'spirited-away',
  'dune',
  'grand-budapest',
  'men-in-black',
  'jaws',
  'amelie',
  'interstellar',
  'dawn-treader',
  'la-la-land',
  'alien',
  'totoro',
  'fury-road',
  'social-network',
  'seven-samurai',
  'finding-nemo',
  'shining',
  'before-sunrise',
  'arrival',
  'wizard-of-oz',
  'mood-for-love',
  'life-of-pi',
  'birds',
  'italian-job',
  'casablanca',
];

export const LISTS: Record<ListName, SampleTitle[]> = {
  trending: TRENDING.flatMap(slug =>
    RELEASED.filter(film => film.slug === slug),
  ),
  nowPlaying: orderBy(
    RELEASED.filter(film => film.year >= 2000),
    'year',
    'desc',
  ),
  popular: orderBy(RELEASED, 'rating', 'desc'),
  upcoming: invented,
};
