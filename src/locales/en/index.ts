import { alerts } from './alerts';
import { common, connection, time } from './common';
import { conditions } from './conditions';
import { disclaimer } from './disclaimer';

export const en = {
  alerts,
  common,
  conditions,
  connection,
  disclaimer,
  time,
};
