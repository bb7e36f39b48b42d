/** `move` is in every browser that runs the app, but not in TypeScript's types. */
type Handle = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

export interface SiteFolder {
  create(): Promise<FileSystemDirectoryHandle>;
  exists(): Promise<boolean>;
  /** Empty if the folder is absent. */
  list(): Promise<Handle[]>;
  /** Whole or not at all, though a new file is empty until then. */
  write(name: string, content: string | Uint8Array): Promise<void>;
  remove(): Promise<void>;
}

/** A folder in the site's private file system. Unlike `localStorage`, what it has acknowledged outlives a kill. */
export function siteFolder(name: string): SiteFolder {
  const root = () => navigator.storage.getDirectory();
  const create = async () => (await root()).getDirectoryHandle(name, { create: true });

  // Creating the folder just to look in it would fail on a full disk.
  async function find(): Promise<FileSystemDirectoryHandle | undefined> {
    for await (const entry of (await root()).values())
      if (entry.kind === 'directory' && entry.name === name) return entry;
    return undefined;
  }

  return {
    create,
    exists: async () => (await find()) !== undefined,
    async list() {
      const found: Handle[] = [];
      for await (const entry of (await find())?.values() ?? [])
        if (entry.kind === 'file') found.push(entry as Handle);
      return found;
    },
    async write(fileName, content) {
      const file = await (await (await create()).getFileHandle(fileName, { create: true })).createWritable();
      await file.write(content as string | BufferSource);
      await file.close();
    },
    async remove() {
      if (await find()) await (await root()).removeEntry(name, { recursive: true });
    },
  };
}
