import type { Column } from '@/models/importColumns';

/** Other names in Spanish and in English, each as a list with commas. */
export type OtherNames = readonly [spanish: string, english: string];

/** Beside the template's name and the app's own label. Of two columns for one field, the earlier name wins. */
export const HEADING_NAMES: Record<Column, OtherNames> = {
  ear_tag: ['código, caravana', 'tag, animal eartag'],
  name: ['', ''],
  breed: ['', 'type'],
  sex: ['', 'gender'],
  fiber_color: ['color, color de vellón, color de manto', 'color, colour, fiber colour'],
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
  sale_date: ['F. venta', 'date sold, date of sale'],
  death_date: ['F. muerte, fecha de fallecimiento', 'date died, death date'],
  buyer: ['', ''],
  sale_price: ['', ''],
  sale_currency: ['', ''],
  cause: ['causa de muerte, causa de baja, motivo de baja, motivo de saca', 'cause of death'],
  bred_date: ['fecha de servicio', ''],
  currency: ['', ''],
  ancestor_only: ['', ''],
  notes: ['notas, observación, obs.', 'comments'],
  last_changed: ['', ''],
  as_exported: ['', ''],
  demo: ['', ''],
  shear_date: [
    'F. esquila, fecha de muestreo, fecha, fecha de análisis',
    'shearing date, sample date, date, test date, analysis date',
  ],
  fleece_weight: ['vellón, peso de vellón sucio', 'greasy fleece weight, GFW'],
  micron: [
    'MDF, DF, diámetro de fibra, diámetro medio de fibra, media del diámetro de fibra, diámetro promedio, micras, micronaje',
    'MFD, AFD, Mic Ave, mean fiber diameter, average fiber diameter, fiber diameter',
  ],
  sd: [
    'DE, DS, desv. est., desviación estándar del diámetro de fibra',
    'SD, SD Mic, std dev, standard deviation of fiber diameter',
  ],
  comfort_factor: ['FC, índice de confort', 'CF'],
  staple_length: ['mecha, longitud de mecha, LM', 'staple, SL'],
};

/** Known, and of no use to an import, so nothing is asked about them. A recipient is no kin of the cria. */
export const PASSED_OVER =
  'receptora, madre receptora, recipient, recipient dam, CV, CV Mic, coeficiente de variación, coefficient of variation, N°, ítem, edad, age';

/** Remarks that leave a parent's heading as it is. */
export const HARMLESS_REMARKS = 'N°, ID, birth';

export function namesIn(list: string): string[] {
  return list === '' ? [] : list.split(', ');
}
