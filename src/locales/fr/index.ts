import type { en } from '../en';
import { alerts } from './alerts';
import { common, connection, time } from './common';
import { conditions } from './conditions';
import { disclaimer } from './disclaimer';
import { favourites } from './favourites';
import { location, map, nearby, search } from './map';

export const fr: typeof en = {
  alerts,
  common,
  conditions,
  connection,
  disclaimer,
  favourites,
  location,
  map,
  nearby,
  search,
  time,
};
