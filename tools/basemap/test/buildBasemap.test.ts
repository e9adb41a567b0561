import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { rgb } from 'd3-color';
import { unzipSync } from 'fflate';
import { writeArrayBuffer } from 'geotiff';
import sharp from 'sharp';

import { buildRectangle, buildRegion, buildTown } from './factories';
import { buildBasemap, type BuildPaths } from '../src/buildBasemap';
import type { Position } from '../src/geography';
import type { Layers } from '../src/layers';
import type { Region } from '../src/region';
import { THEMES } from '../src/render/themes';
import { projectPosition } from '../src/tileGrid';

const ZOOM = 8;
const MAX_JPEG_COLOR_ERROR = 6;
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'basemap-'));

/** Writes flat land at sea level east of 2° E, with a lake, and a raster of 0–5° E, 42–48° N. */
function writeInputs(layers: Partial<Layers> = {}, region: Partial<Region> = {}): BuildPaths {
  const inputDirectory = mkdtempSync(join(temporaryDirectory, 'inputs-'));
  const land = [buildRectangle(2, 42, 5, 48)];
  const lakes = [buildRectangle(2.3, 45.3, 2.5, 45.5)];
  const allLayers = {
    land,
    country: land,
    lakes,
    borders: [],
    roads: [],
    rivers: [],
    towns: [],
    ...layers,
  };
  for (const [name, features] of Object.entries(allLayers)) {
    writeFileSync(join(inputDirectory, `${name}.geojson`), JSON.stringify({ features }));
  }
  const relief = writeArrayBuffer(new Uint8Array(5 * 6), {
    width: 5,
    height: 6,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [1, 1, 0],
    ModelTiepoint: [0, 0, 0, 0, 48, 0],
  });
  writeFileSync(join(inputDirectory, 'relief.tif'), new Uint8Array(relief));
  const regionFile = join(inputDirectory, 'region.json');
  writeFileSync(regionFile, JSON.stringify(buildRegion({ regionMaxZoom: ZOOM, ...region })));
  return { regionFile, inputDirectory, outputDirectory: join(inputDirectory, 'output') };
}

after(() => rmSync(temporaryDirectory, { recursive: true }));

describe('buildBasemap', () => {
  const paths = writeInputs({ towns: [buildTown()] });
  const readOutput = (fileName: string) => readFileSync(join(paths.outputDirectory, fileName));

  async function assertColorAt(themeName: string, position: Position, expectedColor: string) {
    const [x, y] = projectPosition(position, ZOOM).map((points) => Math.floor(2 * points));
    const entryPath = `${themeName}/${ZOOM}/${Math.floor(x / 512)}/${Math.floor(y / 512)}.jpg`;
    const [red, green, blue] = await sharp(unzipSync(readOutput('tiles.zip'))[entryPath])
      .extract({ left: x % 512, top: y % 512, width: 1, height: 1 })
      .raw()
      .toBuffer();
    const expected = rgb(expectedColor);
    assert.ok(
      Math.hypot(red - expected.r, green - expected.g, blue - expected.b) <= MAX_JPEG_COLOR_ERROR,
      `${entryPath} has ${rgb(red, green, blue).formatHex()}; expected ${expectedColor}`,
    );
  }

  before(() => buildBasemap(paths));

  it('writes JPEG tiles of 512 pixels', async () => {
    const tile = unzipSync(readOutput('tiles.zip'))['light/8/129/92.jpg'];

    const { format, width, height } = await sharp(tile).metadata();

    assert.deepEqual([format, width, height], ['jpeg', 512, 512]);
  });

  for (const theme of THEMES) {
    it(`draws sea, land and lakes at their positions in the ${theme.name} theme`, async () => {
      await assertColorAt(theme.name, [1.9, 44.5], theme.sea);
      await assertColorAt(theme.name, [2.1, 44.5], theme.land[0]);
      await assertColorAt(theme.name, [2.4, 45.4], theme.lake);
    });
  }

  it('versions the manifest with the hash of the archive', () => {
    const hash = createHash('sha256').update(readOutput('tiles.zip')).digest('hex');

    assert.equal(JSON.parse(readOutput('manifest.json').toString()).version, hash.slice(0, 16));
  });

  it('writes the towns to the gazetteer', () => {
    assert.match(readOutput('gazetteer.tsv').toString(), /^Tulle\tCorrèze\t/);
  });

  it('names the file and the property of an invalid feature', async () => {
    const invalidPaths = writeInputs({ towns: [buildTown({ name: 'Tab\tname' })] });

    await assert.rejects(
      buildBasemap(invalidPaths),
      /towns\.geojson is invalid.*features\[0\]\.properties\.name/s,
    );
  });

  it('writes nothing when the relief raster does not cover the tiles', async () => {
    const invalidPaths = writeInputs({}, { minZoom: 5 });

    await assert.rejects(buildBasemap(invalidPaths), /relief\.tif has extent \[0, 42, 5, 48\]/);
    assert.equal(existsSync(invalidPaths.outputDirectory), false);
  });
});
