import { counted, listed } from '@/i18n/phrases';
import type { BackupRefusal } from '@/models/backupRefusal';

import { errors } from './errors';

const changes = counted('change', 'changes');
const UNCHANGED = 'Nothing was changed.';

const refusal: Record<BackupRefusal, (megabytes: number) => string> = {
  cut: () => `This backup is incomplete: it was cut short on its way. Send or copy it again. ${UNCHANGED}`,
  altered: () => `This backup was altered or damaged after it was made. Use another copy. ${UNCHANGED}`,
  foreign: () =>
    `This file is not a backup of this app. Pick the .zip file that Save backup made. ${UNCHANGED}`,
  spreadsheet: () => 'This is a spreadsheet, not a backup. Bring it in with Import CSV.',
  newer: () => `This backup was made by a newer version of the app. Update the app first. ${UNCHANGED}`,
  tooLarge: (megabytes) =>
    `This file is too large for a backup, which is at most ${megabytes} MB. ${UNCHANGED}`,
  tooManyRecords: () => `This backup is too large. ${errors.cause.bookFull()} ${UNCHANGED}`,
  unsound: () => `The records in this backup do not fit together. Use another copy. ${UNCHANGED}`,
};

const records = counted('record', 'records');
const lacks = (where: string) => (parts: readonly string[]) =>
  `${listed(parts, 'and')} ${parts[0] === records(1) ? 'is' : 'are'} ${where}.`;

export const backup = {
  title: 'Backup',
  fileName: 'backup',
  keepTitle: 'Keep a copy',
  never: 'No backup has been made.',
  last: (moment: string) => `Last backup made ${moment}`,
  changesSince: (count: number) => (count === 0 ? 'No changes since.' : `${changes(count)} since.`),
  save: 'Save backup',
  saveFirst: 'Save backup first',
  toFolder: 'Save to a folder',
  making: 'Making the backup…',
  wasItSent: 'Was the backup sent?',
  countsOnceSent: (name: string) => `${name} counts only once it is somewhere other than this phone.`,
  itWasSent: 'Yes, it was sent',
  sent: 'Backup saved.',
  notSent: 'No backup was counted. Try again when you can send it.',
  savedToFolder: (name: string) =>
    `${name} was saved and read back. Unless that folder is on a card, copy it off this phone too.`,
  advice: 'Keep it off this phone.\nWhoever has it can read it.',
  mayBeCleared: 'The browser could erase your records.',
  damaged: (count: number) =>
    `It holds ${counted('damaged record', 'damaged records')(count)}, kept as found.`,
  unreadable: (count: number) =>
    `Some records of ${counted('animal', 'animals')(count)} could not be read, and are not in it.`,
  reminder: (count: number) => `${changes(count)} ${count === 1 ? 'is' : 'are'} in no backup.`,
  later: 'Later',
  bringBackTitle: 'Bring a copy back',
  bringBack: 'For a new phone, or to go back.',
  from: {
    file: {
      start: 'Restore backup',
      title: 'Restore this backup?',
      holds: 'In the backup',
      confirm: 'Restore',
    },
    copy: { start: 'Undo restore', title: 'Undo restore', holds: 'In the safety copy', confirm: 'Undo' },
  },
  checking: 'Checking the backup…',
  onPhone: 'On this phone',
  lacking: {
    animals: counted('animal and its records', 'animals and their records'),
    edited: counted("animal's changes", "animals' changes"),
    records,
  },
  lacks: {
    file: lacks('not in this backup'),
    copy: lacks('not in the safety copy'),
    onlyInCopy: lacks('only in the safety copy'),
  },
  copyGoes: 'This restore replaces that copy for good.',
  replaces: (canBeUndone: boolean) =>
    `This replaces all records and settings on this phone.${canBeUndone ? ' You can undo it under Backup.' : ''}`,
  replacesDamaged: 'The backup takes the place of the herd book that can not be opened.',
  restoring: 'Restoring…',
  restored: 'Backup restored',
  undone: 'The herd book is back as it was',
  copyTitle: 'Safety copy',
  aboutCopy: (moment: string) =>
    `This phone keeps the herd book that was last replaced, as it was on ${moment}`,
  deleteCopy: 'Delete the safety copy',
  deleteCopyText: 'You will no longer be able to undo the restore. Your present records stay as they are.',
  copyDeleted: 'Safety copy deleted',
  refusal,
};

export const workbook = {
  title: 'Your herd in Excel',
  about: 'To read or correct. It is no backup.',
  export: 'Export to Excel',
  making: 'Making the workbook…',
  leftOut: 'Damaged records are not in the workbook.',
  fileName: 'herd',
  animals: 'Animals',
  fiber: 'Fiber',
  condition: 'Condition',
  matings: 'Matings',
  treatments: 'Treatments',
  lastChanged: 'Last changed',
  asExported: 'As exported',
  demo: 'Demo data',
  fate: 'How it stands',
  sixGenerations: 'Inbreeding, 6 generations',
  allGenerations: 'Inbreeding, all generations',
};
