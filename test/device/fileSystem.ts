import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { beforeChange, DISK } from './disk';

// Stands in for expo-file-system, on real files.

class Entry {
  readonly path: string;

  constructor(start: string | Entry, ...names: string[]) {
    this.path = join(
      start instanceof Entry ? start.path : fileURLToPath(start),
      ...names,
    );
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    beforeChange();
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** Not atomic, as on a phone: a failure can leave half of the file. */
  write(content: string | Uint8Array) {
    beforeChange();
    fs.writeFileSync(this.path, content.slice(0, content.length / 2));
    beforeChange();
    fs.writeFileSync(this.path, content);
  }
}

export class Directory extends Entry {
  get size(): number | null {
    if (!this.exists) return null;
    return this.list().reduce((sum, entry) => sum + (entry.size ?? 0), 0);
  }

  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(entry => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

const disk = pathToFileURL(DISK).href;

export const Paths = {
  document: new Directory(disk, 'Documents'),
  cache: new Directory(disk, 'Caches'),
};

export function emptyFolders() {
  for (const { path } of Object.values(Paths)) {
    fs.rmSync(path, { recursive: true, force: true });
    fs.mkdirSync(path);
  }
}
