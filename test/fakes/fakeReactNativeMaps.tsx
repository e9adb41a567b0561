/** Replaces react-native-maps with views that expose their props under a test id. */
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }), []);
  return <View testID="map" {...props} />;
}

export const Marker = jest.fn((props) => <View testID="marker" {...props} />);
export const Polyline = (props) => <View testID="line" {...props} />;
export const UrlTile = (props) => <View testID="tiles" {...props} />;
