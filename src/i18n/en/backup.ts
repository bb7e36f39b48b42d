import { counted } from '@/i18n/phrases';
import type { BackupRefusal } from '@/models/backupRefusal';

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
  unsound: () => `The records in this backup do not fit together. Use another copy. ${UNCHANGED}`,
};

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
  shared: (name: string) => `${name} was made. Check that it arrived somewhere other than this phone.`,
  savedToFolder: (name: string) =>
    `${name} was saved and read back. Unless that folder is on a card, copy it off this phone too.`,
  advice:
    'A backup is one small file with every record. Keep it away from this phone: send it by WhatsApp or Bluetooth, or put it on a memory card. Whoever has the file can read it.',
  mayBeCleared:
    'This browser has not agreed to keep your records, and may clear them. Install the app from its menu, and save backups often.',
  damaged: (count: number) =>
    `It holds ${counted('damaged record', 'damaged records')(count)}, kept as found.`,
  unreadable: (count: number) =>
    `Some records of ${counted('animal', 'animals')(count)} could not be read, and are not in it.`,
  reminder: (count: number) => `${changes(count)} ${count === 1 ? 'is' : 'are'} in no backup.`,
  later: 'Later',
  bringBackTitle: 'Bring a copy back',
  bringBack: 'On a new phone, or to go back to an earlier day. You will see what the file holds first.',
  restore: 'Restore backup',
  checking: 'Checking the backup…',
  restoreTitle: 'Restore this backup?',
  inFile: 'In the backup',
  onPhone: 'On this phone',
  endsUndo: (count: number) =>
    `The records from before your last restore have ${changes(count)} in no backup. If you go on, Undo restore can no longer bring them back.`,
  newerChanges: 'This phone has changes that the backup does not hold.',
  replaces: 'The backup replaces all records and settings on this phone. You can undo this under Backup.',
  replacesDamaged: 'The backup takes the place of the herd book that can not be opened.',
  confirm: 'Restore',
  restoring: 'Restoring…',
  restored: 'Backup restored',
  undo: { restore: 'Undo restore', import: 'Undo import' },
  undoText: (moment: string) => `The herd book goes back to how it was on ${moment}.`,
  undoLoses: (count: number) => `You will lose ${changes(count)} made since then.`,
  undoLosesNothing: 'You have changed nothing else since then.',
  undone: 'The herd book is back as it was',
  refusal,
};

export const workbook = {
  title: 'Your herd in Excel',
  about: 'A workbook to read, print or edit and import again. It is not a backup.',
  export: 'Export to Excel',
  making: 'Making the workbook…',
  leftOut: 'Damaged records are not in the workbook.',
  fileName: 'herd',
  animals: 'Animals',
  fiber: 'Fiber',
  condition: 'Condition',
  matings: 'Matings',
  fate: 'How it stands',
  sixGenerations: 'Inbreeding, 6 generations',
  allGenerations: 'Inbreeding, all generations',
};
