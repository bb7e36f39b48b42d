import { siteFolder } from './siteFolder.web';

const marker = siteFolder('delete-all-pending');

export const eraseMarker = {
  create: async (): Promise<void> => void (await marker.create()),
  destroy: marker.remove,
  exists: marker.exists,
};
