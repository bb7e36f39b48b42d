// Dates that go against an animal's kin, for the forms and the import alike.
import { canBeMonthsBefore, earliestDayOf } from './birthDates';
import { POSSIBLE_GESTATION } from './breeding/calendar';
import { daysBetween } from './dates';
import { animalLabel } from './earTag';
import { groupBy } from './groups';
import type { Herd } from './herd';
import type { Issue } from './issues';
import { MIN_PARENT_AGE_MONTHS } from './parentRules';
import type { Animal } from './types';

export type FindAnimal = (id: string | null) => Animal | undefined;

/** Embryo transfer and frozen semen make it possible, so it is only a doubt. */
export function warnOfDeadParent(child: Animal, parent: Animal | undefined): Issue | undefined {
  if (parent?.status !== 'Dead' || parent.leftDate === null || child.birthDate === null) return undefined;
  const isTooLate =
    daysBetween(parent.leftDate, earliestDayOf(child.birthDate)) >
    (parent.sex === 'M' ? POSSIBLE_GESTATION.max : 0);
  return isTooLate
    ? {
        code: 'bornAfterDeath',
        child: animalLabel(child),
        parent: animalLabel(parent),
        date: parent.leftDate,
      }
    : undefined;
}

interface Forebear {
  ancestor: Animal;
  generations: number;
}

/** Roughly the first year in which its descendant can have been born. */
const firstYearAfter = ({ ancestor, generations }: Forebear) =>
  daysBetween('2000-01-01', earliestDayOf(ancestor.birthDate!)) / 365.25 + generations;

/** The parent rule sees only two known births. This looks past the parents whose birth is not known. */
function youngAncestorWarner(find: FindAnimal): (animal: Animal) => Issue | undefined {
  const latest = new Map<Animal, Forebear | undefined>();
  const parentsOf = ({ sireId, damId }: Animal) =>
    [find(sireId), find(damId)].filter((parent) => parent !== undefined);
  const isUndated = ({ birthDate }: Animal) => birthDate === null;

  function latestAmong(parents: readonly Animal[]): Forebear | undefined {
    return parents
      .flatMap((parent) =>
        isUndated(parent) ? (latest.get(parent) ?? []) : { ancestor: parent, generations: 0 },
      )
      .map(({ ancestor, generations }) => ({ ancestor, generations: generations + 1 }))
      .sort((a, b) => firstYearAfter(b) - firstYearAfter(a))[0];
  }

  return (animal) => {
    if (
      animal.birthDate === null ||
      (find(animal.sireId)?.birthDate !== null && find(animal.damId)?.birthDate !== null)
    )
      return undefined;
    const undated = parentsOf(animal).filter(isUndated);
    // Its own stack, not recursion: a line can be thousands of generations deep.
    for (const stack = [...undated]; stack.length > 0;) {
      const top = stack[stack.length - 1];
      if (!latest.has(top)) latest.set(top, undefined);
      const next = parentsOf(top).find((parent) => isUndated(parent) && !latest.has(parent));
      if (next) stack.push(next);
      else latest.set(stack.pop()!, latestAmong(parentsOf(top)));
    }
    const found = latestAmong(undated);
    return found &&
      !canBeMonthsBefore(
        found.ancestor.birthDate!,
        animal.birthDate,
        found.generations * MIN_PARENT_AGE_MONTHS,
      )
      ? { code: 'ancestorTooYoung', ancestor: animalLabel(found.ancestor), descendant: animalLabel(animal) }
      : undefined;
  };
}

const isDatedAlike = (a: Animal, b: Animal) =>
  a.birthDate === b.birthDate &&
  a.sireId === b.sireId &&
  a.damId === b.damId &&
  a.status === b.status &&
  a.leftDate === b.leftDate;

function birthWarner(find: FindAnimal): (animal: Animal) => Issue[] {
  const warnOfAncestor = youngAncestorWarner(find);
  return (animal) =>
    [
      warnOfDeadParent(animal, find(animal.damId)),
      warnOfDeadParent(animal, find(animal.sireId)),
      warnOfAncestor(animal),
    ].filter((issue) => issue !== undefined);
}

/** What a new or edited animal puts at odds, for itself or below it. `find` gives the animals as they would be saved. */
export function kinWarner(herd: Herd, find: FindAnimal): (animal: Animal) => Issue[] {
  const [before, after] = [(id: string | null) => herd.get(id), find].map(birthWarner);
  // Shared, so that a file of many edits walks each line once.
  const passed = new Set<Animal>();
  return (animal) => {
    const stored = herd.get(animal.id);
    if (!stored) return after(animal);
    if (isDatedAlike(stored, animal)) return [];
    const line = [...herd.offspringOf(animal.id)];
    for (const each of line) {
      if (each.birthDate === null && !passed.has(each)) line.push(...herd.offspringOf(each.id));
      passed.add(each);
    }
    line.unshift(stored);
    const settled = new Set(line.flatMap(before).map((issue) => JSON.stringify(issue)));
    const fresh = line
      .flatMap(({ id }) => after(find(id)!))
      .filter((issue) => !settled.has(JSON.stringify(issue)));
    // One wrong date can be at odds with a hundred offspring, and one question is enough for it.
    return [...groupBy(fresh, ({ code }) => code).values()].map(([first]) => first);
  };
}
