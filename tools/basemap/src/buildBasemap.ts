import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { buildArchive } from './archive';
import { formatGazetteer } from './gazetteer';
import { readLayers, type Layers } from './layers';
import { buildManifest } from './manifest';
import { readElevation } from './readElevation';
import { readRegion, type Region } from './region';
import { renderTile } from './render/renderTile';
import { buildScene, listVisibleRivers } from './render/scene';
import { THEMES } from './render/themes';
import { checkSiteDistances } from './siteDistances';
import { getCoverage, listTiles, TILE_PIXELS, TILE_POINTS, unprojectBox } from './tileGrid';

// Chroma subsampling would wash the colour out of thin streams.
const JPEG_OPTIONS = { quality: 72, chromaSubsampling: '4:4:4', mozjpeg: true };

export interface BuildPaths {
  regionFile: string;
  inputDirectory: string;
  outputDirectory: string;
}

export interface BuildSummary {
  tileCount: number;
  archiveBytes: number;
  maxSiteDistanceKm: number;
}

function encodeJpeg(context: SKRSContext2D): Promise<Uint8Array> {
  const { data, width, height } = context.getImageData(0, 0, TILE_PIXELS, TILE_PIXELS);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

/** Returns the JPEG data of every tile, keyed by its path in the archive. */
async function renderTiles(
  region: Region,
  layers: Layers,
  reliefFile: string,
): Promise<Record<string, Uint8Array>> {
  const entries: Record<string, Uint8Array> = {};
  for (let zoom = region.minZoom; zoom <= region.regionMaxZoom; zoom++) {
    const coverage = getCoverage(region, zoom);
    const pointsPerDegree = (TILE_POINTS * 2 ** zoom) / 360;
    const elevation = await readElevation(
      reliefFile,
      unprojectBox(coverage, zoom),
      pointsPerDegree,
    );
    const scene = buildScene(region, layers, elevation, zoom);
    for (const tile of listTiles(coverage, zoom)) {
      for (const theme of THEMES) {
        const entryPath = `${theme.name}/${zoom}/${tile.x}/${tile.y}.jpg`;
        entries[entryPath] = await encodeJpeg(renderTile(scene, tile, theme));
      }
    }
  }
  return entries;
}

/** Writes tiles.zip, manifest.json and gazetteer.tsv. Invalid input leaves them unchanged. */
export async function buildBasemap(paths: BuildPaths): Promise<BuildSummary> {
  const region = readRegion(paths.regionFile);
  const layers = readLayers(paths.inputDirectory);
  const siteDistancesKm = checkSiteDistances(region.sites, [
    ...listVisibleRivers(layers.rivers, region.regionMaxZoom),
    ...layers.lakes,
  ]);

  const entries = await renderTiles(region, layers, join(paths.inputDirectory, 'relief.tif'));
  const archive = buildArchive(entries);
  const manifestJson = JSON.stringify(buildManifest(region, archive), null, 2);

  mkdirSync(paths.outputDirectory, { recursive: true });
  writeFileSync(join(paths.outputDirectory, 'tiles.zip'), archive);
  writeFileSync(join(paths.outputDirectory, 'manifest.json'), `${manifestJson}\n`);
  writeFileSync(join(paths.outputDirectory, 'gazetteer.tsv'), formatGazetteer(layers.towns));
  return {
    tileCount: Object.keys(entries).length,
    archiveBytes: archive.length,
    maxSiteDistanceKm: Math.max(0, ...siteDistancesKm),
  };
}
