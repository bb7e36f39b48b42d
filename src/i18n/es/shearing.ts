import { counted } from '@/i18n/phrases';

import type { Messages } from '../en';

export const shearing: Messages['shearing'] = {
  title: 'Esquila',
  saveAndNext: 'Guardar y seguir',
  more: 'Finura y largo de mecha',
  alreadyShorn: (weight) => `Ya se esquiló: ${weight}`,
  replace: 'Reemplazar',
  saveAnyway: 'Guardar igual',
  shornOn: (weight, day) => `Ya dio ${weight} el ${day}. Revise el arete.`,
  replaceWeight: (weight) =>
    `Ya tiene un vellón de ${weight} en esta fecha. ¿Lo reemplaza por lo que escribió?`,
  replaceOther: 'Su registro de esta fecha tiene otras cifras. ¿Las reemplaza por lo que escribió?',
  removed: (weight, tag) => `Se quitó el vellón de ${tag}: ${weight}.`,
  restStays: 'Quedan sus otras medidas de esta fecha.',
  putBack: 'Reponer',
  fleeces: counted('vellón', 'vellones'),
  totals: (total, mean) => `Total ${total} · promedio ${mean}`,
  toShear: (count) => `Faltan esquilar: ${count}`,
  noneLeft: 'No falta esquilar ningún animal.',
};
