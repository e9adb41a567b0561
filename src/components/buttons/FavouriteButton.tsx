import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Site } from '@/api/types';
import { usePalette } from '@/context/ThemeContext';
import { MAX_FAVOURITES } from '@/domain/favourites';
import { addFavourite, removeFavourite, useFavouriteSiteIds } from '@/stores/favouritesStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { RoundButton } from './RoundButton';

interface FavouriteButtonProps {
  site: Site;
  /** For a plain background. By default the button floats over a photo. */
  flat?: boolean;
}

const ADDED_SCALE = 1.22;
const REMOVED_SCALE = 0.88;
const SCALE_DURATION_MS = 110;
const REBOUND_SPRING = { duration: 300, dampingRatio: 0.5 };

export function FavouriteButton({ site, flat }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isFavourite = useFavouriteSiteIds().includes(site.id);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function playFeedback(peakScale: number, impact: Haptics.ImpactFeedbackStyle): void {
    void Haptics.impactAsync(impact);
    scale.set(
      withSequence(
        withTiming(peakScale, { duration: SCALE_DURATION_MS }),
        withSpring(1, REBOUND_SPRING),
      ),
    );
  }

  function toggleFavourite(): void {
    if (isFavourite) {
      removeFavourite(site.id);
      playFeedback(REMOVED_SCALE, Haptics.ImpactFeedbackStyle.Light);
    } else if (addFavourite(site.id)) {
      playFeedback(ADDED_SCALE, Haptics.ImpactFeedbackStyle.Medium);
    } else {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
      showSnackbar({ message: t('favourites.limitReached', { max: MAX_FAVOURITES }) });
    }
  }

  return (
    <Animated.View style={scaleStyle}>
      <RoundButton
        icon={isFavourite ? 'star' : 'star-outline'}
        iconColor={isFavourite ? palette.accent : undefined}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
        flat={flat}
        onPress={toggleFavourite}
      />
    </Animated.View>
  );
}
