// expo-file-system's File, Directory and Paths on real files, throwing where the native ones do.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { phone } from './phone';

class Entry {
  constructor(parent, ...names) {
    this.path = join(parent.path ?? fileURLToPath(parent), ...names);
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
  get parentDirectory() {
    return new Directory({ path: dirname(this.path) });
  }
  delete() {
    phone.before(`delete ${this.name}`);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(text) {
    fs.writeFileSync(this.path, text);
  }
  async bytes() {
    phone.before('read');
    return Uint8Array.from(fs.readFileSync(this.path));
  }
  async move(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
    fs.rmSync(this.path);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export const Paths = {
  get document() {
    return new Directory({ path: phone.root }, 'Documents');
  },
  get cache() {
    return new Directory({ path: phone.root }, 'Caches');
  },
};
