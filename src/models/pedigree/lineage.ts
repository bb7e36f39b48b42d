import type { Animal } from '@/models/types';

/** The number of an unknown parent. Animals are numbered from 1. */
export const UNKNOWN = 0;

/** Parent links by animal number: the form that the calculations run on. */
export interface Lineage {
  /** One more than the number of animals: the length of any array indexed by animal. */
  size: number;
  sires: Int32Array;
  dams: Int32Array;
  /** The given animals and all their ancestors, parents before offspring, the first animal's line first. */
  ancestry(animals: readonly number[]): Int32Array;
}

export function createLineage(sires: Int32Array, dams: Int32Array): Lineage {
  const size = sires.length;
  const seenIn = new Int32Array(size);
  const stack = new Int32Array(size);
  const order = new Int32Array(size);
  let walks = 0;

  // Its own stack, not recursion: a line can be thousands of generations deep.
  function ancestry(animals: readonly number[]): Int32Array {
    const walk = ++walks;
    seenIn[UNKNOWN] = walk;
    let count = 0;
    for (let i = 0; i < animals.length; i++) {
      let animal = animals[i];
      if (seenIn[animal] === walk) continue;
      seenIn[animal] = walk;
      for (let depth = 0; ;) {
        let parent = sires[animal];
        if (seenIn[parent] === walk) parent = dams[animal];
        if (seenIn[parent] !== walk) {
          seenIn[parent] = walk;
          stack[depth++] = animal;
          animal = parent;
        } else {
          order[count++] = animal;
          if (depth === 0) break;
          animal = stack[--depth];
        }
      }
    }
    return order.slice(0, count);
  }

  return { size, sires, dams, ancestry };
}

export function everyAnimal({ size }: Lineage): number[] {
  const animals: number[] = [];
  for (let animal = 1; animal < size; animal++) animals.push(animal);
  return animals;
}

export function withDescendants(lineage: Lineage, founders: readonly number[]): number[] {
  const { size, sires, dams, ancestry } = lineage;
  const isInLine = new Uint8Array(size);
  for (const founder of founders) isInLine[founder] = 1;
  const line: number[] = [];
  const order = ancestry(everyAnimal(lineage));
  for (let i = 0; i < order.length; i++) {
    const animal = order[i];
    isInLine[animal] |= isInLine[sires[animal]] | isInLine[dams[animal]];
    if (isInLine[animal]) line.push(animal);
  }
  return line;
}

export type Linked = Pick<Animal, 'id' | 'sireId' | 'damId'>;

/** Numbered with parents first. `animals` starts with number 1. */
export interface OrderedLineage<Item> extends Pick<Lineage, 'sires' | 'dams'> {
  animals: Item[];
  inbreeding: Float64Array;
}

export interface NumberedLineage extends Lineage {
  numbers: ReadonlyMap<string | null, number>;
}

/**
 * Numbered in the order given. A parent that is not among them counts as unknown. With `earlier`, that lineage with
 * these animals added or relinked.
 */
export function lineageOf(animals: readonly Linked[], earlier?: NumberedLineage): NumberedLineage {
  const numbers = new Map(earlier?.numbers);
  const given = new Int32Array(animals.length);
  let size = earlier?.size ?? 1;
  for (let i = 0; i < animals.length; i++) {
    const { id } = animals[i];
    numbers.set(id, (given[i] = earlier?.numbers.get(id) ?? size++));
  }

  const sires = new Int32Array(size);
  const dams = new Int32Array(size);
  sires.set(earlier?.sires ?? []);
  dams.set(earlier?.dams ?? []);
  for (let i = 0; i < animals.length; i++) {
    const { sireId, damId } = animals[i];
    const animal = given[i];
    sires[animal] = numbers.get(sireId) ?? UNKNOWN;
    dams[animal] = numbers.get(damId) ?? UNKNOWN;
  }
  return { ...createLineage(sires, dams), numbers };
}
