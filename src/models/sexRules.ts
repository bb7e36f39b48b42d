import type { Category, ReproStatus, Sex } from './enums';
import type { Issue } from './issues';

const ONLY_FOR: Partial<Record<Category | ReproStatus, Sex>> = {
  'Adult Male': 'M',
  Herdsire: 'M',
  Wether: 'M',
  ActiveSire: 'M',
  'Adult Female': 'F',
  Bred: 'F',
  Pregnant: 'F',
  Lactating: 'F',
};

export function checkAgainstSex(choice: Category | ReproStatus | null, sex: Sex | null): Issue | undefined {
  const only = choice === null ? undefined : ONLY_FOR[choice];
  return only && sex && only !== sex ? { code: 'onlyForSex', sex: only } : undefined;
}

export function suitsSex(choice: Category | ReproStatus, sex: Sex | null): boolean {
  return !checkAgainstSex(choice, sex);
}
