/** Each screen's parameters. This file imports nothing, so screens can use it without an import circle. */
export type Routes = {
  HerdList: undefined;
  AnimalForm: { animalId?: string };
  AnimalDetail: { animalId: string };
  Pedigree: { animalId: string };
  FiberForm: { animalId: string; recordId?: string };
  ConditionForm: { animalId: string; recordId?: string };
  MatingCheck: { damId: string };
  MatingResult: { damId: string; sireId: string };
  Import: undefined;
  Backup: undefined;
  Settings: undefined;
};
