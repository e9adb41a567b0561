import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Site } from '@/api/types';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useServices } from '@/context/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';

const SHARE_ICON = Platform.OS === 'android' ? 'share-variant' : 'export-variant';

export function ShareButton({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, sharing } = useServices();

  function shareSite(): void {
    sharing
      .shareLink({ title: site.name, url: `${apiUrl}/share/${site.id}` })
      .catch(() => showSnackbar({ message: t('site.shareFailed') }));
  }

  return <RoundButton icon={SHARE_ICON} label={t('site.share')} onPress={shareSite} />;
}
