/** `move` is in every browser that runs the app, but not in TypeScript's types. */
type Handle = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

export interface SiteFolder {
  create(): Promise<FileSystemDirectoryHandle>;
  /** Empty if the folder is absent. */
  list(): Promise<Handle[]>;
  remove(): Promise<void>;
}

/** A folder in the site's private file system. */
export function siteFolder(name: string): SiteFolder {
  const root = () => navigator.storage.getDirectory();

  // Creating the folder just to look in it would fail on a full disk.
  async function find(): Promise<FileSystemDirectoryHandle | undefined> {
    for await (const entry of (await root()).values())
      if (entry.kind === 'directory' && entry.name === name) return entry;
    return undefined;
  }

  return {
    create: async () => (await root()).getDirectoryHandle(name, { create: true }),
    async list() {
      const found: Handle[] = [];
      for await (const entry of (await find())?.values() ?? [])
        if (entry.kind === 'file') found.push(entry as Handle);
      return found;
    },
    async remove() {
      if (await find()) await (await root()).removeEntry(name, { recursive: true });
    },
  };
}
