/** Peru's NTP 231.301: each class with the highest micron in it. */
const CLASSES = [
  ['Ultrafina', 18],
  ['Superfina', 20],
  ['Extrafina', 23],
  ['Fina', 26.5],
  ['Semifina', 29],
  ['Semigruesa', 31.5],
] as const;

const COARSEST = 'Gruesa';

/** Finest first. */
export const FINENESS_CLASSES: readonly string[] = [...CLASSES.map(([name]) => name), COARSEST];

/** The trade uses the Spanish names in any language. */
export function finenessOf(micron: number): string {
  return CLASSES.find(([, highest]) => micron <= highest)?.[0] ?? COARSEST;
}
