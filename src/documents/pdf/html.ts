import { escape } from 'html-escaper';

import { inTurns } from '@/i18n/unbroken';

/** Markup that is safe to insert as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = string | Html | false | null | readonly Part[];

function render(part: Part): string {
  if (typeof part === 'string') return escape(part);
  if (part instanceof Html) return part.markup;
  return part ? part.map(render).join('') : '';
}

/** A template in which every inserted string is escaped, so that a breeder's text stays text. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(literals.reduce((sofar, literal, index) => sofar + render(parts[index - 1]) + literal));
}

/** Running text in which a line ends neither within a tag nor between a number and its unit. */
export function unbroken(text: string): Html {
  return markup`${inTurns(text).map((part, turn) => (turn % 2 ? markup`<span class="unbroken">${part}</span>` : part))}`;
}
