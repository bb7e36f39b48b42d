import { tagKey, tagOrder } from './earTag';
import { flocksAmong } from './flocks';
import { tagsIn } from './formerTags';
import { addTo } from './groups';
import { Pedigree } from './pedigree/pedigree';
import { searchKey } from './text';
import type { Animal } from './types';

/** An animal with the keys that finding and sorting need, worked out once. */
export interface HerdEntry {
  animal: Animal;
  order: string;
  /** The tag and the name, and then each former tag on a line of its own. */
  searchText: string;
}

const NONE: readonly Animal[] = [];

export function isMember({ animal }: HerdEntry): boolean {
  return !animal.isAncestorOnly;
}

/** A former tag finds an animal only while no other wears it. `isWorn` is about the animals besides these. */
function toEntries(animals: readonly Animal[], isWorn: (tag: string) => boolean): HerdEntry[] {
  let own: Set<string> | undefined;
  const isFree = (tag: string) =>
    !(own ??= new Set(animals.map(({ earTag }) => tagKey(earTag)))).has(tagKey(tag)) && !isWorn(tag);
  return animals.map((animal) => {
    const { earTag, name, formerTags } = animal;
    const former = formerTags
      ? tagsIn(formerTags)
          .filter(isFree)
          .map((tag) => `\n${tag} `)
          .join('')
      : '';
    return { animal, order: tagOrder(earTag), searchText: searchKey(`${earTag} ${name ?? ''}${former}`) };
  });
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
  private byFormerTag?: Map<string, Animal[]>;
  private flockNames?: readonly string[];
  private withoutDemo?: Herd;
  private byParent?: Map<string, Animal[]>;

  private constructor(
    readonly entries: readonly HerdEntry[],
    private links?: Pedigree,
  ) {
    this.animals = entries.map((entry) => entry.animal);
  }

  static of(animals: readonly Animal[]): Herd {
    return new Herd(
      mergeInOrder(
        [],
        toEntries(animals, () => false),
      ),
    );
  }

  get pedigree(): Pedigree {
    return (this.links ??= new Pedigree(this.animals));
  }

  /** The herd itself, without the ancestors that are known only on paper. */
  get members(): readonly HerdEntry[] {
    return (this.memberEntries ??= this.entries.filter(isMember));
  }

  get flocks(): readonly string[] {
    return (this.flockNames ??= flocksAmong(this.animals));
  }

  get hasDemo(): boolean {
    return this.animals.some((animal) => animal.isDemo);
  }

  /** Demo animals never mix with real ones in a figure: they count only while the breeder has none of her own. */
  get counted(): Herd {
    const isOwn = ({ animal }: HerdEntry) => !animal.isDemo;
    return (this.withoutDemo ??=
      this.hasDemo && this.members.some(isOwn) ? new Herd(this.entries.filter(isOwn)) : this);
  }

  get(id: string | null): Animal | undefined {
    this.byId ??= this.indexBy((animal) => animal.id);
    return id === null ? undefined : this.byId.get(id);
  }

  withTag(earTag: string): Animal | undefined {
    this.byTag ??= this.indexBy((animal) => tagKey(animal.earTag));
    return this.byTag.get(tagKey(earTag));
  }

  /** The animal that wears this tag or, if none does, the only one that used to. */
  knownAs(tag: string): Animal | undefined {
    const wearer = this.withTag(tag);
    if (wearer) return wearer;
    if (!this.byFormerTag) {
      this.byFormerTag = new Map();
      for (const animal of this.animals)
        if (animal.formerTags)
          for (const each of tagsIn(animal.formerTags)) addTo(this.byFormerTag, tagKey(each), animal);
    }
    const former = this.byFormerTag.get(tagKey(tag));
    return former?.length === 1 ? former[0] : undefined;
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
    const sharing = this.formerWearers(saved, removedIds).filter((animal) => !replaced.has(animal));
    for (const animal of sharing) replaced.add(animal);
    const kept = this.entries.filter((entry) => !replaced.has(entry.animal));
    const isWorn = (tag: string) => this.withTag(tag) !== undefined && !replaced.has(this.withTag(tag));
    const links = removedIds.length === 0 && this.links ? this.relinked(this.links, saved) : undefined;
    return new Herd(mergeInOrder(kept, toEntries(saved.concat(sharing), isWorn)), links);
  }

  /** Of the tags that this write puts on or takes off. */
  private formerWearers(saved: readonly Animal[], removedIds: readonly string[]): Animal[] {
    const retagged = saved.filter(({ id, earTag }) => this.get(id)?.earTag !== earTag);
    const holders =
      retagged.length + removedIds.length > 0 ? this.animals.filter(({ formerTags }) => formerTags) : [];
    if (holders.length === 0) return [];
    const before = [...retagged.map(({ id }) => id), ...removedIds].flatMap((id) => this.get(id) ?? []);
    const tags = new Set([...retagged, ...before].map(({ earTag }) => tagKey(earTag)));
    return holders.filter(({ formerTags }) => tagsIn(formerTags).some((tag) => tags.has(tagKey(tag))));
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
