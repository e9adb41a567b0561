import { useTranslation } from 'react-i18next';

import type { Position } from '@/api/types';
import { CAMERA_LIMITS } from '@/constants/basemap';
import { useServices } from '@/context/ServicesContext';
import { containsPosition } from '@/domain/map/geography';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { hideSnackbar, showSnackbar } from '@/stores/snackbarStore';

export interface LocateControl {
  isLocating: boolean;
  locateUser: () => Promise<void>;
}

const SNACKBAR_ID = 'location';

/** Calls `onLocated` with a position that the map covers, and explains any other outcome. */
export function useLocateUser(onLocated: (position: Position) => void): LocateControl {
  const { t } = useTranslation();
  const { links } = useServices();
  const { isLocating, requestPosition } = useLocationRequest();

  async function locateUser(): Promise<void> {
    hideSnackbar(SNACKBAR_ID);
    const result = await requestPosition();
    if (result.status !== 'FOUND') {
      const settingsAction = { label: t('location.openSettings'), onPress: links.openSettings };
      showSnackbar({
        id: SNACKBAR_ID,
        message: t(`location.failure.${result.status}`),
        action: result.status === 'DENIED' ? settingsAction : undefined,
      });
    } else if (containsPosition(CAMERA_LIMITS.centerBounds, result.position)) {
      onLocated(result.position);
    } else {
      showSnackbar({ id: SNACKBAR_ID, message: t('map.outsideMap') });
    }
  }

  return { isLocating, locateUser };
}
