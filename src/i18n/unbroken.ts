/** A hyphenated tag, or a number with its unit. */
const UNBROKEN =
  /([^\s(]*[^\s(-]-[^\s-]\S*|\d\S* (?:kg|lb|mm|µm|mes(?:es)?|años?|días?|months?|years?|days?)\b)/;

/** The text in turns: what may wrap, and what must stay on one line. */
export function inTurns(text: string): string[] {
  return text.includes(' ') ? text.split(UNBROKEN) : [text];
}
