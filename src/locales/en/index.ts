import { about } from './about';
import { account } from './account';
import { alerts } from './alerts';
import { common, connection, time } from './common';
import { conditions } from './conditions';
import { disclaimer } from './disclaimer';
import { favourites } from './favourites';
import { location, map, nearby, search } from './map';
import { notifications } from './notifications';
import { signIn } from './signIn';
import { directions, images, ratingGuide, site } from './site';

export const en = {
  about,
  account,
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
  notifications,
  ratingGuide,
  search,
  signIn,
  site,
  time,
};
