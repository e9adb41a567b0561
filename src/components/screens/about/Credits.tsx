import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/settings/RowGroup';

import { SourceRow } from './SourceRow';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function Credits(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SourceRow
        icon="map-outline"
        title={t('about.credits.map')}
        description={t('about.credits.mapSources')}
        websiteUrl={OPENSTREETMAP_COPYRIGHT_URL}
      />
      <SourceRow
        icon="chart-line"
        title={t('about.credits.readings')}
        description="Vigicrues, Hub’Eau, Licence Ouverte"
        websiteUrl="https://hubeau.eaufrance.fr"
      />
      <SourceRow
        icon="weather-partly-cloudy"
        title={t('about.credits.weather')}
        description="Open-Meteo.com, CC BY 4.0"
        websiteUrl="https://open-meteo.com"
      />
      <SourceRow
        icon="directions"
        title={t('about.credits.routes')}
        description={t('about.credits.routesSource')}
        websiteUrl={OPENSTREETMAP_COPYRIGHT_URL}
      />
    </RowGroup>
  );
}
