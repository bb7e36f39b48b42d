import type { Currency } from '@/models/enums';
import { memoize } from '@/models/memoize';

const SIGNS: Record<Currency, string> = {
  PEN: String.raw`s/\.?|(?:nuevos )?soles|sol`,
  BOB: String.raw`bs\.?|bolivianos`,
  CLP: String.raw`\$|pesos`,
  ARS: String.raw`(?:ar)?\$|pesos`,
  USD: String.raw`(?:us)?\$|d[oó]lares|dollars`,
  EUR: String.raw`€|euros`,
};

const ANY_SIGN = new RegExp(
  String.raw`[$€£¥]|(?:^|[^a-z])(?:${Object.entries(SIGNS).flat().join('|')})(?![a-z])`,
  'i',
);

/** Matches the currency's sign, code or name at either end of a text. */
export const signPattern = memoize((currency: Currency): RegExp => {
  const sign = `(?:${currency}|${SIGNS[currency]})`;
  return new RegExp(`^${sign}|${sign}$`, 'i');
});

export function hasCurrencySign(text: string): boolean {
  return ANY_SIGN.test(text);
}
