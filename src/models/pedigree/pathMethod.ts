import type { Method } from './coefficients';
import type { Lineage } from './lineage';

/** A path takes at most five steps up from a parent: six generations from the offspring. */
const MAX_STEPS = 5;
const SLOTS = 2 ** (MAX_STEPS + 1);

/** (½)^(n+1) for a slot n steps above the parent. */
const SLOT_WEIGHTS = Array.from({ length: SLOTS }, (_, slot) => 0.5 ** (32 - Math.clz32(slot)));

export interface PathMethod extends Method {
  /** What each common ancestor adds to the offspring's coefficient. */
  shares(parent: number, mate: number): Map<number, number>;
}

/**
 * Wright's path method over six generations. One parent's tree is laid out in slots (slot 1 is the
 * parent; slots 2n and 2n+1 are the sire and dam of slot n), so a slot stands for one path. Each mate's
 * tree is then climbed, and wherever it meets a laid-out animal, the two paths close a loop.
 */
export function createPathMethod({ size, sires, dams }: Lineage, inbreeding: Float64Array): PathMethod {
  const animalIn = new Int32Array(SLOTS);
  // The slots that an animal fills, as a linked list that ends in 0.
  const firstSlot = new Uint8Array(size);
  const nextSlot = new Uint8Array(SLOTS);
  const isOnClimb = new Uint8Array(size);
  // Mates share ancestors, so a climb's sum is kept by animal and steps left until the next layout.
  const sums = new Float64Array(size * (MAX_STEPS + 1));
  const sumLayout = new Int32Array(sums.length);
  let layout = 0;
  let collected: Map<number, number> | undefined;

  function layOut(parent: number): void {
    layout++;
    for (let slot = 1; slot < SLOTS; slot++) firstSlot[animalIn[slot]] = 0;
    for (let slot = 1; slot < SLOTS; slot++) {
      const animal = slot === 1 ? parent : (slot & 1 ? dams : sires)[animalIn[slot >> 1]];
      animalIn[slot] = animal;
      if (!animal) continue;
      nextSlot[slot] = firstSlot[animal];
      firstSlot[animal] = slot;
    }
  }

  /** The term of one common ancestor, over the laid-out paths to it that the climb has not crossed. */
  function closeLoops(ancestor: number, stepsLeft: number, hasMet: boolean): number {
    let weight = 0;
    for (let slot = firstSlot[ancestor]; slot; slot = nextSlot[slot]) {
      let below = hasMet ? slot >> 1 : 0;
      while (below && !isOnClimb[animalIn[below]]) below >>= 1;
      if (!below) weight += SLOT_WEIGHTS[slot];
    }
    if (!weight) return 0;
    const term = weight * (1 + inbreeding[ancestor]);
    collected?.set(ancestor, (collected.get(ancestor) ?? 0) + term * 0.5 ** (MAX_STEPS - stepsLeft));
    return term;
  }

  /** `hasMet`: the climb has passed a laid-out animal, so its sum depends on the way it came. */
  function climb(animal: number, stepsLeft: number, hasMet: boolean): number {
    const key = stepsLeft * size + animal;
    if (!hasMet && sumLayout[key] === layout) return sums[key];
    const sire = sires[animal];
    const dam = dams[animal];
    const meets = firstSlot[animal] !== 0;
    const hasMetAbove = hasMet || meets;
    let sum = 0;
    if (meets) isOnClimb[animal] = 1;
    // Three quarters of a tree are its top two rows, which need no call unless they close a loop.
    if (stepsLeft > 2) {
      if (sire) sum = climb(sire, stepsLeft - 1, hasMetAbove);
      if (dam) sum += climb(dam, stepsLeft - 1, hasMetAbove);
    } else if (stepsLeft === 2) {
      if (firstSlot[sire] || firstSlot[sires[sire]] || firstSlot[dams[sire]])
        sum = climb(sire, 1, hasMetAbove);
      if (firstSlot[dam] || firstSlot[sires[dam]] || firstSlot[dams[dam]]) sum += climb(dam, 1, hasMetAbove);
    } else {
      if (firstSlot[sire]) sum = closeLoops(sire, 0, hasMetAbove);
      if (firstSlot[dam]) sum += closeLoops(dam, 0, hasMetAbove);
    }
    if (sum) sum /= 2;
    if (meets) {
      isOnClimb[animal] = 0;
      sum += closeLoops(animal, stepsLeft, hasMet);
    }
    if (!hasMet) {
      sumLayout[key] = layout;
      sums[key] = sum;
    }
    return sum;
  }

  return {
    offspring(parent, mates) {
      layOut(parent);
      return mates.map((mate) => climb(mate, MAX_STEPS, false));
    },
    shares(parent, mate) {
      const shares = new Map<number, number>();
      layOut(parent);
      collected = shares;
      // Starting as if the climb had met bypasses the kept sums, which would hide their ancestors.
      climb(mate, MAX_STEPS, true);
      collected = undefined;
      return shares;
    },
  };
}
