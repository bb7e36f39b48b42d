import fc from 'fast-check';

export const TODAY = '2026-06-15';

/** A valid adult female whose id is its tag. */
export function anAnimal(earTag, fields = {}) {
  return {
    id: earTag,
    earTag,
    formerTags: null,
    name: null,
    breed: 'Huacaya',
    sex: 'F',
    fiberColor: '',
    birthDate: null,
    birthWeightKg: null,
    flock: null,
    arrivalDate: null,
    status: 'Active',
    leftDate: null,
    buyer: null,
    salePrice: null,
    saleCurrency: null,
    cause: null,
    category: null,
    sireId: null,
    damId: null,
    maleStatus: null,
    valueAmount: null,
    valueCurrency: 'PEN',
    notes: null,
    isAncestorOnly: false,
    isDemo: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

export const male = (earTag, sireId = null, damId = null, fields = {}) =>
  anAnimal(earTag, { sex: 'M', sireId, damId, ...fields });

export const female = (earTag, sireId = null, damId = null, fields = {}) =>
  anAnimal(earTag, { sireId, damId, ...fields });

/** The part of an animal that a form gives. */
export function inputOf({ id, isDemo, createdAt, updatedAt, maleStatus, ...input }) {
  return { reproStatus: maleStatus, bredDate: null, ...input };
}

/** Small, tightly inbred herds, parents first, with gaps and overlapping generations. */
export const tangledHerds = (maxLength) =>
  fc
    .array(fc.tuple(fc.boolean(), fc.nat(5), fc.nat(5)), { minLength: 2, maxLength, size: 'max' })
    .map((picks) => {
      const animals = [];
      const recent = (sex, back) => animals.filter((animal) => animal.sex === sex).at(-1 - back)?.id ?? null;
      for (const [index, [isMale, sire, dam]] of picks.entries()) {
        const parents = [sire === 5 ? null : recent('M', sire), dam === 5 ? null : recent('F', dam)];
        animals.push((isMale ? male : female)(`T-${index}`, ...parents));
      }
      return animals;
    });
