import { counted, firstNames } from '@/i18n/phrases';

const animals = counted('animal', 'animals');

export const undo = {
  import: 'Undo import',
  kept: (names: readonly string[]) =>
    names.length === 1
      ? `${names[0]} has been changed or used since, and stays as it is.`
      : `${names.length} animals have been changed or used since, and stay as they are: ${firstNames(names)}.`,
  removes: 'This removes:',
  setsBack: 'This sets back as before:',
  onlyImport: (moment: string) => `Everything else stays. Imported: ${moment}`,
  working: 'Undoing…',
  importUndone: (kept: number) =>
    kept === 0 ? 'Import undone' : `Import undone, except for ${animals(kept)}`,
};
