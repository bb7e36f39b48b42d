import { isExactBirth, likelyDayOf } from '@/models/birthDates';
import { monthsBetween } from '@/models/dates';
import type { Failure } from '@/models/failure';
import type { ImportIssue, Refusal } from '@/models/importIssues';
import type { AnimalFields, CalendarDay } from '@/models/types';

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
  /** Null without a birth date, and for a dead animal or a paper ancestor, which are not aging. */
  ageOf(animal: AnimalFields, today: CalendarDay): string | null;
  color(stored: string): string;
  cause(stored: string): string;
  issue(issue: ImportIssue): string;
  refusal(refusal: Refusal): string;
  failure(failure: Failure, attempt?: keyof Messages['errors']['attempt']): string;
}

/** What a phone can be set to apart from its language. */
interface Regional {
  regionCode?: string | null;
  decimalSeparator?: string | null;
}

/** The words and formats for a phone's language tag, such as "es-PE". */
export function createLocale(phoneTag: string, { regionCode, decimalSeparator }: Regional = {}): Locale {
  const [phoneLanguage] = phoneTag.split('-');
  const language = READS_SPANISH.test(phoneLanguage) ? 'es' : 'en';
  const t = language === 'es' ? spanish : english;
  // Month names follow the app's language; the region decides the order and the marks.
  const region = /-([A-Z]{2}|\d{3})(?=-|$)/.exec(`-${regionCode}-${phoneTag}`)?.[1];
  const format = createFormats(
    `${language}-${region ?? (language === 'es' ? 'PE' : 'US')}`,
    decimalSeparator,
  );
  const [color, cause] = [t.color, t.cause].map((words) => {
    const names = new Map<string, string>(Object.entries(words));
    return (stored: string) => names.get(stored) ?? stored;
  });
  const issues = { ...t.issues, ...t.csvIssues.cell };

  function word<Details, Code extends keyof Details>(table: Wording<Details>, coded: { code: Code }): string {
    return table[coded.code](coded as Details[Code], { ...format, day: format.birth, color });
  }

  return {
    language,
    t,
    format,
    ageOf({ birthDate, status, isAncestorOnly }, today) {
      if (birthDate === null || status === 'Dead' || isAncestorOnly) return null;
      const months = monthsBetween(likelyDayOf(birthDate, today), today);
      if (months === 0) return t.underAMonth;
      const age = months < YEARS_FROM_MONTHS ? t.months(months) : t.years(Math.floor(months / 12));
      return isExactBirth(birthDate) ? age : t.about(age);
    },
    color,
    cause,
    issue: (issue) => word(issues, issue),
    refusal: (refusal) => word(t.csvIssues.refusal, refusal),
    failure: ({ cause, detail }, attempt = 'save') =>
      cause === 'cancelled'
        ? t.errors.cancelled
        : `${t.errors.attempt[attempt]} ${t.errors.cause[cause](detail)}`,
  };
}
