import type { DataPlace } from '@/models/enums';

export const erase = {
  title: 'Delete all data',
  willGo: 'This deletes from this phone:',
  everyRecord: 'Every animal and all its records',
  theRest: 'Your settings, and every file and copy that the app keeps',
  final: "This can't be undone.",
  outOfReach:
    "Backups saved elsewhere, files that you shared and your own spreadsheets are out of the app's reach.",
  typeWord: (word: string) => `Type ${word} to confirm`,
  useCapitals: (word: string) => `Type it in capitals: ${word}`,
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
    setAside: 'a damaged database',
    safetyCopies: 'the safety copy',
    files: 'exported files',
  } satisfies Record<DataPlace, string>,
};
