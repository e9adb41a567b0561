import { range } from 'd3-array';
import { fromFile, type GeoTIFF, type GeoTIFFImage } from 'geotiff';

import type { Bounds } from './geography';
import type { Raster } from './raster';

/** Absorbs floating-point error where a raster ends exactly on a tile edge. */
const EDGE_TOLERANCE_CELLS = 1e-3;

/** Returns the smallest overview that is at least `minWidth` cells wide, else the full image. */
async function selectImage(tiff: GeoTIFF, minWidth: number): Promise<GeoTIFFImage> {
  const imageIndexes = range(await tiff.getImageCount());
  const images = await Promise.all(imageIndexes.map((index) => tiff.getImage(index)));
  return images.findLast((image) => image.getWidth() >= minWidth) ?? images[0];
}

/** Reads `bounds` from a GeoTIFF file in EPSG:4326 whose first band is elevation in metres. */
export async function readElevation(
  filePath: string,
  bounds: Bounds,
  minCellsPerDegree = Infinity,
): Promise<Raster> {
  const tiff = await fromFile(filePath);
  try {
    const extent = (await tiff.getImage()).getBoundingBox();
    const [west, south, east, north] = extent;
    const image = await selectImage(tiff, (east - west) * minCellsPerDegree);
    const cellWidth = (east - west) / image.getWidth();
    const cellHeight = (north - south) / image.getHeight();

    const left = Math.floor((bounds.west - west) / cellWidth + EDGE_TOLERANCE_CELLS);
    const top = Math.floor((north - bounds.north) / cellHeight + EDGE_TOLERANCE_CELLS);
    const right = Math.ceil((bounds.east - west) / cellWidth - EDGE_TOLERANCE_CELLS);
    const bottom = Math.ceil((north - bounds.south) / cellHeight - EDGE_TOLERANCE_CELLS);
    if (left < 0 || top < 0 || right > image.getWidth() || bottom > image.getHeight()) {
      throw new Error(
        `${filePath} has extent [${extent.join(', ')}]; it must cover ${JSON.stringify(bounds)}`,
      );
    }

    const [band] = await image.readRasters({ window: [left, top, right, bottom], samples: [0] });
    const noDataValue = image.getGDALNoData();
    return {
      grid: {
        west: west + left * cellWidth,
        north: north - top * cellHeight,
        cellWidth,
        cellHeight,
        columnCount: right - left,
        rowCount: bottom - top,
      },
      values: new Float32Array(band).map((metres) => (metres === noDataValue ? 0 : metres)),
    };
  } finally {
    await tiff.close();
  }
}
