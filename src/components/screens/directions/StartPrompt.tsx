import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { useIsOffline } from '@/hooks/useLaunchData';
import type { LocationResult } from '@/services/location';

interface StartPromptProps {
  location?: LocationResult;
  onSearch: () => void;
}

export function StartPrompt({ location, onSearch }: StartPromptProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <IconParagraph
        icon="cloud-off-outline"
        title={t('directions.failure.UNAVAILABLE.title')}
        body={t('site.access.routingOffline')}
      />
    );
  }
  const sentences = [
    location && location.status !== 'FOUND' && t(`location.failure.${location.status}`),
    t('directions.chooseStartMessage'),
  ];
  return (
    <>
      <IconParagraph
        icon="map-marker-plus-outline"
        title={t('directions.chooseStartTitle')}
        body={sentences.filter(Boolean).join(' ')}
      />
      <Button icon="magnify" label={t('directions.searchStart')} onPress={onSearch} />
    </>
  );
}
