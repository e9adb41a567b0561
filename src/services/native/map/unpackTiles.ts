import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import { BASEMAP } from '@/constants/basemap';
import type { Palette } from '@/constants/colors/palette';
import { waitForDuration } from '@/utils/waitForDuration';

import { loadAssetFile } from '../loadAssetFile';

type Scheme = Palette['scheme'];

/** Writes are synchronous, so the JavaScript thread is released after each batch. */
const TILES_PER_BATCH = 12;

const pendingUnpacks: Partial<Record<Scheme, Promise<void>>> = {};

/** In the cache, so that device backups leave the tiles out. */
function getBasemapDirectory(): Directory {
  return new Directory(Paths.cache, 'basemap');
}

/** Holds `{z}/{x}/{y}` files with no extension, the layout of the native map's tile cache. */
export function getTileDirectory(scheme: Scheme): Directory {
  return new Directory(getBasemapDirectory(), BASEMAP.version, scheme);
}

/** Written last. Holds the size of the complete tile directory, in bytes. */
function getSizeFile(scheme: Scheme): File {
  return new File(getBasemapDirectory(), BASEMAP.version, `${scheme}.size`);
}

/** False after an interrupted unpack, and after the system has evicted any tile. */
export function areTilesUnpacked(scheme: Scheme): boolean {
  const sizeFile = getSizeFile(scheme);
  const directory = getTileDirectory(scheme);
  return sizeFile.exists && directory.exists && sizeFile.textSync() === String(directory.size);
}

/** Writes the tiles of `scheme`. Concurrent calls share one unpack. */
export function unpackTiles(scheme: Scheme): Promise<void> {
  pendingUnpacks[scheme] ??= writeTiles(scheme).finally(() => delete pendingUnpacks[scheme]);
  return pendingUnpacks[scheme];
}

async function writeTiles(scheme: Scheme): Promise<void> {
  deleteOtherVersions();
  const archiveFile = await loadAssetFile(require('@assets/basemap/tiles.zip'));
  const prefix = `${scheme}/`;
  const entries = unzipSync(await archiveFile.bytes(), {
    filter: ({ name }) => name.startsWith(prefix),
  });

  const directory = getTileDirectory(scheme);
  for (const [index, [name, content]] of Object.entries(entries).entries()) {
    if (index % TILES_PER_BATCH === 0) await waitForDuration(0);
    const tileFile = new File(directory, name.slice(prefix.length, -'.jpg'.length));
    tileFile.create({ intermediates: true, overwrite: true });
    tileFile.write(content);
  }
  getSizeFile(scheme).write(String(directory.size));
}

function deleteOtherVersions(): void {
  const basemapDirectory = getBasemapDirectory();
  if (!basemapDirectory.exists) return;
  for (const entry of basemapDirectory.list()) {
    if (entry.name !== BASEMAP.version) entry.delete();
  }
}
