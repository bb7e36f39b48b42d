import type { DataPlace } from '@/models/enums';

import { counted } from '../phrases';

export const erase = {
  title: 'Delete all data',
  willGo: 'This deletes from this phone:',
  animals: counted('animal', 'animals'),
  fiberRecords: counted('fiber record', 'fiber records'),
  conditionEntries: counted('condition entry', 'condition entries'),
  everyRecord: 'Every animal, fiber record and condition entry',
  theRest: 'Your settings, and the PDF and CSV files that the app keeps',
  final: "This can't be undone.",
  outOfReach: "Files that you already shared and your own spreadsheets are out of the app's reach.",
  typeWord: (word: string) => `Type ${word} to confirm`,
  confirm: 'Delete everything',
  working: 'Deleting all data…',
  done: 'All data deleted',
  doneText: 'The app is as it was when first installed.',
  failedTitle: 'Deleting has not finished',
  left: (places: string) => `Still on this phone: ${places}. Retry, or restart the phone and open the app.`,
  unconfirmed: "The data is gone, but the app couldn't record that. Retry before you use it again.",
  place: {
    records: 'the herd records',
    settings: 'the settings',
    files: 'PDF or CSV files',
  } satisfies Record<DataPlace, string>,
};
