// In a browser expo-sqlite keeps the database and its journal in a pool of files with random names.
import { HEADER_BYTES, parseHeader } from './poolHeader.web';
import { siteFolder } from './siteFolder.web';
import { DATABASE_NAME } from './sqlDatabase';

export const poolFolder = siteFolder('expo-sqlite');
const CAPACITY = 6;
/** A journal no longer than its own header has no pages, as when the very first write was cut short. */
const JOURNAL_HEADER_BYTES = 4096;

async function listFiles(): Promise<File[]> {
  return Promise.all((await poolFolder.list()).map((handle) => handle.getFile()));
}

async function filesWithData(): Promise<File[]> {
  return (await listFiles()).filter((file) => file.size > HEADER_BYTES);
}

export const filePool = {
  hasData: async (): Promise<boolean> => (await filesWithData()).length > 0,

  /** Whether opening would destroy data: a file with a damaged header, or pages with no database beside them. */
  async hasStrandedData(): Promise<boolean> {
    const files = await filesWithData();
    const headers = await Promise.all(
      files.map(async (file) => parseHeader(await file.slice(0, HEADER_BYTES).arrayBuffer())),
    );
    if (headers.some(({ kind }) => kind === 'damaged')) return true;
    const hasDatabase = headers.some(
      (header) => header.kind === 'named' && header.path === `/${DATABASE_NAME}`,
    );
    return !hasDatabase && files.some((file) => file.size > HEADER_BYTES + JOURNAL_HEADER_BYTES);
  },

  /** The library fills only a pool that has no file at all, but it adopts an empty file as a free one. */
  async fill(): Promise<void> {
    const folder = await poolFolder.create();
    for (let count = (await listFiles()).length; count < CAPACITY; count++) {
      await folder.getFileHandle(crypto.randomUUID(), { create: true });
    }
  },

  /** Throws while a worker holds any of the files. */
  remove: poolFolder.remove,
};
