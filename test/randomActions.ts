import fc from 'fast-check';

import { currentDay, daysAfter } from '@/models/dates';
import { UNKNOWN_SIRE, YES } from '@/models/doubts';
import { GROUP_ACTIONS, MATING_RESULTS, REPRO_STATUSES, STATUSES } from '@/models/enums';
import { GROUP_DOUBTS } from '@/models/group/suitability';
import { inSequence } from '@/storage/actions/action';
import { saveAnimal } from '@/storage/actions/animals';
import { loadDemo, removeDemo } from '@/storage/actions/demo';
import { importRows } from '@/storage/actions/import';
import { saveMating, setResult } from '@/storage/actions/matings';
import { deleteRecord, saveFiberRecord, setTodaysScore } from '@/storage/actions/records';
import { deleteAnimal } from '@/storage/actions/removal';

import { anAnimal, inputOf } from './animals';
import { aFiberRecord, answering, editing, ordering, planOf, recordsFor } from './bookActions';

export const anyRolls = fc.array(fc.noBias(fc.nat(9999)), { minLength: 5, maxLength: 5 });

/** Does what a breeder might do next, chosen by five numbers, and answers its doubts. `only` names the kind. */
export async function actAtRandom(book, [kind, a, b, c, d], { wrap = (action) => action, only } = {}) {
  const { animals } = book.state.herd;
  const id = book.createId();
  const pick = (roll, among = animals) => among[roll % (among.length + 1)];
  const ofSex = (sex) => animals.filter((animal) => animal.sex === sex || d % 10 === 0);
  const parents = { sireId: pick(b, ofSex('M'))?.id ?? null, damId: pick(c, ofSex('F'))?.id ?? null };
  const own = { earTag: `${d % 2 ? 'T' : 't'}-${b % 40}`, sex: a % 2 ? 'M' : 'F', category: null };
  const target = pick(a);
  const dam = pick(
    a,
    animals.filter(({ sex }) => sex === 'F'),
  );
  const found = dam && pick(b, await recordsFor(book, 'matings', dam.id));
  const daysAgo = (roll) => daysAfter(currentDay(), -[0, 20, 100, 340, 360, 700][roll % 6]);
  const add = (fields) => saveAnimal(id, inputOf(anAnimal(id, { ...own, ...parents, ...fields })));
  const change = (fields) =>
    target && inSequence(editing(book, target.id, fields), setTodaysScore(target.id, 1 + (d % 5)));
  const row = (n) =>
    `T-${n % 40},N${d},Suri,${n % 2 ? 'M' : 'H'},T-${(n + a) % 40},${pick(n + d)?.earTag ?? ''}`;
  const importing = async (...lines) =>
    importRows(await planOf(book, lines.join('\n'), d % 2 ? { update: 'yes' } : {}), id);
  const mating = {
    id,
    damId: dam?.id,
    sireId: parents.sireId,
    date: daysAgo(c),
    lastDate: d % 4 ? null : daysAfter(daysAgo(c), 60),
    result: 'unchecked',
    resultDate: null,
  };
  const status = {
    reproStatus: REPRO_STATUSES[b % 5],
    bredDate: d % 2 ? daysAgo(c) : null,
    status: STATUSES[c % 8] ?? 'Active',
  };
  const some = animals.filter((_, index) => (index + a) % 3 === 0).map((animal) => animal.id);
  const order = {
    date: mating.date,
    lastDate: mating.lastDate,
    sireIds: d % 3 ? [parents.sireId] : [...new Set([parents.sireId, null])],
    flock: `P${c % 3}`,
    product: `ADE ${c % 2}`,
    insistsOn: d % 2 ? GROUP_DOUBTS : [],
  };
  const choices = [
    [4, 'mate', () => dam && saveMating(mating)],
    [2, 'check', () => found && setResult(found, MATING_RESULTS[c % 4])],
    [1, 'correct', () => found && saveMating({ ...found, sireId: parents.sireId, date: mating.date })],
    [1, 'unmate', () => found && deleteRecord('matings', found.id)],
    [2, 'birth', () => add({ birthDate: daysAgo(a) })],
    [2, 'status', () => change(status)],
    [4, 'add', () => add()],
    [2, 'edit', () => change({ ...own, birthDate: c % 2 ? null : `20${10 + (c % 15)}-01-01` })],
    [5, 'relink', () => change(parents)],
    [1, 'import', () => importing('arete,nombre,raza,sexo,padre,madre', ...[b, c, d].map(row))],
    [1, 'lab', () => target && importing('arete,fecha,mdf', `${target.earTag},2025-11-15,${15 + (b % 9)}`)],
    [4, 'delete', () => target && deleteAnimal(target.id)],
    [1, 'fiber', () => target && saveFiberRecord(aFiberRecord(id, target.id, { fleeceWeightKg: b % 4 }))],
    [3, 'group', () => ordering(some, GROUP_ACTIONS[b % GROUP_ACTIONS.length], order)],
    [1, 'demo', () => (a % 2 ? loadDemo : removeDemo)],
  ].flatMap((choice) => (only && choice[1] !== only ? [] : Array(choice[0]).fill(choice)));

  const [, name, choose] = choices[kind % choices.length];
  const action = await choose();
  const answer = ({ candidates }) => (candidates ? (pick(d, candidates)?.sireId ?? UNKNOWN_SIRE) : YES);
  return { name, ...(action && (await answering(book, wrap(action), answer))) };
}
