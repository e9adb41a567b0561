import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import { showSnackbar } from '@/stores/snackbarStore';
import { signOut } from '@/sync/account/accountActions';

import { DeleteAccountDialog } from './DeleteAccountDialog';

export function SessionActions(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const palette = usePalette();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleSignOut(): void {
    void signOut(services);
    showSnackbar({ message: t('account.signedOut') });
  }

  return (
    <>
      <RowGroup>
        <SettingsRow icon="logout" title={t('account.signOut')} onPress={handleSignOut} />
        <SettingsRow
          icon="trash-can-outline"
          color={palette.danger}
          title={t('account.deletion.action')}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
