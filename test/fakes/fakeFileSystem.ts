/** The part of expo-file-system that the tile unpacker uses, in memory. */
import { posix } from 'node:path';

import { sum } from 'd3-array';

/** File contents by absolute path. A directory exists while it holds a file. */
export const files = new Map<string, string | Uint8Array>();

export const Paths = { cache: '/cache' };

class Entry {
  path: string;
  name: string;

  constructor(...segments) {
    this.path = posix.join(...segments.map((segment) => segment.path ?? segment));
    this.name = posix.basename(this.path);
  }

  listFilePaths() {
    return [...files.keys()].filter((path) => `${path}/`.startsWith(`${this.path}/`));
  }

  get exists() {
    return this.listFilePaths().length > 0;
  }

  get size() {
    return sum(this.listFilePaths(), (path) => files.get(path).length);
  }

  delete() {
    this.listFilePaths().forEach((path) => files.delete(path));
  }
}

export class Directory extends Entry {
  list() {
    const names = this.listFilePaths().map((path) => posix.relative(this.path, path).split('/')[0]);
    return [...new Set(names)].map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  create() {
    files.set(this.path, '');
  }

  write(content: string | Uint8Array) {
    files.set(this.path, content);
  }

  textSync() {
    return files.get(this.path);
  }
}
