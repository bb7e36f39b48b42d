import { addTo } from '@/models/groups';
import { finish, type Steps } from '@/models/steps';

import { UNKNOWN, type Lineage } from './lineage';
import { sharedLines } from './sharedLines';

/**
 * A way to get the inbreeding of the offspring of one parent with each of its mates.
 * It may rely on `inbreeding` being filled in for that parent and its ancestors.
 */
export interface Method {
  /** `line`, if given, holds all of them and all their ancestors, parents before offspring. */
  offspring(parent: number, mates: readonly number[], line?: Int32Array): number[];
  /** Whether it goes faster with a `line`. */
  takesLine: boolean;
}

export type CreateMethod<M extends Method> = (lineage: Lineage, inbreeding: Float64Array) => M;

/** One method's coefficients, worked out when first asked for and then kept. */
export class Coefficients<M extends Method = Method> {
  readonly method: M;
  private readonly inbreeding: Float64Array;
  private readonly isKnown: Uint8Array;

  constructor(
    private readonly lineage: Lineage,
    createMethod: CreateMethod<M>,
  ) {
    this.inbreeding = new Float64Array(lineage.size);
    this.isKnown = new Uint8Array(lineage.size);
    this.method = createMethod(lineage, this.inbreeding);
  }

  /** Takes over what an earlier state of the herd had worked out, except for the stale animals. */
  inherit(earlier: Coefficients, stale: readonly number[]): void {
    this.inbreeding.set(earlier.inbreeding);
    this.isKnown.set(earlier.isKnown);
    for (const animal of stale) this.inbreeding[animal] = this.isKnown[animal] = 0;
  }

  of(animals: readonly number[]): number[] {
    finish(this.settle(animals));
    return animals.map((animal) => this.inbreeding[animal]);
  }

  ofOffspring(parent: number, mates: readonly number[]): number[] {
    finish(this.settle([parent]));
    return this.method.offspring(parent, mates);
  }

  /**
   * Works out the animals and all their ancestors. It goes sire by sire, oldest first: both methods do most of their
   * work once for all of a sire's mates. Nothing counts as known until the end, so it can be abandoned at any step.
   */
  *settle(animals: readonly number[]): Steps<void> {
    const { inbreeding, isKnown, method, lineage } = this;
    const { sires, dams } = lineage;
    const order = lineage.ancestry(animals.filter((animal) => !isKnown[animal]));
    const families = new Map<number, number[]>();
    for (let i = 0; i < order.length; i++) {
      const animal = order[i];
      if (!isKnown[animal] && sires[animal] !== UNKNOWN && dams[animal] !== UNKNOWN)
        addTo(families, sires[animal], animal);
    }

    const lineFor = method.takesLine && families.size > 1 ? sharedLines(lineage, order) : undefined;
    for (let i = 0; i < order.length; i++) {
      const family = families.get(order[i]);
      if (!family) continue;
      const mates = family.map((child) => dams[child]);
      const results = method.offspring(order[i], mates, lineFor?.(order[i], mates));
      for (let child = 0; child < family.length; child++) inbreeding[family[child]] = results[child];
      yield i / order.length;
    }
    for (let i = 0; i < order.length; i++) isKnown[order[i]] = 1;
  }
}
