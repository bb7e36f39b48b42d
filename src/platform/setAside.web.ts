import { withFilesReleased } from './database.web';
import { poolFolder } from './filePool.web';
import { HEADER_BYTES } from './poolHeader.web';
import { siteFolder, type SiteFolder } from './siteFolder.web';

const folder = siteFolder('set-aside');

/** A pool's files without data are free ones, which opening makes anew. */
async function moveData(from: SiteFolder, to: SiteFolder): Promise<void> {
  for (const handle of await from.list()) {
    if ((await handle.getFile()).size > HEADER_BYTES) await handle.move(await to.create(), handle.name);
  }
  await from.remove();
}

export const setAside = {
  take: (): Promise<void> => withFilesReleased(() => moveData(poolFolder, folder)),
  async putBack(): Promise<void> {
    await withFilesReleased(poolFolder.remove);
    await moveData(folder, poolFolder);
  },
  destroy: folder.remove,
  exists: async (): Promise<boolean> => (await folder.list()).length > 0,
};
