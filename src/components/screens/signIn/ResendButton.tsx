import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ErrorText } from '@/components/forms/ErrorText';
import { SECOND_MS } from '@/domain/time';

import { describeSignInError } from './describeSignInError';

const COOLDOWN_SECONDS = 30;

interface ResendButtonProps {
  /** When the last link was sent, by the device's clock. Key the button by it. */
  sentAt: number;
  onResend: () => Promise<void>;
}

export function ResendButton({ sentAt, onResend }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Reads the clock at each tick, because timers stop while the user is in their mail app.
  useEffect(() => {
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - sentAt) / SECOND_MS);
      setRemainingSeconds(Math.max(0, COOLDOWN_SECONDS - elapsedSeconds));
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [sentAt]);

  async function resendLink(): Promise<void> {
    setIsSending(true);
    setErrorMessage(null);
    await onResend().catch((error: unknown) => setErrorMessage(describeSignInError(error, t)));
    setIsSending(false);
  }

  return (
    <>
      {errorMessage !== null && <ErrorText message={errorMessage} />}
      <Button
        variant="secondary"
        label={
          remainingSeconds > 0
            ? t('signIn.inbox.resendCountdown', { seconds: remainingSeconds })
            : t('signIn.inbox.resend')
        }
        disabled={remainingSeconds > 0}
        busy={isSending}
        onPress={resendLink}
      />
    </>
  );
}
