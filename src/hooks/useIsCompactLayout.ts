import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_HEIGHT = 640;

/** True on a short screen or with large text, where secondary parts give way to the content. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
