import { MAX_ANIMALS, MAX_OTHER_RECORDS } from '@/models/bookLimits';

import { counted } from '../phrases';

export const errors = {
  opening: 'Opening the herd book…',
  title: "Can't open the herd book",
  reason: {
    damaged: 'The database is damaged. Nothing was changed.',
    missing:
      'This device held a herd book, but its records are missing. They may have been cleared to free space. Nothing was overwritten.',
    full: "The phone's storage is full. Nothing was changed. Free some space and retry.",
    storage:
      "The phone's storage can't be used, and may be full. Nothing was changed. Free some space and retry.",
    notLoaded: 'Part of the app did not load. Your records were not touched. Check the connection and retry.',
    unexpected: 'The app met an error. Nothing was changed.',
    newer: 'It was saved by a newer version of this app. Nothing was changed. Update the app.',
    inUse: 'It is open in another browser tab. Close that tab and retry.',
  },
  attempt: {
    save: "Can't save. Nothing was changed.",
    restore: "Can't restore. Nothing was changed.",
    read: "Can't read these records.",
    share: "Can't make or share the file.",
  },
  cancelled: 'Cancelled. Nothing was changed.',
  cause: {
    full: () => "The phone's storage is full: free some space and try again.",
    storage: () => "The phone's storage did not respond, and may be full. Free some space and try again.",
    damaged: () => 'Part of the database is damaged. Save a backup and restore it to start a sound one.',
    gone: () => 'The animal or the record no longer exists.',
    unexpected: (detail: string) => `The app met an error (${detail}).`,
    bookFull: () =>
      `A book holds up to ${MAX_ANIMALS.toLocaleString('en')} animals and ${MAX_OTHER_RECORDS.toLocaleString('en')} other records.`,
  },
  /** The system's own words, which are English. */
  technical: (detail: string) => detail,
  damagedRecords: (count: number) =>
    `${counted('damaged record', 'damaged records')(count)} can't be shown. Nothing was erased, and the rest of the herd is fine.`,
  damagedSettings: "Your settings can't be read, so the defaults are in use. Saving Settings replaces them.",
  clockBehind: (today: string) =>
    `This phone says that today is ${today}, which is before most of your records. Correct its date, or ages and pregnancies will read wrong.`,
  crashTitle: 'Something went wrong',
  crashText: 'Your saved records are safe.',
  backToHerd: 'Back to the herd',
};
