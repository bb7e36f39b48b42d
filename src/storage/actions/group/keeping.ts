// The orders that need no dam's history: leaving, moving and treating.

import { completeAnimal, unchangedInput, type AnimalInput } from '@/models/animalRules';
import { flockAsInUse } from '@/models/flocks';
import { LEAVES_AS } from '@/models/group/order';
import { NO_CONSTRAINTS, warnOfLeaving } from '@/models/herdRules';
import { warnOfDeadParent } from '@/models/kinDoubts';
import { nameSpeller } from '@/models/text';
import type { Animal } from '@/models/types';

import { idsOf, type Judge } from './verdict';
import type { ActionContext } from '../action';
import { readConstraints } from '../recordConstraints';

function edited(animal: Animal, fields: Partial<AnimalInput>, { now, today }: ActionContext): Animal {
  const { id, isDemo, createdAt } = animal;
  const input = Object.assign(unchangedInput(animal), fields);
  return completeAnimal(input, { id, isDemo, createdAt, updatedAt: now }, animal, today);
}

export const judgeLeaving: Judge = async ({ action, date, buyer, salePrice, cause }, animals, context) => {
  const { herd, settings, today } = context;
  const status = LEAVES_AS[action as keyof typeof LEAVES_AS];
  const fields = { status, leftDate: date, buyer, salePrice, saleCurrency: settings.currency, cause };
  const constraintsOf = date < today ? await readConstraints(context, idsOf(animals)) : () => NO_CONSTRAINTS;
  return (animal) => {
    const gone = edited(animal, fields, context);
    const hasLaterCria = herd.offspringOf(animal.id).some((cria) => warnOfDeadParent(cria, gone));
    const laterRecords = hasLaterCria || Boolean(warnOfLeaving(gone, animal, constraintsOf(animal.id)));
    return { doubts: { laterRecords }, effect: () => ({ animals: [gone] }) };
  };
};

export const judgeMove: Judge = async (order, animals, context) => {
  const flock = flockAsInUse(order.flock, context.herd, idsOf(animals));
  return (animal) =>
    animal.flock === flock
      ? 'inFlock'
      : { effect: () => ({ animals: [edited(animal, { flock }, context)] }) };
};

export const judgeTreatment: Judge = async ({ date, note, ...order }, _, context) => {
  const product = nameSpeller(await context.readProducts())(order.product);
  const sameDay = await context.readTreatmentsOn(date);
  const treated = new Set(sameDay.flatMap((each) => (each.product === product ? each.animalId : [])));
  return ({ id: animalId }) =>
    treated.has(animalId)
      ? 'recorded'
      : {
          effect: () => ({
            treatments: [{ id: context.createId(), animalId, date, product, note, isDemo: false }],
          }),
        };
};
