// react-native-swiper-flatlist 3.2.5 ships TypeScript source that fails under React 19's types.
// tsconfig.json maps the package to these declarations of the props in use, for tsc only.
import type { ReactElement } from 'react';
import type { FlatListProps } from 'react-native';

interface SwiperFlatListProps<Item> extends FlatListProps<Item> {
  /** The initial page. */
  index?: number;
  disableGesture?: boolean;
  onChangeIndex?: (change: { index: number; prevIndex: number }) => void;
}

export function SwiperFlatList<Item>(props: SwiperFlatListProps<Item>): ReactElement;
