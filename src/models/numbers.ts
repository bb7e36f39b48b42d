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
