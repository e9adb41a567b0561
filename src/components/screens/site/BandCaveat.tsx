import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/context/ThemeContext';
import type { RatingResult } from '@/domain/rating';

import { Notice } from './Notice';

/** Precedes a chart of bands that do not decide `result`, so that a green band is no verdict. */
export function BandCaveat({ result }: { result: RatingResult }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { rating, reason } = result;

  if (reason !== 'ALERT' && reason !== 'ALERTS_UNAVAILABLE') return null;
  return (
    <Notice
      icon="bell-alert"
      tone={palette.rating[rating]}
      title={t(`conditions.reason.${reason}`)}
      message={t(`site.bands.caveat.${reason}`)}
    />
  );
}
