import { counted } from '@/i18n/phrases';

import type { Messages } from '../en';

export const shearing: Messages['shearing'] = {
  title: 'Esquila',
  saveAndNext: 'Guardar y seguir',
  more: 'Finura y largo de mecha',
  alreadyShorn: (weight) => `Ya se esquiló: ${weight}`,
  replace: 'Reemplazar',
  saved: (weight, tag) => `Guardado: ${tag}, ${weight}`,
  backAt: (weight, tag) => `${tag} vuelve a tener ${weight}.`,
  removed: (weight, tag) => `Se quitó el vellón de ${tag}: ${weight}.`,
  putBack: 'Reponer',
  fleeces: counted('vellón', 'vellones'),
  totals: (total, mean) => `Total ${total} · promedio ${mean}`,
  toShear: (count) => `Faltan esquilar: ${count}`,
  noneLeft: 'No falta esquilar ningún animal.',
};
