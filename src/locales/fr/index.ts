import type { en } from '../en';
import { alerts } from './alerts';
import { common, connection, time } from './common';
import { conditions } from './conditions';
import { disclaimer } from './disclaimer';
import { favourites } from './favourites';
import { location, map, nearby, search } from './map';
import { directions, images, ratingGuide, site } from './site';

export const fr: typeof en = {
  alerts,
  common,
  conditions,
  connection,
  directions,
  disclaimer,
  favourites,
  images,
  location,
  map,
  nearby,
  ratingGuide,
  search,
  site,
  time,
};
