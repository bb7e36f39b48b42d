import type { Issue } from './issues';
import { fold } from './text';
import type { AnimalFields } from './types';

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

export function animalLabel({ earTag, name }: Pick<AnimalFields, 'earTag' | 'name'>): string {
  return name ? `${earTag} – ${name}` : earTag;
}
