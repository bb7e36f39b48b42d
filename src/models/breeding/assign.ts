import type { Steps } from '@/models/steps';

// The transportation problem, solved exactly by shortest augmenting paths.
//
// Dams are placed one at a time, and after each the plan is the best for the dams so far. A new dam may go to a full
// sire if one of his dams moves on to another, and so on until a sire has room. Dijkstra's method finds the cheapest
// such chain. It runs over the sires alone, because only the cheapest move from each sire to each other one matters.
// Prices on the full sires keep every step's cost from being negative.
//
// One more "sire" stands for staying unplaced. He has no limit, and costs more than any whole plan, so the fewest
// dams go to him.

export const UNPLACED = -1;

/**
 * The sire for each dam. `costs[dam][sire]` is from 0 to 1, or Infinity for a pair that is not allowed.
 */
export function* assignDams(costs: readonly Float64Array[], limits: readonly number[]): Steps<number[]> {
  const nobody = limits.length;
  const size = nobody + 1;
  const cost = costs.map((row) => {
    const full = new Float64Array(size).fill(costs.length + 1, nobody);
    full.set(row);
    return full;
  });
  const room = [...limits, Infinity];
  const damsOf = room.map((): number[] => []);
  const price = new Float64Array(size);
  // For each sire and each other one: what the cheapest move of one of his dams adds, and that dam.
  const moveCost = room.map(() => new Float64Array(size).fill(Infinity));
  const mover = room.map(() => new Int32Array(size));

  function offerMove(dam: number, from: number, to: number): void {
    const added = cost[dam][to] - cost[dam][from];
    if (added >= moveCost[from][to]) return;
    moveCost[from][to] = added;
    mover[from][to] = dam;
  }

  function join(dam: number, sire: number): void {
    damsOf[sire].push(dam);
    for (let to = 0; to < size; to++) offerMove(dam, sire, to);
  }

  function leave(dam: number, sire: number): void {
    const dams = damsOf[sire];
    dams.splice(dams.indexOf(dam), 1);
    for (let to = 0; to < size; to++) {
      if (mover[sire][to] !== dam) continue;
      moveCost[sire][to] = Infinity;
      for (let i = 0; i < dams.length; i++) offerMove(dams[i], sire, to);
    }
  }

  const distance = new Float64Array(size);
  const cameFrom = new Int32Array(size);
  const isSettled = new Uint8Array(size);

  /** The sire with room at the end of the cheapest chain. */
  function search(dam: number): number {
    for (let sire = 0; sire < size; sire++) distance[sire] = cost[dam][sire] + price[sire];
    cameFrom.fill(-1);
    isSettled.fill(0);
    for (;;) {
      // Of equals, the one with most room: that ends the search sooner, and spreads the dams.
      let next = nobody;
      for (let sire = 0; sire < nobody; sire++) {
        if (isSettled[sire] || distance[sire] > distance[next]) continue;
        if (distance[sire] < distance[next] || room[sire] > room[next]) next = sire;
      }
      if (room[next] > 0) return next;
      isSettled[next] = 1;
      const moves = moveCost[next];
      const start = distance[next] - price[next];
      for (let to = 0; to < size; to++) {
        const through = start + moves[to] + price[to];
        if (through >= distance[to] || isSettled[to]) continue;
        distance[to] = through;
        cameFrom[to] = next;
      }
    }
  }

  for (let dam = 0; dam < costs.length; dam++) {
    let sire = search(dam);
    room[sire]--;
    for (let full = 0; full < nobody; full++)
      if (isSettled[full]) price[full] += distance[sire] - distance[full];
    for (let from = cameFrom[sire]; from >= 0; sire = from, from = cameFrom[sire]) {
      const moving = mover[from][sire];
      leave(moving, from);
      join(moving, sire);
    }
    join(dam, sire);
    yield dam / costs.length;
  }

  const sires = costs.map(() => UNPLACED);
  for (let sire = 0; sire < nobody; sire++) for (const dam of damsOf[sire]) sires[dam] = sire;
  return sires;
}
