import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/SettingsRow';
import type { IconName } from '@/constants/icons';
import { useServices } from '@/context/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';

interface SourceRowProps {
  icon: IconName;
  title: string;
  description: string;
  websiteUrl: string | null;
}

export function SourceRow({ websiteUrl, ...rowProps }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();

  if (websiteUrl === null) return <SettingsRow {...rowProps} />;
  const openWebsite = () =>
    links.openUrl(websiteUrl).catch(() => showSnackbar({ message: t('about.openFailed') }));
  return <SettingsRow role="link" trailingIcon="open-in-new" onPress={openWebsite} {...rowProps} />;
}
