import { tagKey, tagOrder } from './earTag';
import { addTo } from './groups';
import { Pedigree } from './pedigree/pedigree';
import { searchKey } from './text';
import type { Animal } from './types';

/** An animal with the keys that finding and sorting need, worked out once. */
export interface HerdEntry {
  animal: Animal;
  order: string;
  searchText: string;
}

const NONE: readonly Animal[] = [];

export function isMember({ animal }: HerdEntry): boolean {
  return !animal.isAncestorOnly;
}

function toEntry(animal: Animal): HerdEntry {
  const { earTag, name } = animal;
  return { animal, order: tagOrder(earTag), searchText: searchKey(`${earTag} ${name ?? ''}`) };
}

function mergeInOrder(sorted: readonly HerdEntry[], added: HerdEntry[]): HerdEntry[] {
  added.sort((a, b) => (a.order < b.order ? -1 : 1));
  const merged: HerdEntry[] = [];
  let next = 0;
  for (const entry of sorted) {
    while (next < added.length && added[next].order < entry.order) merged.push(added[next++]);
    merged.push(entry);
  }
  return merged.concat(added.slice(next));
}

/** Every animal, in tag order. A herd never changes, so nothing derived from one can go stale. */
export class Herd {
  static readonly empty = new Herd([]);

  readonly animals: readonly Animal[];
  private memberEntries?: readonly HerdEntry[];
  private byId?: Map<string, Animal>;
  private byTag?: Map<string, Animal>;
  private byParent?: Map<string, Animal[]>;

  private constructor(
    readonly entries: readonly HerdEntry[],
    private links?: Pedigree,
  ) {
    this.animals = entries.map((entry) => entry.animal);
  }

  static of(animals: readonly Animal[]): Herd {
    return new Herd(mergeInOrder([], animals.map(toEntry)));
  }

  get pedigree(): Pedigree {
    return (this.links ??= new Pedigree(this.animals));
  }

  /** The herd itself, without the ancestors that are known only on paper. */
  get members(): readonly HerdEntry[] {
    return (this.memberEntries ??= this.entries.filter(isMember));
  }

  get hasDemo(): boolean {
    return this.animals.some((animal) => animal.isDemo);
  }

  get(id: string | null): Animal | undefined {
    this.byId ??= this.indexBy((animal) => animal.id);
    return id === null ? undefined : this.byId.get(id);
  }

  withTag(earTag: string): Animal | undefined {
    this.byTag ??= this.indexBy((animal) => tagKey(animal.earTag));
    return this.byTag.get(tagKey(earTag));
  }

  offspringOf(id: string): readonly Animal[] {
    if (!this.byParent) {
      this.byParent = new Map();
      for (const animal of this.animals) {
        if (animal.sireId !== null) addTo(this.byParent, animal.sireId, animal);
        if (animal.damId !== null) addTo(this.byParent, animal.damId, animal);
      }
    }
    return this.byParent.get(id) ?? NONE;
  }

  /** The herd after a write. */
  changed(saved: readonly Animal[], removedIds: readonly string[]): Herd {
    const replaced = new Set([...removedIds, ...saved.map((animal) => animal.id)].map((id) => this.get(id)));
    const kept = this.entries.filter((entry) => !replaced.has(entry.animal));
    const links = removedIds.length === 0 && this.links ? this.relinked(this.links, saved) : undefined;
    return new Herd(mergeInOrder(kept, saved.map(toEntry)), links);
  }

  private relinked(links: Pedigree, saved: readonly Animal[]): Pedigree {
    const relinked = saved.filter(({ id, sireId, damId }) => {
      const before = this.get(id);
      return before?.sireId !== sireId || before.damId !== damId;
    });
    return relinked.length > 0 ? new Pedigree(relinked, links) : links;
  }

  private indexBy(keyOf: (animal: Animal) => string): Map<string, Animal> {
    const index = new Map<string, Animal>();
    for (const animal of this.animals) index.set(keyOf(animal), animal);
    return index;
  }
}
