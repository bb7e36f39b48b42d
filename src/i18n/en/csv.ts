import { counted, firstNames } from '@/i18n/phrases';
import type { Hold } from '@/models/importIssues';

/** What a question is about. */
interface Subject {
  heading: string;
  text: string;
  other: string;
  rows: number;
}

const animalsLose = counted('animal loses', 'animals lose');
const links = counted('parent link', 'parent links');
const inRows = counted('row', 'rows');

export const csv = {
  row: (row: number) => `Row ${row}`,
  emptyCell: 'empty',
  leftEmpty: 'This cell is left out.',
  leftUnlinked: 'The link is left out.',
  level: {
    ok: 'OK',
    updated: 'Update',
    unchanged: 'Already in the herd',
    unticked: 'Not ticked',
    warning: 'Warning',
    error: 'Error',
  },
  errorListHeadings: ['Row', 'Level', 'Ear tag', 'Column', 'Value', 'Message'],
  templateFile: 'herd-template',
  errorListFile: 'import-errors',
  title: 'Import CSV',
  intro: 'Bring in your animals or a lab’s results. You see each row before it is saved.',
  pickFile: 'Pick file',
  downloadTemplate: { en: 'Download template', es: 'Template in Spanish' },
  help: 'What can the file hold?',
  helpText:
    'One row for each animal or fleece, with these headings in any order. A new animal needs an ear tag and a sex; parents go by their tags. A birth can be just a year. The app asks about whatever else it finds.',
  alsoCalled: (headings: string) => `Or: ${headings}`,
  noFile: 'No file selected',
  unreadable: "Can't read file",
  likelyWindows:
    'This file is not UTF-8, which is usual from Excel. Read it as Excel text, then check Ñ and the accents.',
  readAsWindows: 'Read as Excel (Windows) text',
  step: { reading: 'Reading the file…', checking: 'Checking the rows…', saving: 'Saving…' },
  kind: { animals: 'Animals', fiber: 'Fiber results' },
  question: {
    column: ({ heading, text }: Subject) => `What is in the column "${heading}"? For example: ${text}`,
    word: ({ heading, text, rows }: Subject) =>
      `What does "${text}" mean under ${heading}? (${inRows(rows)})`,
    sameAnimal: ({ text, other }: Subject) => `Is ${text} the same animal as ${other}?`,
    sheet: () => 'Sheet',
    importKind: () => 'It holds',
    tagColumn: () => 'Which column holds the ear tags?',
    sex: ({ rows }: Subject) => `The file gives no sex. Which are they? (${inRows(rows)})`,
    parent: ({ heading, text, other, rows }: Subject) =>
      `${other ? `Who is "${text}" under ${heading}?` : `Is "${text}" under ${heading} one animal?`} (${inRows(rows)})`,
    criaSire: ({ text }: Subject) => `Who is the sire of ${text}? Its dam's matings leave a doubt.`,
    breed: ({ rows }: Subject) => `Which breed, where the file gives none? (${inRows(rows)})`,
    dateOrder: ({ heading, text, rows }: Subject) =>
      `How is ${text} read under ${heading}? (${inRows(rows)})`,
    swappedDates: ({ heading, text, rows }: Subject) =>
      `Excel may have swapped day and month in some dates under ${heading}. It holds ${text} (year-month-day). Is that right? (${inRows(rows)})`,
    shearDate: ({ rows }: Subject) => `When was the shearing? (${inRows(rows)})`,
    unit: ({ heading, rows }: Subject) => `Which unit is "${heading}" in? (${inRows(rows)})`,
  },
  dateOrder: { dmy: 'Day, month, year', mdy: 'Month, day, year', ymd: 'Year, month, day' },
  swappedDates: { right: 'Yes, it is right', swapped: 'No, swap them back' },
  sameAnimal: { same: 'Yes, the same', other: 'No, another animal' },
  parent: { ancestor: 'Yes, one animal', another: 'Another ancestor', unknown: 'Parent unknown' },
  readAs: (what: string, reading: string) => `${what}: ${reading}`,
  column: (heading: string) => `Column "${heading}"`,
  datesUnder: (heading: string) => `Dates under ${heading}`,
  columns: (count: number) => `Change what a column means (${count})`,
  lastTime: (answer: string) => `Last time: ${answer}`,
  useLast: (count: number) => `Answer as last time (${count})`,
  open: counted('question is open', 'questions are open'),
  skipQuestion: 'Leave it open',
  skipAll: (count: number) => `Leave all ${count} open`,
  leftOpen: (count: number) => `Left open: ${count}. What depends on them is left out.`,
  backToRows: 'Back to the rows',
  newAncestor: 'new ancestor',
  ancestors: (names: readonly string[]) =>
    `Besides, ${counted('ancestor', 'ancestors')(names.length)}: ${firstNames(names)}`,
  passedOver: (rows: readonly number[]) =>
    `Rows with headings or totals, passed over: ${firstNames(rows.map(String))}`,
  completes: (day: string) => `Completes the fleece of ${day}`,
  newRecords: (count: number) => `Make new records of these (${count})`,
  newRecordsHint: "Otherwise each completes its animal's fleece of another date within 90 days.",
  tickRow: 'Import this row',
  tickAll: (count: number) => `Tick all ${count}`,
  heldBack: (count: number) =>
    `${counted('row is', 'rows are')(count)} held back, so as not to undo newer work. Tick those that are right.`,
  hold: {
    changedSince: 'This animal was changed on this phone or another since the file was made.',
    returns: 'This would bring back an animal that has left.',
    deleted: 'You have deleted this since the file was made.',
    altersMating: 'This would end or alter a recorded mating.',
    demo: 'This is a demo animal.',
  } satisfies Record<Hold, string>,
  only: { problems: 'Problems only', updates: 'Updates only', held: 'Held back only' },
  sireByMatings: "The sire comes from its dam's mating.",
  leaveOut: 'Leave out',
  addToNotes: 'Add to notes',
  keepParents: (count: number) => `Keep missing parents as ancestors (${count})`,
  keepParentsHint: 'They will count in pedigrees and inbreeding, but not in your herd.',
  update: {
    animals: (count: number) => `Update animals already in the herd (${count})`,
    fiber: (count: number) => `Update figures already recorded (${count})`,
  },
  updateHint: 'An empty cell erases nothing.',
  restoresLinks: (count: number) => `This can restore ${links(count)} that the herd lacks.`,
  totals: (added: number, skipped: number, updated = 0) =>
    `${added} to add, ${updated > 0 ? `${updated} to update, ` : ''}${skipped} to skip`,
  summary: (added: number, skipped: number, updated = 0) =>
    `${added} added, ${updated > 0 ? `${updated} updated, ` : ''}${skipped} skipped`,
  bySex: (females: number, males: number) =>
    `${counted('female', 'females')(females)}, ${counted('male', 'males')(males)}`,
  unchanged: (count: number) => `${count} already in the herd`,
  withWarnings: counted('row has a warning', 'rows have a warning'),
  ignoredColumns: (headings: readonly string[]) => `Ignored columns: ${firstNames(headings)}`,
  fixFirst: (row: number, role: 'sire' | 'dam', count: number) =>
    `Fix row ${row} first, or ${animalsLose(count)} ${count === 1 ? 'its' : 'their'} ${role}.`,
  lostLinks: (count: number) => `${links(count)} will be left out, so inbreeding may read too low.`,
  importValid: 'Import valid rows',
  nextSheet: (name: string) => `Go on to the sheet "${name}"`,
  downloadErrors: 'Download error list',
};
