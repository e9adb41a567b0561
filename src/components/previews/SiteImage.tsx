import { sum } from 'd3-array';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Site } from '@/api/types';
import { Landscape } from '@/components/illustrations/Landscape';

interface SiteImageProps {
  site: Site;
  size: 'thumbnail' | 'full';
  style: StyleProp<ViewStyle>;
}

const FADE_IN_MS = 150;

/** The site's first photo, over an illustration that shows where there is none or it fails. */
export function SiteImage({ site, size, style }: SiteImageProps): ReactElement {
  const photoUrl = size === 'thumbnail' ? site.thumbnailUrl : site.photos[0];
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <Landscape kind={site.kind} seed={sum(site.name, (character) => character.charCodeAt(0))} />
      {photoUrl && (
        <Image
          source={photoUrl}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          transition={FADE_IN_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
