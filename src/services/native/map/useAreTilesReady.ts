import { useEffect, useState } from 'react';

import type { Palette } from '@/constants/colors/palette';
import { i18n } from '@/locales/i18n';
import { showSnackbar } from '@/stores/snackbarStore';

import { areTilesUnpacked, unpackTiles } from './unpackTiles';

/** Unpacks the tiles if needed. `scheme` must not change while the caller is mounted. */
export function useAreTilesReady(scheme: Palette['scheme']): boolean {
  const [areTilesReady, setAreTilesReady] = useState(() => areTilesUnpacked(scheme));

  useEffect(() => {
    function startUnpack(): void {
      unpackTiles(scheme).then(
        () => setAreTilesReady(true),
        () =>
          showSnackbar({
            message: i18n.t('map.tilesFailed'),
            action: { label: i18n.t('common.retry'), onPress: startUnpack },
          }),
      );
    }
    if (!areTilesReady) startUnpack();
  }, [areTilesReady, scheme]);

  return areTilesReady;
}
