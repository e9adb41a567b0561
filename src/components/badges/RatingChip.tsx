import type { ReactElement } from 'react';

import { RATING_ICONS } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';
import type { RatingResult } from '@/domain/rating';
import { useFormatters } from '@/hooks/useFormatters';

import { Pill } from './Pill';

export function RatingChip({ result }: { result: RatingResult }): ReactElement {
  const palette = usePalette();
  const { formatRating } = useFormatters();
  return (
    <Pill
      label={formatRating(result)}
      icon={RATING_ICONS[result.rating]}
      tone={palette.rating[result.rating]}
    />
  );
}
