import type { Column } from '@/models/importColumns';

/** Other names in Spanish and in English, each as a list with commas. */
export type OtherNames = readonly [spanish: string, english: string];

/** Beside the template's name and the app's own label. Of two columns for one field, the earlier name wins. */
export const HEADING_NAMES: Record<Column, OtherNames> = {
  ear_tag: ['código, caravana', 'tag, animal eartag'],
  name: ['', ''],
  breed: ['', 'type'],
  sex: ['', 'gender'],
  fiber_color: ['color, color de vellón, color de manto', 'color, colour, fibre colour'],
  birth_date: [
    'F. Nac., F. nacimiento, fecha de nac., fecha de nacim., nacimiento, año de nacimiento',
    'DOB, born, birth year',
  ],
  status: ['situación', ''],
  category: ['clase', ''],
  sire_tag: ['arete del padre, código del padre, padrillo', 'father'],
  dam_tag: ['arete de la madre, código de la madre', 'mother, birth dam'],
  genetic_dam: ['donante, donadora', 'donor, donor dam'],
  repro_status: ['', ''],
  value: ['precio, valor estimado', 'price'],
  birth_weight: ['peso de nacimiento', ''],
  former_tags: ['arete anterior, arete antiguo', 'former tag, former ear tag, old tag'],
  flock: ['majada, lote', ''],
  arrival_date: ['fecha de compra, fecha de ingreso', 'purchase date'],
  left_date: ['fecha de baja', ''],
  buyer: ['', ''],
  sale_price: ['', ''],
  sale_currency: ['', ''],
  cause: ['causa de muerte, causa de baja, motivo de baja, motivo de saca', 'cause of death'],
  bred_date: ['fecha de servicio', ''],
  currency: ['', ''],
  ancestor_only: ['', ''],
  notes: ['notas, observación, obs.', 'comments'],
  shear_date: ['F. esquila, fecha', 'date'],
  fleece_weight: ['vellón', ''],
  micron: ['MDF, diámetro de fibra, micras', 'MFD, AFD, Mic Ave'],
  sd: ['DE', 'SD, SD Mic'],
  comfort_factor: ['FC', 'CF'],
  staple_length: ['mecha, longitud de mecha', 'staple'],
};

/** Known, and of no use to an import, so nothing is asked about them. A recipient is no kin of the cria. */
export const PASSED_OVER =
  'receptora, madre receptora, recipient, recipient dam, CV, CV Mic, N°, ítem, edad, age';

/** Remarks that leave a parent's heading as it is. */
export const HARMLESS_REMARKS = 'N°, ID, birth';

export function namesIn(list: string): string[] {
  return list === '' ? [] : list.split(', ');
}
