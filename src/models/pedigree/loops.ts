import { everyAnimal, UNKNOWN, type Lineage } from './lineage';

/**
 * For each animal that is its own ancestor, the animals of its loop in number order; animals of one
 * loop share one array. These are the strongly connected components, by Kosaraju's method.
 */
export function findLoops(lineage: Lineage): Map<number, number[]> {
  const { size, sires, dams } = lineage;
  const order = lineage.ancestry(everyAnimal(lineage));
  const loops = new Map<number, number[]>();
  // Without a loop, the order has every animal after its parents.
  const isListed = new Uint8Array(size);
  isListed[UNKNOWN] = 1;
  let listed = 0;
  while (listed < order.length && isListed[sires[order[listed]]] && isListed[dams[order[listed]]])
    isListed[order[listed++]] = 1;
  if (listed === order.length) return loops;

  const offspring = Array.from({ length: size }, (): number[] => []);
  for (const animal of order) {
    offspring[sires[animal]].push(animal);
    offspring[dams[animal]].push(animal);
  }
  const isPlaced = new Uint8Array(size);
  for (const start of order.reverse()) {
    if (isPlaced[start]) continue;
    isPlaced[start] = 1;
    const group = [start];
    for (let i = 0; i < group.length; i++) {
      for (const child of offspring[group[i]]) {
        if (!isPlaced[child]) group.push(child);
        isPlaced[child] = 1;
      }
    }
    if (group.length === 1 && sires[start] !== start && dams[start] !== start) continue;
    for (const animal of group.sort((a, b) => a - b)) loops.set(animal, group);
  }
  return loops;
}
