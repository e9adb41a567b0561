import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Site } from '@/api/types';
import { Button } from '@/components/buttons/Button';
import { useServices } from '@/context/ServicesContext';
import { getDestination } from '@/domain/access';
import { showSnackbar } from '@/stores/snackbarStore';

interface MapsAppButtonProps {
  site: Site;
  variant: 'primary' | 'secondary';
}

export function MapsAppButton({ site, variant }: MapsAppButtonProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();

  function openMapsApp(): void {
    links
      .openUrl(buildMapsUrl(site))
      .catch(() => showSnackbar({ message: t('site.access.noMapsApp') }));
  }

  return (
    <Button
      variant={variant}
      icon="open-in-new"
      label={t('site.access.openInMapsApp')}
      onPress={openMapsApp}
    />
  );
}

/** Returns the platform's URL for a pin at the destination, labelled with the site's name. */
function buildMapsUrl(site: Site): string {
  const { lat, lon } = getDestination(site);
  // In a geo: URL, parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(site.name).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'android'
    ? `geo:${lat},${lon}?q=${lat},${lon}(${label})`
    : `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`;
}
