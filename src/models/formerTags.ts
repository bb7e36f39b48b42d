import { tagKey } from './earTag';
import type { Animal } from './types';

export function tagsIn(formerTags: string | null): string[] {
  return formerTags ? formerTags.split(' ') : [];
}

/** Each tag once, in its latest place. */
export function withTags(formerTags: string | null, added: readonly string[]): string | null {
  const kept = tagsIn(formerTags).filter((tag) => !added.some((other) => tagKey(other) === tagKey(tag)));
  return [...kept, ...added].join(' ') || null;
}

export function withoutTag(formerTags: string | null, earTag: string): string | null {
  return (
    tagsIn(formerTags)
      .filter((tag) => tagKey(tag) !== tagKey(earTag))
      .join(' ') || null
  );
}

/** The former tags of an animal once its tag is changed. One on paper or in the demo has never worn it. */
export function formerTagsIfRetagged({ earTag, formerTags, isAncestorOnly, isDemo }: Animal): string | null {
  return isAncestorOnly || isDemo ? formerTags : withTags(formerTags, [earTag]);
}

/** The tags in a spreadsheet's cell. */
export function listedTags(cell: string): string[] {
  return cell.split(/\s*[,;/]\s*/).filter(Boolean);
}
