import { addTo } from '@/models/groups';
import { finish, type Steps } from '@/models/steps';

import { UNKNOWN, type Lineage } from './lineage';

/**
 * A way to get the inbreeding of the offspring of one parent with each of its mates.
 * It may rely on `inbreeding` being filled in for that parent and its ancestors.
 */
export interface Method {
  offspring(parent: number, mates: readonly number[]): number[];
  /** Works out a whole line at once, where that is quicker than a call of `offspring` for each of these sires. */
  shortcut?(line: Int32Array, sires: readonly number[]): Steps<void> | undefined;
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

  /** Works out the animals and all their ancestors. Nothing counts as known until the end, so it can be abandoned. */
  *settle(animals: readonly number[]): Steps<void> {
    const { isKnown, method, lineage } = this;
    const { sires, dams } = lineage;
    const line = lineage.ancestry(animals.filter((animal) => !isKnown[animal]));

    const families = new Map<number, number[]>();
    for (let i = 0; i < line.length; i++) {
      const animal = line[i];
      if (!isKnown[animal] && sires[animal] !== UNKNOWN && dams[animal] !== UNKNOWN)
        addTo(families, sires[animal], animal);
    }

    yield* method.shortcut?.(line, [...families.keys()]) ?? this.sireBySire(families);
    for (let i = 0; i < line.length; i++) isKnown[line[i]] = 1;
  }

  /** The families are in the order of their first offspring, so a sire's ancestors are done before his turn. */
  private *sireBySire(families: ReadonlyMap<number, number[]>): Steps<void> {
    const { inbreeding, method } = this;
    const { dams } = this.lineage;
    let done = 0;
    for (const sire of families.keys()) {
      const family = families.get(sire)!;
      const results = method.offspring(
        sire,
        family.map((child) => dams[child]),
      );
      for (let child = 0; child < family.length; child++) inbreeding[family[child]] = results[child];
      yield done++ / families.size;
    }
  }
}
