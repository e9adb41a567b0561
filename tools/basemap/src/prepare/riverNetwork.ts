/** Names, smooths and aligns stream nodes in place, and splits them into reaches. */
import { distance } from '@turf/turf';
import { greatest, least } from 'd3-array';

import type { Position } from '../geography';
import type { Reach } from '../layers';
import type { NamedRiver, Site } from '../region';
import type { StreamNode } from './drainage';

const NAME_SEARCH_RADIUS_KM = 2.5;
const SMOOTHING_PASS_COUNT = 3;
const MAX_OFFSET_KM = 3;
/** Decreasing radii let two sites that are close together each end on their own river. */
const ALIGNMENT_RADII_KM = [7, 3, 1.5];

function listNearbyNodes(nodes: StreamNode[], center: Position, radiusKm: number): StreamNode[] {
  // A degree of latitude exceeds 100 km, which rules out most nodes without a distance calculation.
  return nodes.filter(
    ({ position }) =>
      Math.abs(position[1] - center[1]) < radiusKm / 100 && distance(position, center) < radiusKm,
  );
}

export function findRiverNode(nodes: StreamNode[], riverName: string, near: Position): StreamNode {
  const riverNodes = nodes.filter((node) => node.riverName === riverName);
  const nearestNode = least(riverNodes, (node) => distance(node.position, near));
  if (!nearestNode) {
    throw new Error(`river "${riverName}" is not in the region file's rivers`);
  }
  return nearestNode;
}

/**
 * A name runs downstream from the start of its course to the first node that already has a name, so
 * a river must precede its tributaries. Headwaters stay unnamed: the largest is often another stream.
 */
export function nameRivers(nodes: StreamNode[], rivers: NamedRiver[]): void {
  for (const { name, course } of rivers) {
    const nearbyNodes = listNearbyNodes(nodes, course[0], NAME_SEARCH_RADIUS_KM).filter(
      (node) => !node.riverName,
    );
    const startNode = greatest(nearbyNodes, (node) => node.upstreamAreaKm2);
    if (!startNode) {
      throw new Error(
        `river "${name}" has no unnamed stream within ${NAME_SEARCH_RADIUS_KM} km of [${course[0].join(', ')}]`,
      );
    }
    for (let node = startNode.upstream[0]; nearbyNodes.includes(node); node = node.upstream[0]) {
      node.riverName = name;
    }
    let node: StreamNode | undefined = startNode;
    while (node && !node.riverName) {
      node.riverName = name;
      node = node.downstream;
    }
  }
}

/** Returns the next node upstream on the same river, which is not always the largest branch. */
export function getMainUpstream(node: StreamNode): StreamNode | undefined {
  return node.upstream.find(({ riverName }) => riverName === node.riverName) ?? node.upstream.at(0);
}

function getSmoothedPosition(node: StreamNode): Position {
  const [lon, lat] = node.position;
  const previous = getMainUpstream(node)?.position;
  const next = node.downstream?.position;
  return previous && next
    ? [(previous[0] + 2 * lon + next[0]) / 4, (previous[1] + 2 * lat + next[1]) / 4]
    : node.position;
}

/** Removes the grid's stair steps. Sources and mouths stay fixed. */
export function smoothStreams(nodes: StreamNode[]): void {
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    nodes.map(getSmoothedPosition).forEach((position, index) => {
      nodes[index].position = position;
    });
  }
}

/** Moves `origin` to `target`, and other nodes by a share that falls to zero at `radiusKm`. */
function warpNodes(
  nodes: StreamNode[],
  origin: Position,
  target: Position,
  radiusKm: number,
): void {
  for (const node of listNearbyNodes(nodes, origin, radiusKm)) {
    const weight = (1 + Math.cos((Math.PI * distance(node.position, origin)) / radiusKm)) / 2;
    node.position = [
      node.position[0] + weight * (target[0] - origin[0]),
      node.position[1] + weight * (target[1] - origin[1]),
    ];
  }
}

function checkRiverOffset(nodes: StreamNode[], river: string, position: Position): number {
  const offsetKm = distance(findRiverNode(nodes, river, position).position, position);
  if (offsetKm > MAX_OFFSET_KM) {
    throw new Error(
      `[${position.join(', ')}] is ${offsetKm.toFixed(1)} km from river "${river}"; the maximum is ${MAX_OFFSET_KM} km`,
    );
  }
  return offsetKm;
}

/** Throws if flow routing sent a river away from its course, into a neighbouring valley. */
export function checkCourses(nodes: StreamNode[], rivers: NamedRiver[]): void {
  for (const { name, course } of rivers) {
    course.slice(1).forEach((position) => checkRiverOffset(nodes, name, position));
  }
}

/**
 * Uses each site that names its river as a control point, because its position is surveyed.
 * Returns the distance from each of those sites to its river before the alignment, in km.
 */
export function alignStreams(nodes: StreamNode[], sites: Site[]): Map<string, number> {
  const riverSites = sites.filter((site): site is Required<Site> => site.river !== undefined);
  const offsetsKm = new Map(
    riverSites.map(({ name, river, position }) => [name, checkRiverOffset(nodes, river, position)]),
  );
  for (const radiusKm of ALIGNMENT_RADII_KM) {
    for (const { river, position } of riverSites) {
      warpNodes(nodes, findRiverNode(nodes, river, position).position, position, radiusKm);
    }
  }
  return offsetsKm;
}

function buildReach(firstNode: StreamNode): Reach {
  const reachNodes = [firstNode];
  for (let node = firstNode.downstream; node; node = node.downstream) {
    reachNodes.push(node);
    if (node.upstream.length > 1) break;
  }
  // The last node is a confluence, whose area includes the other branch.
  const { upstreamAreaKm2 } = reachNodes[reachNodes.length - 2];
  return {
    geometry: {
      type: 'LineString',
      coordinates: reachNodes.map(({ position }) => position),
    },
    properties: { name: firstNode.riverName, upstreamAreaKm2: Math.ceil(upstreamAreaKm2) },
  };
}

/** Returns one reach from each source or confluence to the next confluence or mouth. */
export function splitIntoReaches(nodes: StreamNode[]): Reach[] {
  return nodes.filter((node) => node.downstream && node.upstream.length !== 1).map(buildReach);
}
