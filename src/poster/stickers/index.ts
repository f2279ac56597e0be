import { dieCut } from './dieCut';
import { cinemaSeat, glasses, popcorn, soda, tickets } from './inTheStalls';
import {
  camera,
  clapperboard,
  directorsChair,
  filmReel,
  megaphone,
  spotlight,
} from './onSet';
import { favourite, masks, rosette, starAward, trophy } from './onTheNight';
import type { Sticker, StickerShape } from './types';

const sticker = (id: string, name: string, drawing: StickerShape[]) => ({
  id,
  name,
  shapes: dieCut(drawing),
});

export const STICKERS: readonly Sticker[] = [
  sticker('clapperboard', 'Clapperboard', clapperboard),
  sticker('film-reel', 'Film reel', filmReel),
  sticker('popcorn', 'Popcorn', popcorn),
  sticker('tickets', 'Tickets', tickets),
  sticker('3d-glasses', '3D glasses', glasses),
  sticker('directors-chair', "Director's chair", directorsChair),
  sticker('trophy', 'Trophy', trophy),
  sticker('camera', 'Film camera', camera),
  sticker('star-award', 'Star award', starAward),
  sticker('megaphone', 'Megaphone', megaphone),
  sticker('soda', 'Fizzy drink', soda),
  sticker('masks', 'Theatre masks', masks),
  sticker('spotlight', 'Spotlight', spotlight),
  sticker('cinema-seat', 'Cinema seat', cinemaSeat),
  sticker('rosette', 'Rosette', rosette),
  sticker('heart', 'Heart', favourite),
];
