import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reading } from '@/api/types';
import { usePalette } from '@/context/ThemeContext';
import { isReadingStale } from '@/domain/readings';
import { useNow } from '@/hooks/useNow';

import { Pill } from './Pill';

/** Renders nothing while `reading` is fresh. */
export function StaleTag({ reading }: { reading: Reading }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const now = useNow();
  if (!isReadingStale(reading, now)) return null;
  return (
    <Pill label={t('conditions.stale')} icon="clock-alert-outline" tone={palette.rating.UNKNOWN} />
  );
}
