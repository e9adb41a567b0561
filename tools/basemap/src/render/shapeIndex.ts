import { Path2D } from '@napi-rs/canvas';
import { geoPath, geoTransform } from 'd3-geo';
import RBush from 'rbush';

import type { LineFeature, PolygonFeature } from '../layers';
import { projectPosition, type Box } from '../tileGrid';

/** A feature projected at one zoom, with its bounding box. */
export interface Shape<Feature> extends Box {
  feature: Feature;
  path: Path2D;
}

export type ShapeIndex<Feature> = RBush<Shape<Feature>>;

export function buildShapeIndex<Feature extends LineFeature | PolygonFeature>(
  features: Feature[],
  zoom: number,
): ShapeIndex<Feature> {
  const buildPathData = geoPath(
    geoTransform({
      point(lon, lat) {
        this.stream.point(...projectPosition([lon, lat], zoom));
      },
    }),
  );
  const shapes = features.map((feature) => {
    const [[minX, minY], [maxX, maxY]] = buildPathData.bounds(feature.geometry);
    const path = new Path2D(buildPathData(feature.geometry) ?? '');
    return { feature, path, minX, minY, maxX, maxY };
  });
  return new RBush<Shape<Feature>>().load(shapes);
}
