import { startTransition, useOptimistic, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileUpdate, UserProfile } from '@/api/types';
import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { AppText } from '@/components/text/AppText';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';
import { hasNotificationsEnabled } from '@/stores/accountStore';
import { showSnackbar } from '@/stores/snackbarStore';
import { updateProfile } from '@/sync/account/accountActions';

import { useNotificationPermission } from './useNotificationPermission';

export function NotificationSettings({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const palette = usePalette();
  const activity = useSelectedActivity();
  const { permission, requestPermission } = useNotificationPermission();
  const [settings, previewChanges] = useOptimistic(profile, (current, changes: ProfileUpdate) => ({
    ...current,
    ...changes,
  }));
  const isDenied = permission === 'denied';
  const isBlocked = hasNotificationsEnabled(profile) && (isDenied || permission === 'undetermined');

  function saveSetting(name: keyof ProfileUpdate, isEnabled: boolean): void {
    if (isEnabled) void requestPermission();
    startTransition(async () => {
      previewChanges({ [name]: isEnabled });
      await updateProfile(services, { [name]: isEnabled }).catch(() =>
        showSnackbar({ message: t('notifications.saveFailed') }),
      );
    });
  }

  return (
    <SettingsSection title={t('notifications.title')}>
      <RowGroup>
        <SwitchRow
          icon="bell-ring-outline"
          title={t('notifications.alerts.title')}
          description={t('notifications.alerts.description')}
          value={settings.notifyFavourites}
          onChange={(isEnabled) => saveSetting('notifyFavourites', isEnabled)}
        />
        <SwitchRow
          icon="water-check-outline"
          title={t('notifications.practicable.title')}
          description={t('notifications.practicable.description', {
            activity: t(`conditions.activity.${activity}`),
          })}
          value={settings.notifyPracticable}
          onChange={(isEnabled) => saveSetting('notifyPracticable', isEnabled)}
        />
        {isBlocked && (
          <SettingsRow
            icon="bell-off-outline"
            color={palette.danger}
            title={t(isDenied ? 'notifications.openSettings' : 'notifications.allow')}
            description={t('notifications.blocked')}
            trailingIcon="chevron-right"
            onPress={() => void (isDenied ? services.links.openSettings() : requestPermission())}
          />
        )}
      </RowGroup>
      <AppText variant="caption" secondary>
        {t('notifications.delayWarning')}
      </AppText>
    </SettingsSection>
  );
}
