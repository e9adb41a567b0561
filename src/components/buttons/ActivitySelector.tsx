import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ActivityCode } from '@/api/types';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';
import { updateSettings } from '@/stores/settingsStore';

import { ChipScroller } from './ChipScroller';
import { ChoiceChip } from './ChoiceChip';

/** Leaves part of the previous chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_INSET = 72;

export function ActivitySelector({ floating = false }: { floating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const cachedActivities = useLaunchItems('activities');
  const selectedActivity = useSelectedActivity();
  // Ratings can load before the activities do, and must never show without their activity.
  const activities =
    cachedActivities.length > 0 ? cachedActivities : [{ code: selectedActivity, enabled: true }];
  const isMotionReduced = useReducedMotion();
  const scrollerRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<ActivityCode, number>>>({});
  const selectedOffset = chipOffsets[selectedActivity] ?? 0;

  // Ratings depend on the selected activity, so its chip must be in view.
  useEffect(() => {
    const x = Math.max(0, selectedOffset - SELECTED_CHIP_INSET);
    scrollerRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ChipScroller ref={scrollerRef} label={t('conditions.activitySelector')}>
      {activities.map(({ code, enabled }) => (
        <View
          key={code}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [code]: layout.x }))
          }
        >
          <ChoiceChip
            label={t(`conditions.activity.${code}`)}
            icon={ACTIVITY_ICONS[code]}
            selected={code === selectedActivity}
            disabledReason={enabled ? undefined : t('conditions.comingSoon')}
            floating={floating}
            onPress={() => updateSettings({ selectedActivity: code })}
          />
        </View>
      ))}
    </ChipScroller>
  );
}
