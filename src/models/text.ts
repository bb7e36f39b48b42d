const NON_ASCII = /[\u0080-\uffff]/;
const EACH_NON_ASCII = /[\u0080-\uffff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Remembers each answer; for functions whose inputs repeat. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined && !answers.has(key)) answers.set(key, (answer = compute(key)));
    return answer as Value;
  };
}

// On Android `normalize` calls into Java, so it runs once per distinct letter.
const withoutAccent = memoize((letter: string) => letter.normalize('NFD').replace(ACCENTS, ''));

/** Lower case without accents: "Ñusta" becomes "nusta". */
export function fold(text: string): string {
  return text.toLowerCase().replace(EACH_NON_ASCII, withoutAccent);
}

/** Trimmed, with each accented letter as one character, so that equal-looking text is equal. */
export function tidy(text: string): string {
  return (NON_ASCII.test(text) ? text.normalize('NFC') : text).trim();
}

export function singleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A word whatever its case, accents, spaces, punctuation or Spanish gender ending. */
export function wordKey(text: string): string {
  const letters = fold(text)
    .replace(/(?<=o)(\/a|\(a\))$/, '')
    .replace(/[^\p{L}\d]|[ºª]/gu, '');
  return letters.length > 3 ? letters.replace(/a$/, 'o') : letters;
}
