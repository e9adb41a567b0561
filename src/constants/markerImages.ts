/** Round images that are centred on their position: 44 points wide, or 64 when selected. */
export const MARKER_IMAGES = {
  good: require('@assets/markers/good.png'),
  'good-selected': require('@assets/markers/good-selected.png'),
  'good-warning': require('@assets/markers/good-warning.png'),
  'good-warning-selected': require('@assets/markers/good-warning-selected.png'),
  caution: require('@assets/markers/caution.png'),
  'caution-selected': require('@assets/markers/caution-selected.png'),
  'not-practicable': require('@assets/markers/not-practicable.png'),
  'not-practicable-selected': require('@assets/markers/not-practicable-selected.png'),
  unknown: require('@assets/markers/unknown.png'),
  'unknown-selected': require('@assets/markers/unknown-selected.png'),
  'cluster-2': require('@assets/markers/cluster-2.png'),
  'cluster-3': require('@assets/markers/cluster-3.png'),
  'cluster-4': require('@assets/markers/cluster-4.png'),
  'cluster-5': require('@assets/markers/cluster-5.png'),
  'cluster-6': require('@assets/markers/cluster-6.png'),
  'cluster-7': require('@assets/markers/cluster-7.png'),
  'cluster-8': require('@assets/markers/cluster-8.png'),
  'cluster-9': require('@assets/markers/cluster-9.png'),
  'cluster-10-plus': require('@assets/markers/cluster-10-plus.png'),
  'cluster-50-plus': require('@assets/markers/cluster-50-plus.png'),
  'cluster-100-plus': require('@assets/markers/cluster-100-plus.png'),
  parking: require('@assets/markers/parking.png'),
  'route-start': require('@assets/markers/route-start.png'),
  'user-position': require('@assets/markers/user-position.png'),
} satisfies Record<string, number>;

export type MarkerIcon = keyof typeof MARKER_IMAGES;
