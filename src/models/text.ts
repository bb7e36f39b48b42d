import { memoize } from './memoize';

const EACH_NON_ASCII = /[\u0080-\uffff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

// On Android `normalize` calls into Java, so it runs once per distinct letter.
const withoutAccent = memoize((letter: string) => letter.normalize('NFD').replace(ACCENTS, ''));

/** Lower case without accents: "Ñusta" becomes "nusta". */
export function fold(text: string): string {
  return text.toLowerCase().replace(EACH_NON_ASCII, withoutAccent);
}

const UNSPOKEN = /[-‐-―_./'’‘`´ʼʻ]/g;

/** Text as a search compares it: also without hyphens or the apostrophes of Quechua and Aymara names. */
export function searchKey(text: string): string {
  return fold(text).replace(UNSPOKEN, '');
}

/** One kind of line end, no invisible marks, and each accented letter as one character. */
export function plainText(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  return text
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replace(/[\u200b\ufeff]/g, '')
    .normalize('NFC');
}

/** Typed text as it is stored, so that equal-looking text is equal, also after a trip through a spreadsheet. */
export function tidy(text: string): string {
  return plainText(text).trim();
}

export function singleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A one-line field as it is stored. */
export function lineOrNull(typed: string): string | null {
  return singleLine(tidy(typed)) || null;
}

/** A word whatever its case, accents, spaces, punctuation or Spanish gender ending. */
export function wordKey(text: string): string {
  const letters = fold(text)
    .replace(/(?<=o)(\/a|\(a\))$/, '')
    .replace(/[^\p{L}\d]|[ºª]/gu, '');
  return letters.length > 3 ? letters.replace(/a$/, 'o') : letters;
}

/** For keys that sort as plain text, such as days. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Gives a name the spelling that it had first, whatever its case and accents. */
export function nameSpeller(known: readonly string[]): (name: string) => string {
  const spellings = new Map([...known].reverse().map((name) => [fold(name), name]));
  return (name) => {
    if (known.includes(name)) return name;
    if (!spellings.has(fold(name))) spellings.set(fold(name), name);
    return spellings.get(fold(name))!;
  };
}
