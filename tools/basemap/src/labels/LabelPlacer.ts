import { least, sum } from 'd3-array';
import RBush from 'rbush';

import { buildBox, containsBox, padBox, type Box, type Point } from '../tileGrid';
import { listLabelBoxes, type Label } from './label';

/** Cost of one rank in the list of candidates, in hidden vertices of a river or a shore. */
const RANK_COST = 0.6;

/** Accepts labels one at a time, so an earlier label has priority over a later one. */
export class LabelPlacer {
  readonly labels: Label[] = [];
  private readonly labelIndex = new RBush<Box>();
  private readonly markerIndex = new RBush<Box>();
  private readonly waterIndex = new RBush<Box>();

  constructor(
    private readonly coverage: Box,
    markerBoxes: Box[],
    waterPoints: Point[],
  ) {
    this.markerIndex.load(markerBoxes);
    this.waterIndex.load(waterPoints.map((point) => buildBox(point, 1)));
  }

  overlapsMarker(box: Box): boolean {
    return this.markerIndex.collides(box);
  }

  /**
   * Among the candidates that are clear of markers and at least `spacing` points from other labels,
   * places the one that best combines an early rank with little hidden water.
   */
  placeBestCandidate(candidates: Label[], spacing: number): Label | undefined {
    const freeCandidates = candidates.filter((candidate) => this.canPlace(candidate, spacing));
    const label = least(
      freeCandidates,
      (candidate) =>
        RANK_COST * candidates.indexOf(candidate) +
        sum(candidate.textBoxes, (box) => this.waterIndex.search(box).length),
    );
    if (label) {
      this.labels.push(label);
      this.labelIndex.load(listLabelBoxes(label));
    }
    return label;
  }

  private canPlace(label: Label, spacing: number): boolean {
    return (
      !label.textBoxes.some((box) => this.overlapsMarker(box)) &&
      listLabelBoxes(label).every(
        (box) => containsBox(this.coverage, box) && !this.labelIndex.collides(padBox(box, spacing)),
      )
    );
  }
}
