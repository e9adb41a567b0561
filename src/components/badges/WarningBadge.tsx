import type { ReactElement } from 'react';

import { ALERT_ICONS, type IconName } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';
import type { Warning } from '@/domain/warnings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { Pill } from './Pill';

export function WarningBadge({ warning }: { warning: Warning }): ReactElement {
  const palette = usePalette();
  const now = useNow();
  const { formatWarning } = useFormatters();
  return (
    <Pill
      label={formatWarning(warning, now)}
      icon={getWarningIcon(warning)}
      tone={palette.rating.CAUTION}
    />
  );
}

export function getWarningIcon(warning: Warning): IconName {
  if (warning.kind === 'RISING_FAST') return 'chevron-double-up';
  return ALERT_ICONS[warning.kind === 'POLLUTION' ? 'POLLUTION' : warning.alert.type];
}
