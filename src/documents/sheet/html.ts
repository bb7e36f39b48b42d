import { escape } from 'html-escaper';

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
