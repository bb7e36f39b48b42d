import type {
  Breed,
  Category,
  Currency,
  FiberMeasure,
  FleeceUnit,
  MatingResult,
  ReproStatus,
  Sex,
  Status,
} from './enums';

/** YYYY-MM-DD. Never pass one to `new Date`, which reads it as UTC: a day early in the Andes. */
export type CalendarDay = string & { readonly precision?: 'day' };

/** YYYY-MM-DD, YYYY-MM or YYYY. `tsc` refuses one where a calendar day is needed: see `birthDates.ts`. */
export type BirthDate = string & { readonly precision?: 'day' | 'month' | 'year' };

export interface AnimalFields {
  earTag: string;
  name: string | null;
  breed: Breed;
  sex: Sex;
  /** Empty when not recorded. */
  fiberColor: string;
  birthDate: BirthDate | null;
  birthWeightKg: number | null;
  status: Status;
  /** When it was sold, died or was culled, if known. */
  leftDate: CalendarDay | null;
  /** As last set. `categoryOn` gives the one to show, which follows the age. */
  category: Category;
  sireId: string | null;
  damId: string | null;
  reproStatus: ReproStatus;
  bredDate: CalendarDay | null;
  valueAmount: number | null;
  valueCurrency: Currency;
  notes: string | null;
  /** Known only on paper: part of pedigrees, but not of the herd. */
  isAncestorOnly: boolean;
}

export interface Animal extends AnimalFields {
  id: string;
  isDemo: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface ConditionEntry {
  id: string;
  animalId: string;
  date: CalendarDay;
  score: number;
  isDemo: boolean;
}

export type FiberMeasures = Record<FiberMeasure, number | null>;

export interface FiberRecord extends FiberMeasures {
  id: string;
  animalId: string;
  shearDate: CalendarDay;
  isDemo: boolean;
}

export interface MatingOutcome {
  result: MatingResult;
  resultDate: CalendarDay | null;
}

/** The sire or the date is unknown where a pregnancy or a birth was entered without its mating. */
export interface Mating extends MatingOutcome {
  id: string;
  damId: string;
  sireId: string | null;
  date: CalendarDay | null;
  criaId: string | null;
  /** What deleting the mating puts back. */
  statusBefore: ReproStatus;
  /** The plan that it carried out, which deleting it also puts back. */
  planBefore: PlannedSire | null;
  /** What deleting the cria puts back; null if the birth is all that was ever entered. */
  beforeBirth: MatingOutcome | null;
  isDemo: boolean;
}

/** Its id is the dam's, so that she has at most one. */
export interface PlannedSire {
  id: string;
  damId: string;
  sireId: string;
  /** The offspring's figure over all generations when planned, which shows up a later change of parents. */
  inbreeding: number;
  /** Chosen by the breeder, so that planning again keeps it. */
  isFixed: boolean;
  isDemo: boolean;
}

/** Every kind of record. A new one starts here; `tsc` then asks for its entry in the registry and its name. */
export interface Records {
  animals: Animal;
  conditionEntries: ConditionEntry;
  fiberRecords: FiberRecord;
  matings: Mating;
  plannedSires: PlannedSire;
}

export type CollectionName = keyof Records;
/** The kinds of record that belong to an animal. */
export type HistoryName = Exclude<CollectionName, 'animals'>;
export type RecordCounts = Record<CollectionName, number>;

/** Records under the id of each animal that they name, in the order first saved. */
export type ByAnimal<Item> = ReadonlyMap<string, readonly Item[]>;

export interface Preferences {
  farmName: string | null;
  contactLine: string | null;
  currency: Currency;
  fleeceUnit: FleeceUnit;
  fiberColors: readonly string[];
}

export interface Settings extends Preferences {
  demoLoaded: boolean;
  lastBackupAt: string | null;
}
