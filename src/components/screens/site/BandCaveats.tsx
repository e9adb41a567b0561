import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/context/ThemeContext';
import type { SiteAssessment } from '@/domain/assessment';

import { Notice } from './Notice';
import { WarningBadges } from './WarningBadges';

/** Stands above each chart of bands, so that a green band is never taken for the verdict. */
export function BandCaveats({ assessment }: { assessment: SiteAssessment }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { rating, reason } = assessment.result;

  return (
    <>
      {(reason === 'ALERT' || reason === 'ALERTS_UNAVAILABLE') && (
        <Notice
          icon="bell-alert"
          tone={palette.rating[rating]}
          title={t(`conditions.reason.${reason}`)}
          message={t(`site.bands.caveat.${reason}`)}
        />
      )}
      <WarningBadges assessment={assessment} />
    </>
  );
}
