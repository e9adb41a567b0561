/** Derives a river network from an elevation raster by least-cost flow routing. */
import FlatQueue from 'flatqueue';

import type { Position } from '../geography';
import { getCellPosition, getCellSizeKm, type Grid, type Raster } from '../raster';

const UNVISITED = -2;
const OUTLET = -1;

/** A raster cell that carries a stream. */
export interface StreamNode {
  position: Position;
  upstreamAreaKm2: number;
  downstream?: StreamNode;
  /** The main stem comes first. */
  upstream: StreamNode[];
  riverName?: string;
}

interface FlowRouting {
  /** For each cell, the index of the cell that it drains into, or OUTLET. */
  receivers: Int32Array;
  /** Every cell index, each one after its receiver. */
  visitOrder: Int32Array;
}

function isEdgeCell({ columnCount, rowCount }: Grid, cellIndex: number): boolean {
  const column = cellIndex % columnCount;
  const row = Math.floor(cellIndex / columnCount);
  return column === 0 || row === 0 || column === columnCount - 1 || row === rowCount - 1;
}

/**
 * Searches inland from the sea and the grid's edges, always from the lowest cell reached so far.
 * A depression therefore drains through its lowest pass, with no need to fill it first.
 */
function routeFlow({ grid, values }: Raster, landMask: Raster): FlowRouting {
  const stride = grid.columnCount;
  const neighborOffsets = [
    -1,
    1,
    -stride,
    stride,
    -stride - 1,
    -stride + 1,
    stride - 1,
    stride + 1,
  ];
  const receivers = new Int32Array(values.length).fill(UNVISITED);
  const visitOrder = new Int32Array(values.length);
  const queue = new FlatQueue<number>();

  values.forEach((elevation, cell) => {
    if (landMask.values[cell] < 0.5 || isEdgeCell(grid, cell)) {
      receivers[cell] = OUTLET;
      queue.push(cell, elevation);
    }
  });

  let visitCount = 0;
  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    visitOrder[visitCount++] = cell;
    for (const offset of neighborOffsets) {
      // An offset that wraps around a row lands on an edge cell, which is already an outlet.
      if (receivers[cell + offset] === UNVISITED) {
        receivers[cell + offset] = cell;
        queue.push(cell + offset, values[cell + offset]);
      }
    }
  }
  return { receivers, visitOrder };
}

function accumulateAreas(grid: Grid, { receivers, visitOrder }: FlowRouting): Float32Array {
  const areasKm2 = new Float32Array(receivers.length);
  for (const cell of visitOrder.toReversed()) {
    const [widthKm, heightKm] = getCellSizeKm(grid, cell);
    areasKm2[cell] += widthKm * heightKm;
    if (receivers[cell] !== OUTLET) {
      areasKm2[receivers[cell]] += areasKm2[cell];
    }
  }
  return areasKm2;
}

/** Returns one linked node for each cell that drains at least `minAreaKm2`. */
export function traceStreams(
  elevation: Raster,
  landMask: Raster,
  minAreaKm2: number,
): StreamNode[] {
  const routing = routeFlow(elevation, landMask);
  const areasKm2 = accumulateAreas(elevation.grid, routing);

  const nodesByCell = new Map<number, StreamNode>();
  for (const cell of routing.visitOrder.filter((index) => areasKm2[index] >= minAreaKm2)) {
    const node: StreamNode = {
      position: getCellPosition(elevation.grid, cell),
      upstreamAreaKm2: areasKm2[cell],
      downstream: nodesByCell.get(routing.receivers[cell]),
      upstream: [],
    };
    nodesByCell.set(cell, node);
    node.downstream?.upstream.push(node);
    node.downstream?.upstream.sort((a, b) => b.upstreamAreaKm2 - a.upstreamAreaKm2);
  }
  return [...nodesByCell.values()];
}
