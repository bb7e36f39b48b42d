import { counted, firstNames } from '@/i18n/phrases';

import type { Messages } from '../en';

const animals = counted('animal', 'animales');

export const undo: Messages['undo'] = {
  import: 'Deshacer importación',
  kept: (names) =>
    names.length === 1
      ? `${names[0]} se cambió o se usó después, y se queda como está.`
      : `${names.length} animales se cambiaron o se usaron después, y se quedan como están: ${firstNames(names)}.`,
  change: (action, count) => `Deshacer: ${action}, ${animals(count)}`,
  nothingElse: (moment) => `Todo lo demás se queda. Se guardó: ${moment}`,
  undone: {
    import: (kept) =>
      kept === 0 ? 'Se deshizo la importación' : `Se deshizo la importación, menos ${animals(kept)}`,
    change: (kept) => (kept === 0 ? 'Se deshizo el cambio' : `Se deshizo el cambio, menos ${animals(kept)}`),
  },
  removes: 'Se quitará:',
  setsBack: 'Volverá a como estaba:',
  working: 'Deshaciendo…',
};
