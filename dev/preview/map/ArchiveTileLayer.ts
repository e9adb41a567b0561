import { unzipSync } from 'fflate';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { memoizeOne } from 'memoize-one';

import { BASEMAP } from '@/constants/basemap';
import type { Palette } from '@/constants/colors/palette';

import { fetchAsset } from '../fetchAsset';

const loadArchive = memoizeOne(async () => {
  const response = await fetchAsset(require('@assets/basemap/tiles.zip'));
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
});

/** Draws the bundled tiles. Like the native map, it fills a missing tile from a lower zoom. */
export class ArchiveTileLayer extends GridLayer {
  constructor(private readonly scheme: Palette['scheme']) {
    super();
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = BASEMAP.tileSize;
    this.drawTile(canvas, coords).then(() => done(undefined, canvas), done);
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, { x, y, z }: Coords): Promise<void> {
    const entries = await loadArchive();
    for (let zoom = z; zoom >= BASEMAP.minZoom; zoom--) {
      const scale = 2 ** (z - zoom);
      const name = `${this.scheme}/${zoom}/${Math.floor(x / scale)}/${Math.floor(y / scale)}.jpg`;
      const content = entries[name];
      if (content === undefined) continue;

      const image = await createImageBitmap(new Blob([new Uint8Array(content)]));
      const size = BASEMAP.tileSize;
      canvas
        .getContext('2d')
        ?.drawImage(image, -(x % scale) * size, -(y % scale) * size, size * scale, size * scale);
      return;
    }
  }
}
