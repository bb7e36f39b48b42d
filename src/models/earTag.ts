import type { Issue } from './issues';
import { fold } from './text';
import type { AnimalFields, BirthDate } from './types';

export const DEMO_TAG_PREFIX = 'DEMO-';
const MAX_TAG_LENGTH = 20;
const TAG_SHAPE = /^-*[\p{L}\d][\p{L}\d-]*$/u;

/** Equal for tags that count as the same. Accents and leading zeros still tell tags apart. */
export function tagKey(earTag: string): string {
  return earTag.toLowerCase();
}

/** Sorts as plain text with A-2 before A-10. Intl.Collator is too slow on Android for a whole herd. */
export function tagOrder(earTag: string): string {
  return `${fold(earTag).replace(/\d+/g, (digits) => digits.padStart(MAX_TAG_LENGTH, '0'))} ${earTag}`;
}

export function checkEarTag(earTag: string): Issue | undefined {
  if (earTag === '') return { code: 'required' };
  if (earTag.length > MAX_TAG_LENGTH) return { code: 'tooLong', max: MAX_TAG_LENGTH };
  if (TAG_SHAPE.test(earTag)) return undefined;
  return { code: /^-+$/.test(earTag) ? 'tagOnlyHyphens' : 'tagCharacters' };
}

/** The tag itself or, if it is used, the first free one with a number at its end. */
export function freeTag(wanted: string, isUsed: (tag: string) => boolean): string {
  for (let number = 1; ; number++) {
    const tag = withEnding(wanted, number > 1 ? `-${number}` : '');
    if (!isUsed(tag)) return tag;
  }
}

function withEnding(start: string, ending: string): string {
  return start.slice(0, MAX_TAG_LENGTH - ending.length) + ending;
}

/** For a cria that has no tag yet: its dam's, and the year. */
export function provisionalTag(damTag: string, birth: BirthDate): string {
  return withEnding(damTag, `-${birth.slice(0, 4)}`);
}

export function tagOfName(name: string): string {
  return (name.match(/[\p{L}\d]+/gu) ?? []).join('-').slice(0, MAX_TAG_LENGTH);
}

type Named = Pick<AnimalFields, 'earTag' | 'name' | 'isAncestorOnly'>;

/** Null for a paper ancestor whose tag is only made from its name, or will be when it is saved. */
export function shownTag({ earTag, name, isAncestorOnly }: Named): string | null {
  if (!isAncestorOnly || !name) return earTag;
  const made = tagOfName(name);
  return ['', made, withEnding(made, /-\d$/.exec(earTag)?.[0] ?? '')].includes(earTag) ? null : earTag;
}

export function animalLabel(animal: Named): string {
  const tag = shownTag(animal);
  return tag && animal.name ? `${tag} – ${animal.name}` : (tag ?? animal.name!);
}

export function isDemoTag(earTag: string): boolean {
  return earTag.toUpperCase().startsWith(DEMO_TAG_PREFIX);
}
