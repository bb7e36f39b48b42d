/** A browser writes no files for the app, but holds its downloads and print frames in memory. */
const releases = new Set<() => void>();

export function holdUntilErased(release: () => void): void {
  releases.add(release);
}

export const files = {
  async destroy(): Promise<void> {
    releases.forEach((release) => release());
    releases.clear();
  },
  async removeOld(): Promise<void> {},
  exists: async (): Promise<boolean> => releases.size > 0,
};
