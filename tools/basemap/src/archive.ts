import { zipSync } from 'fflate';

const MAX_ARCHIVE_BYTES = 30_000_000;
/** A constant local time, so that the same tiles always give the same archive. */
const ENTRY_TIME = new Date(2000, 0, 1);

/** Stores the entries uncompressed: JPEG does not deflate, and the phone unpacks them faster. */
export function buildArchive(entries: Record<string, Uint8Array>): Uint8Array {
  const archive = zipSync(entries, { level: 0, mtime: ENTRY_TIME });
  if (archive.length > MAX_ARCHIVE_BYTES) {
    throw new Error(
      `the archive is ${archive.length} bytes; the maximum is ${MAX_ARCHIVE_BYTES}. ` +
        'Reduce regionBounds or regionMaxZoom.',
    );
  }
  return archive;
}
