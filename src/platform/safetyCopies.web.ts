import { siteFolder } from './siteFolder.web';

const folder = siteFolder('safety-copies');

export const safetyCopies = {
  async write(name: string, bytes: Uint8Array): Promise<void> {
    const file = await (await (await folder.create()).getFileHandle(name, { create: true })).createWritable();
    await file.write(bytes as BufferSource);
    await file.close();
  },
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
