const KEY = 'alpaca-herd-records/delete-all-pending';

export const eraseMarker = {
  create: async (): Promise<void> => localStorage.setItem(KEY, ''),
  destroy: async (): Promise<void> => localStorage.removeItem(KEY),
  exists: async (): Promise<boolean> => localStorage.getItem(KEY) !== null,
};
