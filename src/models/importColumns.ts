import type { AnimalInput } from './animalRules';
import type { FiberMeasure } from './enums';

export const TEMPLATE_COLUMNS = [
  'ear_tag',
  'name',
  'breed',
  'sex',
  'fiber_color',
  'birth_date',
  'status',
  'category',
  'sire_tag',
  'dam_tag',
  'repro_status',
  'value',
] as const;

export const IMPORT_KINDS = ['animals', 'fiber'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The export's own, by which its rows are known again. */
export const EXPORT_COLUMNS = ['last_changed', 'demo', 'as_exported'] as const;

/** The columns that each kind of import reads. */
export const COLUMNS_OF = {
  animals: [
    ...TEMPLATE_COLUMNS,
    'genetic_dam',
    'birth_weight',
    'former_tags',
    'flock',
    'arrival_date',
    'left_date',
    'sale_date',
    'death_date',
    'buyer',
    'sale_price',
    'sale_currency',
    'cause',
    'bred_date',
    'currency',
    'ancestor_only',
    'notes',
    ...EXPORT_COLUMNS,
  ],
  fiber: [
    'ear_tag',
    'shear_date',
    'fleece_weight',
    'micron',
    'sd',
    'comfort_factor',
    'staple_length',
    ...EXPORT_COLUMNS,
  ],
} as const;

export type Column = (typeof COLUMNS_OF)[ImportKind][number];

/** Those that a breeder's own file can hold. */
export function ownColumnsOf(kind: ImportKind): Column[] {
  const exported: readonly Column[] = EXPORT_COLUMNS;
  return COLUMNS_OF[kind].filter((column) => !exported.includes(column));
}

export const COLUMN_OF_FIELD = {
  earTag: 'ear_tag',
  formerTags: 'former_tags',
  name: 'name',
  breed: 'breed',
  sex: 'sex',
  fiberColor: 'fiber_color',
  birthDate: 'birth_date',
  birthWeightKg: 'birth_weight',
  flock: 'flock',
  arrivalDate: 'arrival_date',
  status: 'status',
  leftDate: 'left_date',
  buyer: 'buyer',
  salePrice: 'sale_price',
  saleCurrency: 'sale_currency',
  cause: 'cause',
  category: 'category',
  sireId: 'sire_tag',
  damId: 'dam_tag',
  reproStatus: 'repro_status',
  bredDate: 'bred_date',
  valueAmount: 'value',
  valueCurrency: 'currency',
  notes: 'notes',
  isAncestorOnly: 'ancestor_only',
} as const satisfies Record<keyof AnimalInput, Column>;

export const COLUMN_OF_MEASURE = {
  fleeceWeightKg: 'fleece_weight',
  micron: 'micron',
  sdMicron: 'sd',
  comfortFactorPct: 'comfort_factor',
  stapleLengthMm: 'staple_length',
} as const satisfies Record<FiberMeasure, Column>;
