import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildArchive } from '../src/archive';

describe('buildArchive', () => {
  it('stores entries without compression', () => {
    const content = Buffer.alloc(1000, 'a');

    assert.ok(Buffer.from(buildArchive({ 'tile.jpg': content })).includes(content));
  });

  it('throws above 30 MB', () => {
    assert.throws(
      () => buildArchive({ 'tile.jpg': new Uint8Array(30_000_000) }),
      /the maximum is 30000000/,
    );
  });
});
