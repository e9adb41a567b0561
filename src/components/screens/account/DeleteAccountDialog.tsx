import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { ErrorText } from '@/components/forms/ErrorText';
import { useServices } from '@/context/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';
import { deleteAccount } from '@/sync/account/accountActions';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const isDeleting = status === 'deleting';

  function confirmDeletion(): void {
    setStatus('deleting');
    deleteAccount(services).then(
      (isDeleted) =>
        showSnackbar({ message: t(`account.deletion.${isDeleted ? 'done' : 'signInFirst'}`) }),
      () => setStatus('failed'),
    );
  }

  return (
    <Dialog
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      onClose={() => !isDeleting && onClose()}
    >
      {status === 'failed' && <ErrorText message={t('account.deletion.failed')} />}
      <Button
        variant="destructive"
        label={t('account.deletion.confirm')}
        busy={isDeleting}
        onPress={confirmDeletion}
      />
      <Button variant="plain" label={t('common.cancel')} disabled={isDeleting} onPress={onClose} />
    </Dialog>
  );
}
