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
  dayUnknown: "I don't know the day",
  birthYear: 'Year of birth',
  birthMonth: 'Month, if known',
  ancestorHint: 'For an animal known only on paper. It counts in pedigrees, but not in your herd.',
  addAncestor: 'Add an ancestor',
  endsPregnancy: 'This ends her recorded pregnancy.',
  todaysScore: 'Body condition score today',
  lastScore: (score: string) => `The latest is ${score}.`,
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
  parents: 'Parents',
  offspring: 'Offspring',
  noOffspring: 'No offspring recorded.',
  showAll: (count: number) => `Show all ${count}`,
  reproduction: 'Reproduction',
  facts: 'Details',
  deleteTitle: (animal: string) => `Delete ${animal}?`,
  deleteText: "Its records go with it. This can't be undone.",
  deleted: (animal: string) => `${animal} was deleted.`,
  blockedTitle: "Can't delete this animal",
  blocked: {
    offspring: (offspring: readonly string[]) =>
      `It is a parent of ${firstNames(offspring)}, and their pedigrees need it.`,
    damagedOffspring: () => 'It is a parent of an animal whose record is damaged.',
    matings: () => 'He has recorded matings, and their crias will need him as their sire.',
  },
  instead: 'Set its status to Dead or Sold instead.',
  markAs: (status: string) => `Set to ${status}`,
  marked: (animal: string, status: string) => `${animal} is now marked as ${status}.`,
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
  futureDate: 'Future date',
  replacesScore: (score: string) => `That date has a score of ${score}, which this one will replace.`,
  completesRecord: 'That date has a record already. What you enter is added to it.',
  recorded: (figure: string) => `Recorded: ${figure}`,
};

export const sheet = {
  title: 'Animal sheet',
  issued: (day: string) => `Issued ${day}`,
  source: "From the breeder's own records. Inbreeding by Wright's path method.",
};
