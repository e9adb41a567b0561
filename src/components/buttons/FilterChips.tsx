import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';

import { ChipScroller } from './ChipScroller';
import { ChoiceChip } from './ChoiceChip';

interface FilterChipsProps {
  label: string;
  allLabel: string;
  filterLabel: string;
  filterIcon: IconName;
  isFiltered: boolean;
  onChange: (isFiltered: boolean) => void;
}

/** The choice between a whole list and one subset of it. */
export function FilterChips({
  label,
  allLabel,
  filterLabel,
  filterIcon,
  isFiltered,
  onChange,
}: FilterChipsProps): ReactElement {
  return (
    <ChipScroller label={label}>
      <ChoiceChip label={allLabel} selected={!isFiltered} onPress={() => onChange(false)} />
      <ChoiceChip
        label={filterLabel}
        icon={filterIcon}
        selected={isFiltered}
        onPress={() => onChange(true)}
      />
    </ChipScroller>
  );
}
