import { counted } from '../phrases';

export const errors = {
  opening: 'Opening the herd book…',
  title: "Can't open the herd book",
  reason: {
    damaged:
      "The phone's storage may be full, or the database damaged. Nothing was changed. Free some space and retry.",
    newer: 'It was saved by a newer version of this app. Nothing was changed. Update the app.',
    inUse: 'It is open in another browser tab. Close that tab and retry.',
  },
  damagedRecords: (count: number) =>
    `${counted('damaged record', 'damaged records')(count)} can't be shown. Nothing was erased, and the rest of the herd is fine.`,
  damagedSettings: "Your settings can't be read, so the defaults are in use. Saving Settings replaces them.",
  crashTitle: 'Something went wrong',
  crashText: 'Your saved records are safe.',
  backToHerd: 'Back to the herd',
};
