// The animal model as docs/breeding-values.md states it, by a dense direct solve that shares no code with the app.
const SHARES = { micron: [0.35, 0.55], fleeceWeightKg: [0.25, 0.45] };
const DAY_MS = 24 * 3600 * 1000;

/** By the tabular method. Parents must come first. */
function inbreedingOf(parents) {
  const table = parents.map(() => []);
  const between = (a, b) => (a < 0 || b < 0 ? 0 : table[a][b]);
  parents.forEach(([sire, dam], i) => {
    for (let j = 0; j < i; j++) table[i][j] = table[j][i] = (between(sire, j) + between(dam, j)) / 2;
    table[i][i] = 1 + between(sire, dam) / 2;
  });
  return table.map((row, i) => row[i] - 1);
}

function ageClass(birthDate, shearDate) {
  if (!birthDate) return 'unknown';
  const born = birthDate + ({ 4: '-07-01', 7: '-15' }[birthDate.length] ?? '');
  const years = shearDate.slice(0, 4) - born.slice(0, 4) - (shearDate.slice(4) < born.slice(4));
  return Math.min(7, Math.max(0, years));
}

function eliminate(rows) {
  rows.forEach((pivot, k) => {
    for (const row of rows) {
      const times = row === pivot ? 0 : row[k] / pivot[k];
      for (let j = k; times && j < row.length; j++) row[j] -= times * pivot[j];
    }
  });
  return rows.map((row, k) => row.at(-1) / row[k]);
}

/** Each animal's breeding value, in the order given, which must have parents first. */
export function denseValues(animals, records, trait) {
  const [heritability, repeatability] = SHARES[trait];
  const residual = 1 - repeatability;
  const parents = animals.map((one) =>
    [one.sireId, one.damId].map((id) => animals.findIndex((a) => a.id === id)),
  );
  const inbreeding = inbreedingOf(parents);
  const tested = records
    .filter((record) => record[trait])
    .sort((a, b) => a.shearDate.localeCompare(b.shearDate));
  const mean = tested.reduce((sum, record) => sum + record[trait], 0) / tested.length;

  // Each term is a weighted sum of unknowns that should come to a value, give or take a variance.
  const terms = [];
  animals.forEach(({ birthDate }, i) => {
    const known = parents[i].filter((parent) => parent >= 0);
    const ofYear = parents
      .filter((_, j) => birthDate && animals[j].birthDate?.slice(0, 4) === birthDate.slice(0, 4))
      .flat()
      .filter((parent) => parent >= 0);
    const weights = [
      [`a${i}`, 1],
      ...known.map((parent) => [`a${parent}`, -0.5]),
      ...ofYear.map((parent) => [`a${parent}`, (-0.5 * (2 - known.length)) / (ofYear.length + 10)]),
    ];
    const variance = heritability * (1 - known.reduce((sum, parent) => sum + 1 + inbreeding[parent], 0) / 4);
    terms.push([weights, 0, variance], [[[`p${i}`, 1]], 0, repeatability - heritability]);
  });
  const classes = new Set();
  const lastShorn = new Map();
  for (const { animalId, shearDate, [trait]: value } of tested) {
    const i = animals.findIndex(({ id }) => id === animalId);
    const { birthDate, breed, sex } = animals[i];
    const growth = lastShorn.has(i) ? Date.parse(shearDate) - lastShorn.get(i) > 548 * DAY_MS : 'first';
    lastShorn.set(i, Date.parse(shearDate));
    const own = [
      `${shearDate.slice(0, 4)} ${shearDate.slice(5, 7) > 6}`,
      `age ${ageClass(birthDate, shearDate)}`,
      breed,
    ];
    if (trait === 'fleeceWeightKg') own.push(sex, `growth ${growth}`);
    for (const name of own) classes.add(name);
    terms.push([[...own, `a${i}`, `p${i}`].map((name) => [name, 1]), value - mean, residual]);
  }
  for (const name of classes) terms.push([[[name, 1]], 0, 10 * residual]);

  const names = [...new Set(terms.flatMap(([weights]) => weights.map(([name]) => name)))];
  const places = new Map(names.map((name, place) => [name, place]));
  const rows = names.map(() => new Float64Array(names.length + 1));
  for (const [weights, value, variance] of terms) {
    for (const [name, weight] of weights) {
      const row = rows[places.get(name)];
      row[names.length] += (weight * value) / variance;
      for (const [other, times] of weights) row[places.get(other)] += (weight * times) / variance;
    }
  }
  const solution = eliminate(rows);
  return animals.map((_, i) => solution[places.get(`a${i}`)]);
}
