import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/buttons/ChipGroup';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { ACTIVITY_ICONS } from '@/constants/icons';

import type { ActivityChoice } from './useActivityChoice';
import { useSiteLayout } from './useSiteLayout';

/** The chips wrap, because a row that scrolls sideways would compete with the tab pager. */
export function ActivityChips({ choice }: { choice: ActivityChoice }): ReactElement | null {
  const { t } = useTranslation();
  const { isCompact } = useSiteLayout();
  if (choice.activities.length < 2) return null;
  return (
    <ChipGroup label={t('conditions.activitySelector')}>
      {choice.activities.map((activity) => (
        <ChoiceChip
          key={activity}
          label={t(`conditions.activity.${activity}`)}
          icon={isCompact ? undefined : ACTIVITY_ICONS[activity]}
          selected={activity === choice.assessment?.activity}
          onPress={() => choice.chooseActivity(activity)}
        />
      ))}
    </ChipGroup>
  );
}
