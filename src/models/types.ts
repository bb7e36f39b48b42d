import type { Breed, Category, Currency, FiberMeasure, ReproStatus, Sex, Status } from './enums';

/** YYYY-MM-DD. Never pass one to `new Date`, which reads it as UTC: a day early in the Andes. */
export type CalendarDay = string;

export interface AnimalFields {
  earTag: string;
  name: string | null;
  breed: Breed;
  sex: Sex;
  /** Empty when not recorded. */
  fiberColor: string;
  birthDate: CalendarDay | null;
  status: Status;
  category: Category;
  sireId: string | null;
  damId: string | null;
  reproStatus: ReproStatus;
  bredDate: CalendarDay | null;
  valueAmount: number | null;
  valueCurrency: Currency;
  notes: string | null;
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
}

export interface FiberRecord extends Record<FiberMeasure, number | null> {
  id: string;
  animalId: string;
  shearDate: CalendarDay;
  isDemo: boolean;
}

/** One animal's dated records, each list in the order first saved. */
export interface History {
  conditionEntries: readonly ConditionEntry[];
  fiberRecords: readonly FiberRecord[];
}

export interface Preferences {
  farmName: string | null;
  currency: Currency;
  fiberColors: readonly string[];
}

export interface Settings extends Preferences {
  demoLoaded: boolean;
}
