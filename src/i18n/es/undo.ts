import { counted, firstNames } from '@/i18n/phrases';

import type { Messages } from '../en';

const animals = counted('animal', 'animales');

export const undo: Messages['undo'] = {
  import: 'Deshacer importación',
  kept: (names) =>
    names.length === 1
      ? `${names[0]} se cambió o se usó después, y se queda como está.`
      : `${names.length} animales se cambiaron o se usaron después, y se quedan como están: ${firstNames(names)}.`,
  removes: 'Se quitará:',
  setsBack: 'Volverá a como estaba:',
  onlyImport: (moment) => `Todo lo demás se queda. Se importó: ${moment}`,
  working: 'Deshaciendo…',
  importUndone: (kept) =>
    kept === 0 ? 'Se deshizo la importación' : `Se deshizo la importación, menos ${animals(kept)}`,
};
