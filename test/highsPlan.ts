import { groupBy } from '@/models/groups';

/** The plan as a linear program in CPLEX's text format: each placed dam earns more than any whole plan costs. */
export function planProblem(costs, limits) {
  const reward = costs.length + 1;
  const pairs = costs.flatMap((row, dam) =>
    [...row].flatMap((cost, sire) => (cost === Infinity ? [] : { dam, sire, cost })),
  );
  const sum = (terms) => terms.map(({ dam, sire }) => `x${dam}_${sire}`).join(' + ');
  const rows = (key, limitOf) =>
    [...groupBy(pairs, (pair) => pair[key])].map(([index, terms]) => `${sum(terms)} <= ${limitOf(index)}`);
  const goal = pairs.map(({ dam, sire, cost }) => `${reward - cost} x${dam}_${sire}`).join(' + ');
  return {
    pairs,
    text: [
      'Maximize',
      goal,
      'Subject To',
      ...rows('dam', () => 1),
      ...rows('sire', (sire) => limits[sire]),
      'End',
    ].join('\n'),
  };
}

/** How many dams HiGHS places, and at what total. */
export function solveWith(highs, { pairs, text }) {
  const { Columns } = pairs.length > 0 ? highs.solve(text) : {};
  const chosen = pairs.filter(({ dam, sire }) => Columns[`x${dam}_${sire}`].Primal > 0.5);
  return { placed: chosen.length, total: chosen.reduce((total, { cost }) => total + cost, 0) };
}
