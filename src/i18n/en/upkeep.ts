import type { DataPlace } from '@/models/enums';

import { counted } from '../phrases';

export const settings = {
  title: 'Settings',
  farmName: 'Farm name',
  farmNameHint: 'Printed at the top of the PDF sheet.',
  currency: 'Currency',
  currencyHint: 'Values already entered keep their currency.',
  colors: 'Fiber colors',
  colorsHint: 'Removing a color changes no animal.',
  newColor: 'New color',
  addColor: 'Add color',
  removeColor: (color: string) => `Remove ${color}`,
  saved: 'Settings saved.',
  yourData: 'Your data',
  onlyCopy:
    'This phone holds the only copy of your herd book. If the phone is lost or the app is removed, the records go with it.',
};

export const demo = {
  title: 'Demo data',
  load: 'Load demo data',
  loadText:
    'Adds a sample herd to try the app with. Its ear tags start with DEMO-, and you can remove it in Settings.',
  loaded: 'Demo data loaded.',
  remove: 'Remove demo data',
  removeTitle: 'Remove demo data?',
  removeText: (count: number) =>
    `This removes ${counted('demo animal', 'demo animals')(count)} with their fiber and condition records. Your own animals stay.`,
  losesLinks: (count: number) => `${count} of your animals will lose the link to a demo parent.`,
  confirm: 'Remove',
  removed: 'Demo data removed.',
};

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

export const trouble = {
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
