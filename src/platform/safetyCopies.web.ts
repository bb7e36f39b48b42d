import { siteFolder } from './siteFolder.web';

const folder = siteFolder('safety-copies');

export const safetyCopies = {
  write: folder.write,
  async read(name: string): Promise<Uint8Array> {
    const file = await (await (await folder.create()).getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  },
  async removeAllBut(kept: string | undefined): Promise<void> {
    for (const { name } of await folder.list())
      if (name !== kept) await (await folder.create()).removeEntry(name);
  },
  destroy: folder.remove,
  exists: async (): Promise<boolean> => (await folder.list()).length > 0,
};
