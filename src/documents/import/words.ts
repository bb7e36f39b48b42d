import type { Breed, Category, ReproStatus, Sex, Status } from '@/models/enums';
import { fold, wordKey } from '@/models/text';

/** Finds a value by its own name or one of its other names. */
function vocabulary<Value extends string>(
  otherNames: Record<Value, readonly string[]>,
): (text: string) => Value | undefined {
  const values = new Map<string, Value>();
  for (const value of Object.keys(otherNames) as Value[]) {
    for (const name of [value, ...otherNames[value]]) values.set(wordKey(name), value);
  }
  return (text) => values.get(wordKey(text));
}

export const breedOf = vocabulary<Breed>({ Huacaya: ['wakaya', 'wacaya'], Suri: [] });

export const sexOf = vocabulary<Sex>({ M: ['male', 'macho'], F: ['female', 'H', 'hembra'] });

export const statusOf = vocabulary<Status>({
  Active: ['activo', 'vivo'],
  Sold: ['vendido'],
  Dead: ['muerto', 'fallecido'],
  Culled: ['descarte', 'descartado', 'beneficiado'],
});

/** On one farm these mean sold, on another slaughtered or dead. */
export function isAmbiguousStatus(text: string): boolean {
  return ['saca', 'baja', 'de baja'].some((word) => wordKey(word) === wordKey(text));
}

export const categoryOf = vocabulary<Category>({
  Cria: ['crías', 'cría macho', 'cría hembra'],
  Tui: ['tuis', 'tui menor', 'tui mayor', 'tui macho', 'tui hembra'],
  'Adult Male': ['macho adulto'],
  'Adult Female': ['hembra adulta', 'madre', 'reproductora'],
  Herdsire: ['padrillo', 'padre', 'reproductor'],
  Wether: ['capón', 'castrado'],
});

export const reproStatusOf = vocabulary<ReproStatus>({
  NotApplicable: ['no aplica'],
  Open: ['vacía'],
  Bred: ['empadrada', 'servida'],
  Pregnant: ['preñada', 'gestante'],
  Lactating: ['lactante', 'con cría'],
  ActiveSire: ['en servicio'],
});

const UNKNOWN_MARK = /^([-–—]+|\?+|na|n\/a|nn|s\/[adf]|unknown|desconocid[oa]|sin(arete|datos?))$/;

/** A mark written in place of something not known. */
export function isUnknownMark(text: string): boolean {
  return UNKNOWN_MARK.test(fold(text).replace(/[\s.]/g, ''));
}

export function isNoParentMark(text: string): boolean {
  return /\d/.test(text) ? text === '0' : isUnknownMark(text);
}
