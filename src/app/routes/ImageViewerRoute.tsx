import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ImageViewerScreen } from '@/components/screens/imageViewer/ImageViewerScreen';

import type { RootStackParamList } from '../routeParams';

export function ImageViewerRoute({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ImageViewer'>): ReactElement {
  return <ImageViewerScreen {...route.params} />;
}
