// An installed phone app opens offline and keeps its files by itself.
export function keepAppOffline(): void {}

export async function askToKeepData(): Promise<boolean> {
  return true;
}
