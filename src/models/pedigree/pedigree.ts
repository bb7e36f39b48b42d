import { memoize } from '@/models/memoize';
import { asPart, type Steps } from '@/models/steps';

import { Coefficients } from './coefficients';
import { createColumnMethod } from './columnMethod';
import type { Completeness } from './completeness';
import {
  everyAnimal,
  lineageOf,
  UNKNOWN,
  withDescendants,
  type Linked,
  type NumberedLineage,
  type OrderedLineage,
} from './lineage';
import { createPathMethod, type PathMethod } from './pathMethod';
import { inbreedingAt, type Figures, type Inbreeding } from './risk';
import { PARENT_ROLES } from '../enums';

/** What follows from a herd's parent links. A parent that is not in the herd counts as unknown. */
export class Pedigree {
  private readonly lineage: NumberedLineage;
  private readonly byPaths: Coefficients<PathMethod>;
  private readonly byColumns: Coefficients;

  /** With `earlier`, that pedigree with these animals added or relinked, keeping the figures that still hold. */
  constructor(animals: readonly Linked[], earlier?: Pedigree) {
    this.lineage = lineageOf(animals, earlier?.lineage);
    this.byPaths = new Coefficients(this.lineage, createPathMethod);
    this.byColumns = new Coefficients(this.lineage, createColumnMethod);
    if (earlier) {
      const stale = withDescendants(
        this.lineage,
        animals.map(({ id }) => this.numberOf(id)),
      );
      this.byPaths.inherit(earlier.byPaths, stale);
      this.byColumns.inherit(earlier.byColumns, stale);
    }
  }

  sixGenerations(ids: readonly string[]): number[] {
    return this.byPaths.of(ids.map(this.numberOf));
  }

  allGenerations(ids: readonly string[]): number[] {
    return this.byColumns.of(ids.map(this.numberOf));
  }

  /** The slow part of any figure for these animals or their offspring, in steps. Afterwards such figures are quick. */
  *prepare(ids: readonly string[]): Steps<void> {
    const animals = ids.map(this.numberOf);
    yield 0;
    yield* asPart(this.byPaths.settle(animals), 0, 0.2);
    yield* asPart(this.byColumns.settle(animals), 0.2, 0.8);
  }

  /** All the animals in an order with parents first, with their links and each parent's figure over all generations. */
  *parentsFirst<Item extends Linked>(all: readonly Item[]): Steps<OrderedLineage<Item>> {
    yield 0;
    const { size, sires, dams, ancestry } = this.lineage;
    const byNumber = Array<Item>(size);
    for (let i = 0; i < all.length; i++) byNumber[this.numberOf(all[i].id)] = all[i];
    const order = ancestry(everyAnimal(this.lineage));
    const isParent = new Uint8Array(size);
    for (let animal = 1; animal < size; animal++) isParent[sires[animal]] = isParent[dams[animal]] = 1;
    const parents = everyAnimal(this.lineage).filter((animal) => isParent[animal]);
    yield 0;
    yield* this.byColumns.settle(parents);
    const figures = this.byColumns.of(parents);

    const positions = new Int32Array(size);
    const ordered: OrderedLineage<Item> = {
      animals: [],
      sires: new Int32Array(size),
      dams: new Int32Array(size),
      inbreeding: new Float64Array(size),
    };
    for (let i = 0; i < order.length; i++) {
      const animal = order[i];
      const position = (positions[animal] = ordered.animals.push(byNumber[animal]));
      ordered.sires[position] = positions[sires[animal]];
      ordered.dams[position] = positions[dams[animal]];
    }
    parents.forEach((parent, index) => (ordered.inbreeding[positions[parent]] = figures[index]));
    return ordered;
  }

  /** The figures of an offspring of these parents, which need those of only the dam's ancestors. */
  ofPair(sireId: string | null, damId: string | null): Inbreeding {
    const isKnown = this.lineage.numbers.has(sireId) && this.lineage.numbers.has(damId);
    return isKnown ? this.inbreedingWith(damId!, [sireId!])[0] : { sixGenerations: 0, allGenerations: 0 };
  }

  /** The inbreeding that the dam's offspring would have with each sire. */
  inbreedingWith(damId: string, sireIds: readonly string[]): Inbreeding[] {
    const figures = this.figuresWith(damId, sireIds);
    return sireIds.map((_, index) => inbreedingAt(figures, index));
  }

  /** The same as two lists, for a parent of either sex. */
  figuresWith(parentId: string, mateIds: readonly string[]): Figures {
    const parent = this.numberOf(parentId);
    const mates = mateIds.map(this.numberOf);
    return {
      sixGenerations: this.byPaths.ofOffspring(parent, mates),
      allGenerations: this.byColumns.ofOffspring(parent, mates),
    };
  }

  /** Each common ancestor's part of the six-generation figure, largest first. */
  commonAncestors(damId: string, sireId: string): { id: string; share: number }[] {
    const dam = this.numberOf(damId);
    this.byPaths.of([dam]);
    return [...this.byPaths.method.shares(dam, this.numberOf(sireId))]
      .sort(([a, shareOfA], [b, shareOfB]) => shareOfB - shareOfA || a - b)
      .map(([ancestor, share]) => ({ id: this.ids()[ancestor - 1], share }));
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
    return {
      generations: Math.min(depth[sire], depth[dam]),
      unknownParents: PARENT_ROLES.filter((role) => ({ sire, dam })[role] === UNKNOWN),
    };
  }

  /** The animal and all its descendants: those that can't be its parent. */
  lineOf(id: string): Set<string> {
    const line = this.lineage.numbers.has(id) ? withDescendants(this.lineage, [this.numberOf(id)]) : [];
    return new Set([id, ...line.map((animal) => this.ids()[animal - 1])]);
  }

  /** Whether the other animal is this one or one of its descendants. */
  isInLineOf(id: string, otherId: string): boolean {
    const animal = this.numberOf(id);
    return (
      id === otherId ||
      (animal !== UNKNOWN && this.lineage.ancestry([this.numberOf(otherId)]).includes(animal))
    );
  }

  private readonly ids = memoize<void, string[]>(() => [...this.lineage.numbers.keys()] as string[]);

  private readonly numberOf = (id: string | null): number => this.lineage.numbers.get(id) ?? UNKNOWN;
}
