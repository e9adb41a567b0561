import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measure } from '@/api/types';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/hooks/useFormatters';

interface QuantityProps {
  value: number;
  measure: Measure;
  variant?: 'figure' | 'figureSmall';
  /** For a value that is too old to stand for the present. */
  secondary?: boolean;
}

/** A bold figure followed by its unit: "12.3 m³/s". */
export function Quantity({
  value,
  measure,
  variant = 'figureSmall',
  secondary,
}: QuantityProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  return (
    <AppText variant={variant} secondary={secondary}>
      {formatValue(value, measure)}
      <AppText variant={variant === 'figure' ? 'body' : 'caption'} secondary>
        {` ${t(`conditions.unit.${measure}`)}`}
      </AppText>
    </AppText>
  );
}
