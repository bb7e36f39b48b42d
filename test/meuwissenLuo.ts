/** Numbers animals from 1, as the algorithm needs. Parents must come before their offspring. */
export function numberParents(animals) {
  const numbers = new Map(animals.map((animal, index) => [animal.id, index + 1]));
  const column = (field) => Int32Array.from([0, ...animals.map((animal) => numbers.get(animal[field]) ?? 0)]);
  return { sires: column('sireId'), dams: column('damId') };
}

/** Meuwissen and Luo (1992): each animal's row of L. A plain scan down the array beats their sorted list of ancestors. */
export function meuwissenLuo({ sires, dams }) {
  const size = sires.length;
  const inbreeding = new Float64Array(size);
  const variance = new Float64Array(size);
  const row = new Float64Array(size);
  inbreeding[0] = -1;
  for (let animal = 1; animal < size; animal++) {
    const sire = sires[animal];
    const dam = dams[animal];
    variance[animal] = 0.5 - 0.25 * (inbreeding[sire] + inbreeding[dam]);
    if (!sire || !dam) continue;
    if (sire === sires[animal - 1] && dam === dams[animal - 1]) {
      inbreeding[animal] = inbreeding[animal - 1];
      continue;
    }
    let sum = variance[animal] - 1;
    row[sire] = row[dam] = 0.5;
    for (let ancestor = sire > dam ? sire : dam; ancestor > 0; ancestor--) {
      const share = row[ancestor];
      if (share === 0) continue;
      row[ancestor] = 0;
      row[sires[ancestor]] += 0.5 * share;
      row[dams[ancestor]] += 0.5 * share;
      sum += share * share * variance[ancestor];
    }
    inbreeding[animal] = sum;
  }
  return inbreeding.subarray(1);
}
