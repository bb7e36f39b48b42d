import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { freshFolder } from '../folderDevice';

/** The state of the stand-in phone: its folder, what its picker will return, and what left the app. */
export const phone = {
  reset() {
    Object.assign(phone, {
      root: freshFolder(),
      language: 'en-US',
      regionCode: null,
      decimalSeparator: null,
      toPick: null,
      isPickedSizeKnown: true,
      /** The bytes that fit in the folder that Android's picker gives; null cancels the picker. */
      cardSpace: Infinity,
      /** The bytes that fit in one of the app's own files. */
      freeSpace: Infinity,
      /** The breeder's own files on Android, by content URI. They lie outside the app's folder. */
      ownFiles: new Map(),
      shared: [],
      printed: [],
    });
    phone.before = () => {};
    for (const name of ['Documents', 'Caches', 'tmp']) mkdirSync(join(phone.root, name));
  },

  write(path, content) {
    const file = join(phone.root, path);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, content);
    return pathToFileURL(file).href;
  },

  failAt(pattern, code) {
    phone.before = (step) => {
      if (pattern.test(step)) throw Object.assign(new Error(`Fault at ${step}`), { code });
    };
  },
};
