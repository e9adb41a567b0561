import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/context/ThemeContext';

/** A themed `refreshControl`. On Android the scroll view passes itself in as `children`. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const palette = usePalette();
  return (
    <RefreshControl
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.floating}
      {...props}
    />
  );
}
