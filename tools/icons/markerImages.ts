/** Values for the placeholders of svg/marker.svg. Lengths are in points. */
export interface MarkerImage {
  size: number;
  discScale: number;
  fillColor: string;
  glyphColor: string;
  /** Name of a file in svg/glyphs, without its extension. */
  glyphName?: string;
  label?: { text: string; fontSize: number };
  haloRadius?: number;
  hasWarningBadge?: boolean;
}

const ACCENT_COLOR = '#0b6ba8';
const CLUSTER_COLOR = '#27405f';
const BASE_MARKER = { size: 44, discScale: 1, glyphColor: '#ffffff' };
const GOOD_MARKER = { ...BASE_MARKER, fillColor: '#15803d', glyphName: 'check' };

const SITE_MARKERS: Record<string, MarkerImage> = {
  good: GOOD_MARKER,
  'good-warning': { ...GOOD_MARKER, hasWarningBadge: true },
  caution: {
    ...BASE_MARKER,
    fillColor: '#f59014',
    glyphColor: '#1f1300',
    glyphName: 'exclamation',
  },
  'not-practicable': { ...BASE_MARKER, fillColor: '#d42a2a', glyphName: 'cross' },
  unknown: { ...BASE_MARKER, fillColor: '#6b7280', glyphName: 'question' },
};

const SELECTED_SITE_MARKERS = Object.fromEntries(
  Object.entries(SITE_MARKERS).map(([name, marker]) => [
    `${name}-selected`,
    { ...marker, size: 64, discScale: 1.45, haloRadius: 30 },
  ]),
);

function buildClusterMarker(text: string, fontSize: number, discScale: number): MarkerImage {
  return { ...BASE_MARKER, fillColor: CLUSTER_COLOR, discScale, label: { text, fontSize } };
}

const EXACT_CLUSTER_MARKERS = Object.fromEntries(
  [2, 3, 4, 5, 6, 7, 8, 9].map((siteCount) => [
    `cluster-${siteCount}`,
    buildClusterMarker(String(siteCount), 14.5, 1.08),
  ]),
);

export const MARKER_IMAGES: Record<string, MarkerImage> = {
  ...SITE_MARKERS,
  ...SELECTED_SITE_MARKERS,
  ...EXACT_CLUSTER_MARKERS,
  'cluster-10-plus': buildClusterMarker('10+', 11.5, 1.16),
  'cluster-50-plus': buildClusterMarker('50+', 11.5, 1.16),
  'cluster-100-plus': buildClusterMarker('100+', 9.5, 1.18),
  parking: { ...BASE_MARKER, fillColor: ACCENT_COLOR, label: { text: 'P', fontSize: 17 } },
  'route-start': { ...BASE_MARKER, fillColor: ACCENT_COLOR, discScale: 0.8, glyphName: 'ring' },
  'user-position': { ...BASE_MARKER, fillColor: '#1a7ff0', discScale: 0.68, haloRadius: 20 },
};
