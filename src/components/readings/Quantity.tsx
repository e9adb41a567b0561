import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measure } from '@/api/types';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/hooks/useFormatters';

interface QuantityProps {
  value: number;
  measure: Measure;
  variant?: 'figure' | 'figureSmall';
}

/** A bold figure followed by its unit: "12.3 m³/s". */
export function Quantity({ value, measure, variant = 'figureSmall' }: QuantityProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  return (
    <AppText variant={variant}>
      {formatValue(value, measure)}
      <AppText variant={variant === 'figure' ? 'body' : 'caption'} secondary>
        {` ${t(`conditions.unit.${measure}`)}`}
      </AppText>
    </AppText>
  );
}
