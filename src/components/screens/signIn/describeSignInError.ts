import type { TFunction } from 'i18next';

import { getErrorCode } from '@/api/httpClient';

export function describeSignInError(error: unknown, t: TFunction): string {
  switch (getErrorCode(error)) {
    case 'RATE_LIMITED':
      return t('signIn.error.rateLimited');
    case 'UPSTREAM_UNAVAILABLE':
      return t('signIn.error.mailUnavailable');
    case 'INVALID_REQUEST':
      return t('signIn.email.invalid');
    default:
      return t('signIn.error.unreachable');
  }
}
