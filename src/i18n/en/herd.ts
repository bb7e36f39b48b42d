import { firstNames } from '../phrases';

export const list = {
  title: 'Herd',
  menu: 'Menu',
  searchHint: 'Ear tag or name',
  clearText: 'Clear text',
  count: (shown: number, total: number) => `${shown} of ${total}`,
  emptyTitle: 'No animals yet',
  emptyText: 'Register your first alpaca, or bring in the spreadsheet that you already keep.',
  addAnimal: 'Add animal',
  noMatch: 'No animals match',
  clearFilters: 'Clear filters',
};

export const form = {
  editAnimal: 'Edit animal',
  chooseParent: { sire: 'Choose sire', dam: 'Choose dam' },
  noCandidates: { sire: 'There are no males to choose from.', dam: 'There are no females to choose from.' },
  damagedParent: 'Damaged record',
  chooseDate: 'Choose date',
  otherColor: 'Other',
  otherColorName: 'Other color',
  required: 'Required',
  fixFields: 'Nothing was saved. Check the fields marked in red.',
  writeFailed:
    "Can't save. The phone's storage may be full. Nothing was changed: free some space and try again.",
  discardTitle: 'Discard changes?',
  discardText: 'What you changed has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const detail = {
  title: 'Animal',
  toList: 'Herd list',
  gone: 'This animal is no longer in the herd.',
  exportPdf: 'Export PDF',
  print: 'Print',
  shareFailed: "Can't make or share the file. Free some space and try again.",
  parents: 'Parents',
  offspring: 'Offspring',
  noOffspring: 'No offspring recorded.',
  showAll: (count: number) => `Show all ${count}`,
  reproduction: 'Reproduction',
  facts: 'Details',
  deleteTitle: (animal: string) => `Delete ${animal}?`,
  deleteText: "Its fiber records and condition entries go with it. This can't be undone.",
  deleted: (animal: string) => `${animal} was deleted.`,
  blockedTitle: "Can't delete this animal",
  blockedText: (offspring: readonly string[]) =>
    `It is a parent of ${firstNames(offspring)}, and their pedigrees need it. Set its status to Dead or Sold instead.`,
  markAs: (status: string) => `Set to ${status}`,
};

export const history = {
  condition: 'Body condition',
  latest: 'Latest',
  scoreOn: (score: string, day: string) => `${score} of 5, on ${day}`,
  noCondition: 'No scores yet.',
  addCondition: 'Add condition entry',
  editCondition: 'Edit condition entry',
  scoreHint: '1 is very thin, 3 is ideal, 5 is obese.',
  fiber: 'Fiber records',
  noFiber: 'No fiber records yet.',
  addFiber: 'Add fiber record',
  editFiber: 'Edit fiber record',
  deleteTitle: 'Delete this record?',
  deleteText: "This can't be undone.",
  unreadable: "Can't read this animal's fiber and condition records. Nothing was changed.",
};

export const sheet = {
  title: 'Animal sheet',
  issued: (day: string) => `Issued ${day}`,
  footer: "From the breeder's own records. Inbreeding by Wright's path method.",
};
