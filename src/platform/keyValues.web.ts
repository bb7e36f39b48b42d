// In a browser AsyncStorage is `localStorage`, which reaches the disk seconds late. So each entry is a file.
import { siteFolder } from './siteFolder.web';

const folder = siteFolder('entries');
/** Once this exists, an entry in `localStorage` is only one that a kill has revived. */
const moved = siteFolder('entries-moved');

const write = (key: string, value: string) => folder.write(encodeURIComponent(key), value);
const fileOf = async (key: string) =>
  (await folder.list()).find(({ name }) => name === encodeURIComponent(key));

async function dropOldEntry(key: string): Promise<void> {
  if (localStorage.getItem(key) === null) return;
  await moved.create();
  localStorage.removeItem(key);
}

export const keyValues = {
  async getItem(key: string): Promise<string | null> {
    const stored = await (await (await fileOf(key))?.getFile())?.text();
    // Formats 1 and 2 had it there. On a full disk it is moved at a later start.
    const old = stored || (await moved.exists()) ? null : localStorage.getItem(key);
    await (old === null ? dropOldEntry(key) : keyValues.setItem(key, old)).catch(() => {});
    return stored || old;
  },
  async setItem(key: string, value: string): Promise<void> {
    await write(key, value);
    await dropOldEntry(key);
  },
  async removeItem(key: string): Promise<void> {
    // With whatever a write that was cut short has left beside it.
    for (const { name } of await folder.list())
      if (name.startsWith(encodeURIComponent(key))) await (await folder.create()).removeEntry(name);
    await dropOldEntry(key);
  },
};
