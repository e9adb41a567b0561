/** Lays out all the labels of one zoom, so that they continue across tile edges. */
import { sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Layers, Town } from '../layers';
import type { Landmark, Region } from '../region';
import {
  buildBox,
  containsBox,
  getCoverage,
  measureDistance,
  padBox,
  projectPosition,
  type Point,
} from '../tileGrid';
import type { Label, LabelSymbol } from './label';
import { LabelPlacer } from './LabelPlacer';
import { listLabelsAround, listLabelsNear, SIDES } from './pointLabels';
import { joinNamedReaches, listLabelsAlong, type RiverLine } from './riverLabels';
import type { TextStyle } from './textStyle';

const ZOOMS = [5, 6, 7, 8, 9, 10];
/** Below this zoom the app groups the sites into clusters, which are not at the sites' positions. */
const MIN_MARKER_ZOOM = 8;
const MARKER_SIZE_POINTS = 29;
const MARKER_CLEARANCES_POINTS = [4, 8, 12, 16];
const LAKE_ANCHOR_SIZES_POINTS = [12, 24, 40];
const RIVER_LABEL_INTERVAL_POINTS = 250;
/** A town abroad ranks as if it were this many times smaller. */
const FOREIGN_POPULATION_DIVISOR = 4;

const getMinTownPopulation = scaleLinear(ZOOMS, [450e3, 140e3, 45e3, 13e3, 6e3, 2.8e3]).clamp(true);
const getMinVillagePopulation = scaleLinear(ZOOMS, [200e3, 60e3, 11e3, 2400, 800, 0]).clamp(true);
const getMinNamedRiverArea = scaleLinear(ZOOMS, [50e3, 12e3, 3000, 700, 0, 0]).clamp(true);
const getWaterFontSize = scaleLinear(ZOOMS, [9, 9.5, 10, 10.5, 11, 12]).clamp(true);

const TEXT_STYLES = {
  city: { font: 'RobotoMedium', size: 14, letterSpacing: 0, color: 'town' },
  town: { font: 'RobotoMedium', size: 12, letterSpacing: 0, color: 'town' },
  village: { font: 'RobotoRegular', size: 10.5, letterSpacing: 0, color: 'village' },
  summit: { font: 'RobotoRegular', size: 10, letterSpacing: 0, color: 'terrain' },
  area: { font: 'RobotoMedium', size: 9.5, letterSpacing: 2, color: 'terrain' },
  sea: { font: 'MerriweatherItalic', size: 11.5, letterSpacing: 1.5, color: 'sea' },
} satisfies Record<string, TextStyle>;

function getWaterStyle(zoom: number, letterSpacing: number): TextStyle {
  return {
    font: 'MerriweatherItalic',
    size: getWaterFontSize(zoom),
    letterSpacing,
    color: 'water',
  };
}

function getRankPopulation({ properties: { population, department } }: Town): number {
  return department ? population : population / FOREIGN_POPULATION_DIVISOR;
}

/** Where a site marker hides the symbol, the name moves outwards until it is clear. */
function placeSymbolLabel(
  placer: LabelPlacer,
  name: string,
  style: TextStyle,
  symbol: LabelSymbol,
  spacing: number,
): void {
  const anchor = buildBox(symbol.center, 2 * symbol.radius + 6, 2 * symbol.radius + 2);
  const clearances = placer.overlapsMarker(anchor)
    ? MARKER_CLEARANCES_POINTS
    : MARKER_CLEARANCES_POINTS.slice(0, 1);
  const candidates = [
    ...listLabelsAround(name, style, anchor),
    ...clearances.flatMap((clearance) =>
      listLabelsAround(name, style, padBox(anchor, clearance), SIDES),
    ),
  ].map((label) => ({ ...label, symbol }));
  placer.placeBestCandidate(candidates, spacing);
}

function placeTown(placer: LabelPlacer, town: Town, zoom: number): void {
  const { name } = town.properties;
  const center = projectPosition(town.geometry.coordinates, zoom);
  const relativeSize = getRankPopulation(town) / getMinTownPopulation(zoom);
  if (relativeSize >= 4) {
    placeSymbolLabel(placer, name, TEXT_STYLES.city, { shape: 'ring', center, radius: 3.4 }, 8);
  } else if (relativeSize >= 1) {
    placeSymbolLabel(placer, name, TEXT_STYLES.town, { shape: 'ring', center, radius: 2.8 }, 12);
  } else {
    placeSymbolLabel(placer, name, TEXT_STYLES.village, { shape: 'dot', center, radius: 1.7 }, 12);
  }
}

function placeLandmark(
  placer: LabelPlacer,
  { kind, name, position }: Landmark,
  zoom: number,
): void {
  const center = projectPosition(position, zoom);
  if (kind === 'summit') {
    placeSymbolLabel(
      placer,
      name,
      TEXT_STYLES.summit,
      { shape: 'triangle', center, radius: 3.5 },
      3,
    );
  } else if (kind === 'lake') {
    const candidates = LAKE_ANCHOR_SIZES_POINTS.flatMap((anchorSize) =>
      listLabelsAround(name, getWaterStyle(zoom - 1, 0), buildBox(center, anchorSize)),
    );
    placer.placeBestCandidate(candidates, 3);
  } else {
    const text = kind === 'area' ? name.toUpperCase() : name;
    placer.placeBestCandidate(listLabelsNear(text, TEXT_STYLES[kind], center), 4);
  }
}

function placeRiver(placer: LabelPlacer, { name, positions }: RiverLine, zoom: number): void {
  const line = positions.map((position) => projectPosition(position, zoom));
  const placedStarts: Point[] = [];
  for (const candidate of listLabelsAlong(name, getWaterStyle(zoom, 0.7), line)) {
    const start = candidate.runs[0].center;
    const isRepeat = placedStarts.some(
      (placedStart) => measureDistance(placedStart, start) < RIVER_LABEL_INTERVAL_POINTS,
    );
    if (!isRepeat && placer.placeBestCandidate([candidate], 3)) {
      placedStarts.push(start);
    }
  }
}

type LabelLayers = Pick<Layers, 'rivers' | 'lakes' | 'towns'>;

export function layOutLabels(region: Region, layers: LabelLayers, zoom: number): Label[] {
  const coverage = getCoverage(region, zoom);
  const rivers = joinNamedReaches(layers.rivers);
  const shorePositions = layers.lakes.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates.flat(2),
  );
  const waterPoints = [...rivers.flatMap(({ positions }) => positions), ...shorePositions].map(
    (position) => projectPosition(position, zoom),
  );
  const markerBoxes = (zoom >= MIN_MARKER_ZOOM ? region.sites : []).map(({ position }) =>
    buildBox(projectPosition(position, zoom), MARKER_SIZE_POINTS),
  );
  const towns = sort(layers.towns, (town) => -getRankPopulation(town)).filter(
    (town) =>
      getRankPopulation(town) >= getMinVillagePopulation(zoom) &&
      containsBox(coverage, buildBox(projectPosition(town.geometry.coordinates, zoom), 0)),
  );
  const hasPriority = (town: Town) =>
    getRankPopulation(town) >= getMinTownPopulation(zoom) ||
    region.priorityTowns.includes(town.properties.name);

  const placer = new LabelPlacer(coverage, markerBoxes, waterPoints);
  towns.filter(hasPriority).forEach((town) => placeTown(placer, town, zoom));
  region.landmarks
    .filter(({ minZoom, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom)
    .forEach((landmark) => placeLandmark(placer, landmark, zoom));
  rivers
    .filter(({ upstreamAreaKm2 }) => upstreamAreaKm2 >= getMinNamedRiverArea(zoom))
    .forEach((river) => placeRiver(placer, river, zoom));
  towns.filter((town) => !hasPriority(town)).forEach((town) => placeTown(placer, town, zoom));
  return placer.labels;
}
