import type {
  Breed,
  Category,
  Currency,
  FiberMeasure,
  FleeceUnit,
  GroupAction,
  MatingResult,
  ParentRole,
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
  /** With spaces between them, oldest first. As one text, they compare as every other field does. */
  formerTags: string | null;
  name: string | null;
  breed: Breed;
  sex: Sex;
  /** Empty when not recorded. */
  fiberColor: string;
  birthDate: BirthDate | null;
  birthWeightKg: number | null;
  /** An animal that has left keeps its last. */
  flock: string | null;
  /** Only a bought animal has one. */
  arrivalDate: CalendarDay | null;
  status: Status;
  /** When it was sold, died or was culled, if known. */
  leftDate: CalendarDay | null;
  buyer: string | null;
  salePrice: number | null;
  /** Null exactly where the price is. */
  saleCurrency: Currency | null;
  /** Of its death or culling. */
  cause: string | null;
  /** Only what the age can't tell. `categoryOn` gives the one to show. */
  category: Category | null;
  sireId: string | null;
  damId: string | null;
  /** Null for Not applicable, and for a female, whose status `damHistory` works out. */
  maleStatus: ReproStatus | null;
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

export interface Treatment {
  id: string;
  animalId: string;
  date: CalendarDay;
  product: string;
  note: string | null;
  isDemo: boolean;
}

export interface ReproState {
  reproStatus: ReproStatus;
  bredDate: CalendarDay | null;
}

export interface Mating {
  id: string;
  damId: string;
  sireId: string | null;
  /** Only a note can be without. */
  date: CalendarDay | null;
  /** For a sire left with the dams. It may be still to come. */
  lastDate: CalendarDay | null;
  /** Marks a note: a mating that was entered on this day as a status or a birth, and may be on record as itself too. */
  notedDate: CalendarDay | null;
  /** `born` is a birth whose cria is not registered. A registered cria is the only record of its birth. */
  result: MatingResult;
  /** A day, or only a month. */
  resultDate: BirthDate | null;
  isDemo: boolean;
}

/** A dam's place in the plan. Its id is hers, so that she has at most one. */
export interface PlannedSire {
  id: string;
  damId: string;
  /** Null if the plan found her none. */
  sireId: string | null;
  plannedDate: CalendarDay;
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
  treatments: Treatment;
}

export type CollectionName = keyof Records;
/** The kinds of record that belong to an animal. */
export type HistoryName = Exclude<CollectionName, 'animals'>;
export type RecordCounts = Record<CollectionName, number>;

/** Records under the id of each animal that they name, in the order first saved. */
export type ByAnimal<Item> = ReadonlyMap<string, readonly Item[]>;

/** What was done to many animals at once, and to how many. */
export interface GroupChange {
  action: GroupAction;
  animals: number;
}

/** What one book has that another lacks. */
export interface Lacking {
  /** With all their records. */
  animals: Animal[];
  /** In both, with other details. */
  edited: Animal[];
  /** Of the animals that are in both. */
  records: number;
}

/** What ties one of the breeder's own animals to a demo animal. */
export interface DemoLink {
  id: string;
  kind: ParentRole | 'offspring' | 'mating' | 'plan';
  animal: Animal;
  demo: Animal;
}

export interface DemoLosses {
  animals: number;
  /** The demo animals that she has changed, and left their demo tags. */
  edited: Animal[];
  /** Those that she entered for demo animals. */
  ownRecords: number;
  /** Those of a demo animal that she has made her own. */
  inventedRecords: number;
  links: DemoLink[];
}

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
