import type { Method } from './coefficients';
import { UNKNOWN, type Lineage } from './lineage';

/** A path takes at most five steps up from a parent: six generations from the offspring. */
const MAX_STEPS = 5;

/** An animal. An interpreter follows an object's field faster than it reads an array. */
interface Node {
  number: number;
  sire: Node;
  dam: Node;
  /** The first of the laid-out paths that end in it. */
  path: Path | null;
  isOnClimb: boolean;
}

/** One place in the laid-out parent's tree, and so one way up from that parent. */
interface Path {
  end: Node;
  /** The same path one step shorter. */
  below: Path | null;
  /** (½)^(n+1) for n steps. */
  weight: number;
  /** Another path to the same animal. */
  next: Path | null;
}

export interface PathMethod extends Method {
  /** What each common ancestor adds to the offspring's coefficient. */
  shares(parent: number, mate: number): Map<number, number>;
}

/** An unknown parent has a node too, whose parents are itself. */
function nodesOf({ size, sires, dams }: Lineage): Node[] {
  const nodes: Node[] = [];
  for (let number = 0; number < size; number++)
    nodes[number] = { number, sire: nodes[UNKNOWN], dam: nodes[UNKNOWN], path: null, isOnClimb: false };
  for (let number = 0; number < size; number++) {
    const node = nodes[number];
    node.sire = nodes[sires[number]];
    node.dam = nodes[dams[number]];
  }
  return nodes;
}

/**
 * Wright's path method over six generations. One parent's 63 paths are laid out. Each mate's tree is then climbed,
 * and wherever it meets a laid-out animal, the two paths close a loop.
 */
export function createPathMethod(lineage: Lineage, inbreeding: Float64Array): PathMethod {
  const nodes = nodesOf(lineage);
  const unknown = nodes[UNKNOWN];
  // Path 0 is the parent itself, and paths 2n+1 and 2n+2 go on from path n to its sire and its dam.
  const paths: Path[] = [{ end: unknown, below: null, weight: 0.5, next: null }];
  for (let i = 1; i < 2 ** (MAX_STEPS + 1) - 1; i++) {
    const below = paths[(i - 1) >> 1];
    paths.push({ end: unknown, below, weight: below.weight / 2, next: null });
  }
  // Mates share ancestors, so a climb's sum is kept by animal and steps left until the next layout.
  const sums = new Float64Array(lineage.size * (MAX_STEPS + 1));
  const sumLayout = new Int32Array(sums.length);
  let layout = 0;
  let collected: Map<number, number> | undefined;

  function layOut(parent: Node): void {
    layout++;
    for (let i = 0; i < paths.length; i++) paths[i].end.path = null;
    for (let i = 0; i < paths.length; i++) {
      const path = paths[i];
      const end = (path.end = i === 0 ? parent : i & 1 ? path.below!.end.sire : path.below!.end.dam);
      path.next = end.path;
      end.path = path;
    }
    unknown.path = null;
  }

  /** The term of one common ancestor, over the laid-out paths to it that the climb has not crossed. */
  function closeLoops(ancestor: Node, stepsLeft: number, hasMet: boolean): number {
    let weight = 0;
    for (let path = ancestor.path; path; path = path.next) {
      let below = hasMet ? path.below : null;
      while (below && !below.end.isOnClimb) below = below.below;
      if (!below) weight += path.weight;
    }
    if (!weight) return 0;
    const { number } = ancestor;
    const term = weight * (1 + inbreeding[number]);
    collected?.set(number, (collected.get(number) ?? 0) + term * 0.5 ** (MAX_STEPS - stepsLeft));
    return term;
  }

  /** `hasMet`: the climb has passed a laid-out animal, so its sum depends on the way it came. */
  function climb(node: Node, stepsLeft: number, hasMet: boolean): number {
    const key = hasMet || stepsLeft === 1 ? 0 : node.number * (MAX_STEPS + 1) + stepsLeft;
    if (key && sumLayout[key] === layout) return sums[key];

    const { sire, dam, path } = node;
    let hasMetAbove = hasMet;
    let sum = 0;
    if (path) hasMetAbove = node.isOnClimb = true;
    // Three quarters of a tree are its top two rows, which need no call unless they close a loop.
    if (stepsLeft > 2) {
      if (sire.number) sum = climb(sire, stepsLeft - 1, hasMetAbove);
      if (dam.number) sum += climb(dam, stepsLeft - 1, hasMetAbove);
    } else if (stepsLeft === 2) {
      if (sire.path || sire.sire.path || sire.dam.path) sum = climb(sire, 1, hasMetAbove);
      if (dam.path || dam.sire.path || dam.dam.path) sum += climb(dam, 1, hasMetAbove);
    } else {
      if (sire.path) sum = closeLoops(sire, 0, hasMetAbove);
      if (dam.path) sum += closeLoops(dam, 0, hasMetAbove);
    }
    if (sum) sum /= 2;
    if (path) {
      node.isOnClimb = false;
      sum += closeLoops(node, stepsLeft, hasMet);
    }

    if (key) {
      sumLayout[key] = layout;
      sums[key] = sum;
    }
    return sum;
  }

  return {
    offspring(parent, mates) {
      layOut(nodes[parent]);
      return mates.map((mate) => climb(nodes[mate], MAX_STEPS, false));
    },
    shares(parent, mate) {
      const shares = new Map<number, number>();
      layOut(nodes[parent]);
      collected = shares;
      // Starting as if the climb had met bypasses the kept sums, which would hide their ancestors.
      climb(nodes[mate], MAX_STEPS, true);
      collected = undefined;
      return shares;
    },
  };
}
