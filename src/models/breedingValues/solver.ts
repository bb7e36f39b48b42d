// The mixed model equations of docs/breeding-values.md, solved by conjugate gradients. A vector holds a 0 for the
// unknown parent, each animal's breeding value, and then each class's effect. Three things make it quick: no matrix is
// built, the lasting environment is absorbed, and the preconditioner nearly solves the pedigree. The loops are plain,
// since a phone interprets them.
import type { Steps } from '../steps';
import type { Inheritance } from './inheritance';
import type { Observations } from './observations';
import type { Shrinkage } from './traits';

/** It stops once no value has moved by more than this in two rounds, which leaves errors well under 0.005. */
const TOLERANCE = 0.0002;
const QUIET_ROUNDS = 2;
/** A residual this small is an exact solution, and a further round would divide nothing by nothing. */
const NOTHING_LEFT = 1e-20;

type Equations = Inheritance & Observations & Shrinkage;

/** Adds each cell's amount to its classes. */
function spread(byCell: Float64Array, { classesOf, sires }: Equations, out: Float64Array): void {
  for (let cell = 0; cell < byCell.length; cell++) {
    const classes = classesOf[cell];
    for (let k = 0; k < classes.length; k++) out[sires.length + classes[k]] += byCell[cell];
  }
}

function rightSide(equations: Equations, out: Float64Array): void {
  const { starts, values, cells, classesOf, lasting, sires } = equations;
  let mean = 0;
  for (let j = 0; j < values.length; j++) mean += values[j] / values.length;
  const byCell = new Float64Array(classesOf.length);
  for (let i = 1; i < sires.length; i++) {
    const first = starts[i];
    const end = starts[i + 1];
    let sum = 0;
    for (let j = first; j < end; j++) sum += values[j] - mean;
    const environment = sum / (end - first + lasting);
    for (let j = first; j < end; j++) byCell[cells[j]] += values[j] - mean - environment;
    out[i] = environment * lasting;
  }
  spread(byCell, equations, out);
}

/** `ofUnknown` is what an unknown parent stands for in each year, and `toUnknown` goes back to that year's parents. */
function leftSide(equations: Equations, x: Float64Array, out: Float64Array): void {
  const { sires, dams, variances, years, yearWeights, starts, cells, classesOf, cellSizes } = equations;
  const { inherited, lasting, ofClass } = equations;
  const size = sires.length;
  const ofUnknown = new Float64Array(yearWeights.length);
  for (let i = 1; i < size; i++) ofUnknown[years[i]] += x[sires[i]] + x[dams[i]];
  for (let year = 0; year < ofUnknown.length; year++) ofUnknown[year] *= yearWeights[year];
  const ofCell = new Float64Array(classesOf.length);
  for (let cell = 0; cell < ofCell.length; cell++) {
    const classes = classesOf[cell];
    for (let k = 0; k < classes.length; k++) ofCell[cell] += x[size + classes[k]];
  }

  const toUnknown = new Float64Array(ofUnknown.length);
  const toCell = ofCell.map((effect, cell) => effect * cellSizes[cell]);
  for (let i = 1; i < size; i++) {
    const own = x[i];
    const first = starts[i];
    const end = starts[i + 1];
    let sum = (end - first) * own;
    for (let j = first; j < end; j++) sum += ofCell[cells[j]];
    const environment = sum / (end - first + lasting);
    const rest = own - environment;
    for (let j = first; j < end; j++) toCell[cells[j]] += rest;

    const sire = sires[i];
    const dam = dams[i];
    const parents = (sire ? x[sire] : ofUnknown[years[i]]) + (dam ? x[dam] : ofUnknown[years[i]]);
    const pull = ((own - parents / 2) * inherited) / variances[i];
    out[i] = pull + environment * lasting;
    if (sire) out[sire] -= pull / 2;
    else toUnknown[years[i]] -= pull / 2;
    if (dam) out[dam] -= pull / 2;
    else toUnknown[years[i]] -= pull / 2;
  }
  for (let year = 0; year < toUnknown.length; year++) toUnknown[year] *= yearWeights[year];
  for (let i = 1; i < size; i++) {
    const share = toUnknown[years[i]];
    out[sires[i]] += share;
    out[dams[i]] += share;
  }
  out[0] = 0;
  for (let k = size; k < out.length; k++) out[k] = x[k] * ofClass;
  spread(toCell, equations, out);
}

/** The inverse of the classes' own equations, by Gauss-Jordan. There are a few dozen, and they overlap heavily. */
function invertClasses({ classCount, classesOf, cellSizes, ofClass }: Equations): Float64Array[] {
  const rows = Array.from({ length: classCount }, (_, k) =>
    new Float64Array(classCount).fill(ofClass, k, k + 1),
  );
  classesOf.forEach((classes, cell) => {
    for (const one of classes) for (const other of classes) rows[one][other] += cellSizes[cell];
  });
  rows.forEach((pivotRow, k) => {
    const pivot = pivotRow[k];
    pivotRow[k] = 1;
    for (let j = 0; j < classCount; j++) pivotRow[j] /= pivot;
    for (const row of rows.filter((other) => other !== pivotRow)) {
      const times = row[k];
      row[k] = 0;
      for (let j = 0; j < classCount; j++) row[j] -= times * pivotRow[j];
    }
  });
  return rows;
}

/** For the animals, a Cholesky factor that takes out offspring before parents and leaves out the terms between mates. */
function preconditioner(equations: Equations): (from: Float64Array, to: Float64Array) => void {
  const { sires, dams, variances, starts, inherited, lasting } = equations;
  const size = sires.length;
  const inverse = invertClasses(equations);
  const pivots = new Float64Array(size);
  const toParents = new Float64Array(size);
  for (let i = size - 1; i > 0; i--) {
    const count = starts[i + 1] - starts[i];
    const evidence = pivots[i] + (count * lasting) / (count + lasting);
    const prior = inherited / variances[i];
    pivots[i] = evidence + prior;
    toParents[i] = prior / pivots[i] / 2;
    const passedUp = (toParents[i] * evidence) / 2;
    pivots[sires[i]] += passedUp;
    pivots[dams[i]] += passedUp;
  }
  return (from, to) => {
    to.set(from);
    for (let i = size - 1; i > 0; i--) {
      const share = to[i] * toParents[i];
      to[sires[i]] += share;
      to[dams[i]] += share;
    }
    to[0] = 0;
    for (let i = 1; i < size; i++) to[i] = to[i] / pivots[i] + (to[sires[i]] + to[dams[i]]) * toParents[i];
    to.set(
      inverse.map((row) => dot(row, from.subarray(size))),
      size,
    );
  };
}

function dot(a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

/** Each animal's breeding value, by its position. */
export function* solve(equations: Equations): Steps<Float64Array> {
  const size = equations.sires.length;
  const length = size + equations.classCount;
  const [x, residual, guess, direction, change] = Array.from({ length: 5 }, () => new Float64Array(length));
  rightSide(equations, residual);
  yield 0;
  const precondition = preconditioner(equations);
  let before = Infinity;
  for (let quiet = 0; quiet < QUIET_ROUNDS;) {
    yield 0;
    precondition(residual, guess);
    const left = dot(residual, guess);
    if (left < NOTHING_LEFT) break;
    const kept = left / before;
    for (let i = 0; i < length; i++) direction[i] = guess[i] + kept * direction[i];
    before = left;
    yield 0;
    leftSide(equations, direction, change);
    const step = left / dot(direction, change);
    let moved = 0;
    for (let i = 0; i < length; i++) {
      const move = step * direction[i];
      x[i] += move;
      residual[i] -= step * change[i];
      if (move * move > moved && i < size) moved = move * move;
    }
    quiet = moved < TOLERANCE * TOLERANCE ? quiet + 1 : 0;
  }
  return x.slice(0, size);
}
