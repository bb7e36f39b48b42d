import { ageInMonths } from '@/models/dates';
import type { ImportIssue, Refusal } from '@/models/importIssues';
import type { Animal, CalendarDay } from '@/models/types';

import { english, type Messages } from './en';
import { spanish } from './es';
import { createFormats, type Formats } from './formats';
import type { Wording } from './phrases';

const READS_SPANISH = /^(es|qu[a-z]?|ay[a-z]?)$/;
const YEARS_FROM_MONTHS = 24;

export interface Locale {
  language: 'en' | 'es';
  t: Messages;
  format: Formats;
  /** Null without a birth date, and for a dead animal, which has stopped aging. */
  ageOf(animal: Pick<Animal, 'birthDate' | 'status'>, today: CalendarDay): string | null;
  color(stored: string): string;
  issue(issue: ImportIssue): string;
  refusal(refusal: Refusal): string;
}

/** The words and formats for a phone's language tag, such as "es-PE". */
export function createLocale(phoneTag: string): Locale {
  const [phoneLanguage] = phoneTag.split('-');
  const language = READS_SPANISH.test(phoneLanguage) ? 'es' : 'en';
  const t = language === 'es' ? spanish : english;
  // Month names follow the app's language; the region decides the order and the marks.
  const region = /-([A-Z]{2}|\d{3})(?=-|$)/.exec(phoneTag)?.[1] ?? (language === 'es' ? 'PE' : 'US');
  const format = createFormats(`${language}-${region}`);
  const colorNames = new Map(Object.entries(t.color));
  const issues = { ...t.issues, ...t.csv.cell };

  function word<Details, Code extends keyof Details>(table: Wording<Details>, coded: { code: Code }): string {
    return table[coded.code](coded as Details[Code], format.day);
  }

  return {
    language,
    t,
    format,
    ageOf({ birthDate, status }, today) {
      if (birthDate === null || status === 'Dead') return null;
      const months = ageInMonths(birthDate, today);
      return months < YEARS_FROM_MONTHS ? t.months(months) : t.years(Math.floor(months / 12));
    },
    color: (stored) => colorNames.get(stored) ?? stored,
    issue: (issue) => word(issues, issue),
    refusal: (refusal) => word(t.csv.refusal, refusal),
  };
}
