const DECIMAL = /^(?=.*\d)\d*(?:[.,](\d*))?$/;

/**
 * A typed number with a point or a comma: null when blank, NaN when unreadable.
 * Extra decimals are unreadable, so that "1,200" is never taken for 1.2.
 */
export function parseDecimal(text: string, maxDecimals: number): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  const match = DECIMAL.exec(typed);
  return match && (match[1] ?? '').length <= maxDecimals ? Number(typed.replace(',', '.')) : NaN;
}

/** The decimals that show every figure of a column in full, so that they line up. */
export function decimalsToShow(values: readonly (number | null)[]): number {
  return values.reduce<number>((most, value) => Math.max(most, String(value).split('.')[1]?.length ?? 0), 0);
}
