// expo-file-system's File, Directory and Paths on real files, throwing where the native ones do.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { phone } from './phone';

/** A file that Android's picker lends to the app. Deleting it would delete the breeder's only copy. */
class OwnFile {
  constructor(uri) {
    this.uri = uri;
  }
  get name() {
    return basename(this.uri);
  }
  /** As a folder. Android numbers a name that is taken. */
  createFile(name) {
    const file = new OwnFile(`${this.uri}/${name}`);
    return file.exists ? this.createFile(name.replace('.zip', ' (1).zip')) : file;
  }
  get exists() {
    return phone.ownFiles.has(this.uri);
  }
  async bytes() {
    phone.before('read');
    return new Uint8Array(Buffer.from(phone.ownFiles.get(this.uri)));
  }
  write(bytes) {
    phone.ownFiles.set(this.uri, bytes.slice(0, phone.cardSpace));
  }

  delete() {
    phone.before('delete own');
    phone.ownFiles.delete(this.uri);
  }
}

class Entry {
  constructor(parent, ...names) {
    if (String(parent).startsWith('content://')) return new OwnFile(parent);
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
  info() {
    return { modificationTime: fs.statSync(this.path).mtimeMs };
  }
  get parentDirectory() {
    return new Directory({ path: dirname(this.path) });
  }
  delete() {
    phone.before(`delete ${this.name}`);
    if (this.name.endsWith('-Inbox')) throw new Error('The inbox belongs to the system');
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  create() {
    if (this.exists) throw new Error('The file already exists');
    try {
      phone.before(`create ${this.name}`);
      fs.writeFileSync(this.path, '');
    } catch (error) {
      // The iOS module ignores the result of FileManager's createFile.
      if (Platform.OS !== 'ios') throw error;
    }
  }
  write(content) {
    fs.writeFileSync(this.path, content.slice(0, phone.freeSpace));
    // Android's module ignores how many bytes its one write took.
    if (content.length > phone.freeSpace && (Platform.OS !== 'android' || typeof content === 'string'))
      throw new Error('ENOSPC');
  }
  async bytes() {
    phone.before('read');
    return Uint8Array.from(fs.readFileSync(this.path));
  }
  moveSync(target, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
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
