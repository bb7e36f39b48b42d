/** Numbers animals from 1, as the algorithm needs. Parents must come before their offspring. */
export function numberParents(animals) {
  const numbers = new Map(animals.map((animal, index) => [animal.id, index + 1]));
  const column = (field) => Int32Array.from([0, ...animals.map((animal) => numbers.get(animal[field]) ?? 0)]);
  return { sires: column('sireId'), dams: column('damId') };
}

/** Meuwissen and Luo (1992): each animal's row of L, traced through a linked list of its ancestors. */
export function meuwissenLuo({ sires, dams }) {
  const size = sires.length;
  const inbreeding = new Float64Array(size);
  const variance = new Float64Array(size);
  const row = new Float64Array(size);
  const next = new Int32Array(size);
  inbreeding[0] = -1;
  for (let animal = 1; animal < size; animal++) {
    variance[animal] = 0.5 - 0.25 * (inbreeding[sires[animal]] + inbreeding[dams[animal]]);
    if (!sires[animal] || !dams[animal]) continue;
    if (sires[animal] === sires[animal - 1] && dams[animal] === dams[animal - 1]) {
      inbreeding[animal] = inbreeding[animal - 1];
      continue;
    }
    let sum = -1;
    row[animal] = 1;
    for (let ancestor = animal; ancestor;) {
      const half = 0.5 * row[ancestor];
      const younger = sires[ancestor] > dams[ancestor] ? sires[ancestor] : dams[ancestor];
      const older = sires[ancestor] + dams[ancestor] - younger;
      let place = ancestor;
      for (let parent = younger; parent; parent = parent === older ? 0 : older) {
        while (next[place] > parent) place = next[place];
        row[parent] += half;
        if (next[place] !== parent) {
          next[parent] = next[place];
          next[place] = parent;
        }
      }
      sum += row[ancestor] * row[ancestor] * variance[ancestor];
      row[ancestor] = 0;
      const done = ancestor;
      ancestor = next[done];
      next[done] = 0;
    }
    inbreeding[animal] = sum;
  }
  return inbreeding.subarray(1);
}
