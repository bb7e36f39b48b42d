import { checkPastDay, isMonthsBefore } from './dates';
import { checkEarTag } from './earTag';
import type { Breed, Category, ReproStatus, Sex, Status } from './enums';
import { checkLength, type FieldIssues, type Issue } from './issues';
import type { Animal, AnimalFields, CalendarDay } from './types';

export const MAX_NAME_LENGTH = 100;
export const MAX_COLOR_LENGTH = 60;
export const AMOUNT_DECIMALS = 2;
const MAX_NOTES_LENGTH = 10_000;
const MAX_AMOUNT = 999_999_999.99;
const CRIA_UNTIL_MONTHS = 8;
const TUI_UNTIL_MONTHS = 24;

/** An animal as the form or a spreadsheet row gives it, before the rules have passed it. */
export interface AnimalInput extends Omit<AnimalFields, 'breed' | 'sex' | 'category'> {
  breed: Breed | null;
  sex: Sex | null;
  /** Null takes the suggested category. */
  category: Category | null;
}

export type AnimalIssues = FieldIssues<keyof AnimalInput>;

const ONLY_FOR: Partial<Record<Category | ReproStatus, Sex>> = {
  'Adult Male': 'M',
  Herdsire: 'M',
  Wether: 'M',
  ActiveSire: 'M',
  'Adult Female': 'F',
  Bred: 'F',
  Pregnant: 'F',
  Lactating: 'F',
};

function checkAgainstSex(choice: Category | ReproStatus | null, sex: Sex | null): Issue | undefined {
  const only = choice === null ? undefined : ONLY_FOR[choice];
  return only && sex && only !== sex ? { code: 'onlyForSex', sex: only } : undefined;
}

export function suitsSex(choice: Category | ReproStatus, sex: Sex | null): boolean {
  return !checkAgainstSex(choice, sex);
}

export function endsReproduction(status: Status): boolean {
  return status === 'Dead' || status === 'Sold';
}

export function takesBredDate(reproStatus: ReproStatus): boolean {
  return reproStatus === 'Bred' || reproStatus === 'Pregnant';
}

export function suggestCategory(sex: Sex, birthDate: CalendarDay | null, today: CalendarDay): Category {
  if (birthDate === null || isMonthsBefore(birthDate, today, TUI_UNTIL_MONTHS)) {
    return sex === 'M' ? 'Adult Male' : 'Adult Female';
  }
  return isMonthsBefore(birthDate, today, CRIA_UNTIL_MONTHS) ? 'Tui' : 'Cria';
}

function checkAmount(amount: number | null): Issue | undefined {
  return amount === null || (amount >= 0 && amount <= MAX_AMOUNT) ? undefined : { code: 'badAmount' };
}

function reproStatusOf({ status, reproStatus }: AnimalInput): ReproStatus {
  return endsReproduction(status) ? 'NotApplicable' : reproStatus;
}

/** The rules that need no other animal. */
export function checkOwnFields(input: AnimalInput, today: CalendarDay): AnimalIssues {
  const reproStatus = reproStatusOf(input);
  return {
    earTag: checkEarTag(input.earTag),
    name: checkLength(input.name, MAX_NAME_LENGTH),
    breed: input.breed ? undefined : { code: 'required' },
    sex: input.sex ? undefined : { code: 'required' },
    fiberColor: checkLength(input.fiberColor, MAX_COLOR_LENGTH),
    birthDate: checkPastDay(input.birthDate, today),
    category: checkAgainstSex(input.category, input.sex),
    reproStatus: checkAgainstSex(reproStatus, input.sex),
    bredDate: takesBredDate(reproStatus) ? checkPastDay(input.bredDate, today, input.birthDate) : undefined,
    valueAmount: checkAmount(input.valueAmount),
    notes: checkLength(input.notes, MAX_NOTES_LENGTH),
  };
}

/** The record to store, with what follows from the other fields. The input must have passed `checkOwnFields`. */
export function completeAnimal(
  input: AnimalInput,
  identity: Omit<Animal, keyof AnimalFields>,
  today: CalendarDay,
): Animal {
  const sex = input.sex!;
  const reproStatus = reproStatusOf(input);
  // Field by field: an interpreter takes several times as long over a spread.
  return {
    id: identity.id,
    earTag: input.earTag,
    name: input.name,
    breed: input.breed!,
    sex,
    fiberColor: input.fiberColor,
    birthDate: input.birthDate,
    status: input.status,
    category: input.category ?? suggestCategory(sex, input.birthDate, today),
    sireId: input.sireId,
    damId: input.damId,
    reproStatus,
    bredDate: takesBredDate(reproStatus) ? input.bredDate : null,
    valueAmount: input.valueAmount,
    valueCurrency: input.valueCurrency,
    notes: input.notes,
    isDemo: identity.isDemo,
    createdAt: identity.createdAt,
    updatedAt: identity.updatedAt,
  };
}
