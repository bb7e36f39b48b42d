import type { Animal } from '../types';
import { Coefficients } from './coefficients';
import { createColumnMethod } from './columnMethod';
import type { Completeness } from './completeness';
import { createLineage, everyAnimal, UNKNOWN, type Lineage } from './lineage';
import { createPathMethod, type PathMethod } from './pathMethod';
import type { Inbreeding } from './risk';

type Linked = Pick<Animal, 'id' | 'sireId' | 'damId'>;

/** What follows from a herd's parent links. A parent that is not in the herd counts as unknown. */
export class Pedigree {
  private readonly ids: string[];
  private readonly numbers = new Map<string | null, number>();
  private readonly lineage: Lineage;
  private readonly byPaths: Coefficients<PathMethod>;
  private readonly byColumns: Coefficients;

  constructor(animals: readonly Linked[]) {
    this.ids = animals.map((animal) => animal.id);
    const { numbers } = this;
    const sires = new Int32Array(animals.length + 1);
    const dams = new Int32Array(animals.length + 1);
    for (let i = 0; i < animals.length; i++) numbers.set(animals[i].id, i + 1);
    for (let i = 0; i < animals.length; i++) {
      sires[i + 1] = numbers.get(animals[i].sireId) ?? UNKNOWN;
      dams[i + 1] = numbers.get(animals[i].damId) ?? UNKNOWN;
    }
    this.lineage = createLineage(sires, dams);
    this.byPaths = new Coefficients(this.lineage, createPathMethod);
    this.byColumns = new Coefficients(this.lineage, createColumnMethod);
  }

  sixGenerations(ids: readonly string[]): number[] {
    return this.byPaths.of(ids.map(this.numberOf));
  }

  allGenerations(ids: readonly string[]): number[] {
    return this.byColumns.of(ids.map(this.numberOf));
  }

  inbreedingOf(id: string): Inbreeding {
    return { sixGenerations: this.sixGenerations([id])[0], allGenerations: this.allGenerations([id])[0] };
  }

  /** The inbreeding that the dam's offspring would have with each sire. */
  matings(damId: string, sireIds: readonly string[]): Inbreeding[] {
    const dam = this.numberOf(damId);
    const sires = sireIds.map(this.numberOf);
    const allGenerations = this.byColumns.ofOffspring(dam, sires);
    return this.byPaths
      .ofOffspring(dam, sires)
      .map((sixGenerations, index) => ({ sixGenerations, allGenerations: allGenerations[index] }));
  }

  /** Each common ancestor's part of the six-generation figure, largest first. */
  commonAncestors(damId: string, sireId: string): { id: string; share: number }[] {
    const dam = this.numberOf(damId);
    this.byPaths.of([dam]);
    return [...this.byPaths.method.shares(dam, this.numberOf(sireId))]
      .sort(([a, shareOfA], [b, shareOfB]) => shareOfB - shareOfA || a - b)
      .map(([ancestor, share]) => ({ id: this.ids[ancestor - 1], share }));
  }

  /** How much is known of the pedigree of an offspring of these parents. */
  completeness(sireId: string | null, damId: string | null): Completeness {
    const { size, sires, dams, ancestry } = this.lineage;
    const sire = this.numberOf(sireId);
    const dam = this.numberOf(damId);
    const depth = new Int32Array(size);
    for (const animal of ancestry([sire, dam])) {
      depth[animal] = 1 + Math.min(depth[sires[animal]], depth[dams[animal]]);
    }
    const unknownAbove = (parent: number) =>
      parent === UNKNOWN ? 'self' : [sires[parent], dams[parent]].filter((above) => above === UNKNOWN).length;
    return {
      generations: Math.min(depth[sire], depth[dam]),
      unknownAbove: { sire: unknownAbove(sire), dam: unknownAbove(dam) },
    };
  }

  /** The animal and all its descendants: those that can't be its parent. */
  lineOf(id: string): Set<string> {
    const { size, sires, dams, ancestry } = this.lineage;
    const line = new Set([id]);
    const founder = this.numberOf(id);
    if (founder === UNKNOWN) return line;
    const isInLine = new Uint8Array(size);
    isInLine[founder] = 1;
    for (const animal of ancestry(everyAnimal(this.lineage))) {
      if (!isInLine[sires[animal]] && !isInLine[dams[animal]]) continue;
      isInLine[animal] = 1;
      line.add(this.ids[animal - 1]);
    }
    return line;
  }

  private readonly numberOf = (id: string | null): number => this.numbers.get(id) ?? UNKNOWN;
}
