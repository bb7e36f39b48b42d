import { namesIn, type OtherNames } from '@/documents/import/headingNames';
import { english } from '@/i18n/en';
import { spanish } from '@/i18n/es';
import { wordLabels } from '@/i18n/labels';
import type { WordColumn } from '@/models/importIssues';
import { memoize } from '@/models/memoize';
import { fold, wordKey } from '@/models/text';

/** Beside each value's stored name and the app's own words for it. */
export const OTHER_WORDS: Record<WordColumn, Record<string, OtherNames>> = {
  breed: { Huacaya: ['wakaya, wacaya', ''] },
  sex: { F: ['H, ♀', '♀'], M: ['♂, capón, castrado', '♂, gelding, wether'] },
  status: {
    Active: ['vivo', 'alive'],
    Dead: ['fallecido', 'deceased'],
    Culled: ['descarte, descartado, beneficiado', ''],
  },
  category: {
    Cria: ['crías, cría macho, cría hembra', ''],
    Tui: ['tuis, tui menor, tui mayor, tui macho, tui hembra', 'weanling, yearling'],
    'Adult Female': ['madre, reproductora', ''],
    Herdsire: ['padre, reproductor', 'stud'],
    Wether: ['castrado', 'gelding'],
  },
  repro_status: { Bred: ['servida', ''], Pregnant: ['gestante', ''], Lactating: ['lactante', ''] },
  currency: {},
  sale_currency: {},
  ancestor_only: {},
  demo: {},
};

/** A word's key, in which each symbol counts: "Activo †" is not "Activo". */
export function keyOfWord(text: string): string {
  return /\p{L}/u.test(text)
    ? wordKey(text) + (text.match(/[\p{S}†‡]/gu) ?? []).join('')
    : text.replace(/[\s\ufe0e\ufe0f]/g, '');
}

const vocabularyOf = memoize((column: WordColumn): Map<string, string> => {
  const values = new Map<string, string>();
  for (const labels of [english, spanish].map(wordLabels)) {
    for (const [value, label] of Object.entries(labels[column])) {
      const others = OTHER_WORDS[column][value]?.flatMap(namesIn) ?? [];
      for (const word of [value, label, ...others]) values.set(keyOfWord(word), value);
    }
  }
  return values;
});

/** The stored value that a word stands for. A sex may have a remark, as in "Female (Maiden)". */
export function meaningOf(column: WordColumn, text: string): string | undefined {
  const word = column === 'sex' ? text.replace(/(?<=\w{4}) \(\D*\)$/, '') : text;
  const meaning = vocabularyOf(column).get(keyOfWord(word));
  // Many sheets have one "Estado" for both, and a pregnant dam is an active one.
  return (
    meaning ??
    (column === 'status' && !['NotApplicable', undefined].includes(meaningOf('repro_status', text))
      ? 'Active'
      : undefined)
  );
}

export const breedOf = (text: string): string | undefined => meaningOf('breed', text);
export const sexOf = (text: string): string | undefined => meaningOf('sex', text);

/** On one farm these mean sold, on another slaughtered or dead. */
export function isAmbiguousStatus(text: string): boolean {
  return ['saca', 'baja', 'de baja'].some((word) => wordKey(word) === wordKey(text));
}

const UNKNOWN_MARK =
  /^([-–—]+|\?+|#?n\/[ad]|na|[ns][-/]?n|s\/[adf]|null|none|unknown|(desconoci|ignora)d[oa]|sin(arete|datos?|registro|nombre))$/;
const HAS_DIGIT = /\d/;

/** A mark written in place of something not known. */
export function isUnknownMark(text: string): boolean {
  return !HAS_DIGIT.test(text) && UNKNOWN_MARK.test(fold(text).replace(/[\s.]/g, ''));
}

export function isNoParentMark(text: string): boolean {
  return text === '0' || isUnknownMark(text);
}

/** What a broken formula shows, such as #REF! or #¡VALOR!. */
export function isFormulaError(text: string): boolean {
  return /^#[¡¿]?[A-Z/0]+[!?]$/.test(text);
}
