import { counted, firstNames } from '@/i18n/phrases';

const animals = counted('animal', 'animals');

export const undo = {
  import: 'Undo import',
  kept: (names: readonly string[]) =>
    names.length === 1
      ? `${names[0]} has been changed or used since, and stays as it is.`
      : `${names.length} animals have been changed or used since, and stay as they are: ${firstNames(names)}.`,
  change: (action: string, count: number) => `Undo: ${action}, ${animals(count)}`,
  nothingElse: (moment: string) => `Everything else stays. It was saved ${moment}`,
  undone: {
    import: (kept: number) => (kept === 0 ? 'Import undone' : `Import undone, except for ${animals(kept)}`),
    change: (kept: number) => (kept === 0 ? 'Change undone' : `Change undone, except for ${animals(kept)}`),
  },
  removes: 'This removes:',
  setsBack: 'This sets back as before:',
  working: 'Undoing…',
};
