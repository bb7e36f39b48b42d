export const BREEDS = ['Huacaya', 'Suri'] as const;
export type Breed = (typeof BREEDS)[number];

export const SEXES = ['F', 'M'] as const;
export type Sex = (typeof SEXES)[number];

export const STATUSES = ['Active', 'Sold', 'Dead', 'Culled'] as const;
export type Status = (typeof STATUSES)[number];

export const CATEGORIES = ['Cria', 'Tui', 'Adult Male', 'Adult Female', 'Herdsire', 'Wether'] as const;
export type Category = (typeof CATEGORIES)[number];

export const REPRO_STATUSES = [
  'NotApplicable',
  'Open',
  'Bred',
  'Pregnant',
  'Lactating',
  'ActiveSire',
] as const;
export type ReproStatus = (typeof REPRO_STATUSES)[number];

export const MATING_RESULTS = ['unchecked', 'pregnant', 'empty', 'aborted', 'stillborn', 'born'] as const;
export type MatingResult = (typeof MATING_RESULTS)[number];

/**
 * What the whole of a dam's history makes of a mating. She goes by another mating of the season if it is `repeated`,
 * and a birth or a loss that is not credited to it has ended it if it is `closed`.
 */
export const MATING_FATES = [...MATING_RESULTS, 'repeated', 'closed', 'lapsed', 'future'] as const;
export type MatingFate = (typeof MATING_FATES)[number];

export const BIRTH_OUTCOMES = ['alive', 'died', 'stillborn'] as const;
export type BirthOutcome = (typeof BIRTH_OUTCOMES)[number];

export const FLEECE_UNITS = ['kg', 'lb'] as const;
export type FleeceUnit = (typeof FLEECE_UNITS)[number];

export const PARENT_ROLES = ['sire', 'dam'] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

export const CURRENCIES = ['PEN', 'BOB', 'CLP', 'ARS', 'USD', 'EUR'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CONDITION_SCORES: readonly number[] = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

export const FIBER_MEASURES = [
  'fleeceWeightKg',
  'micron',
  'sdMicron',
  'comfortFactorPct',
  'stapleLengthMm',
] as const;
export type FiberMeasure = (typeof FIBER_MEASURES)[number];

/** Stored under these names and translated for display. */
export const NATURAL_COLORS = [
  'White',
  'Beige',
  'Light fawn',
  'Fawn',
  'Light brown',
  'Brown',
  'Dark brown',
  'Gray',
  'Rose gray',
  'Black',
  'Spotted',
] as const;
export type NaturalColor = (typeof NATURAL_COLORS)[number];

/** Stored under these names and translated for display, as the colors are. */
export const USUAL_CAUSES = {
  Dead: [
    'Pneumonia',
    'Enterotoxemia',
    'Diarrhea',
    'Cold',
    'Hunger',
    'Fox',
    'Puma',
    'Lightning',
    'Accident',
    'Old age',
  ],
  Culled: ['Old age', 'No cria', 'Coarse fiber', 'Defect', 'Illness'],
} as const;
export type UsualCause = (typeof USUAL_CAUSES)[keyof typeof USUAL_CAUSES][number];

/** What can be done to many animals at once. */
export const GROUP_ACTIONS = ['treat', 'move', 'mate', 'pregnant', 'empty', 'sell', 'die', 'cull'] as const;
export type GroupAction = (typeof GROUP_ACTIONS)[number];

/** The places where the app keeps data, which Delete all empties and checks. */
export const DATA_PLACES = ['records', 'setAside', 'safetyCopies', 'settings', 'files'] as const;
export type DataPlace = (typeof DATA_PLACES)[number];
