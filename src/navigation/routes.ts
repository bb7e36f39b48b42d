import type { Shortlist } from '@/models/shortlists';

/** Each screen's parameters. This file imports no screen, so screens can use it without an import circle. */
export type Routes = {
  /** With parameters, a second list over the report. */
  HerdList: { title?: string; shortlist?: Shortlist; animalIds?: readonly string[] } | undefined;
  AnimalForm: { animalId?: string };
  CriaForm: { damId: string };
  AnimalDetail: { animalId: string };
  Pedigree: { animalId: string };
  FiberForm: { animalId: string; recordId?: string };
  ConditionForm: { animalId: string; recordId?: string };
  TreatmentForm: { animalId: string; recordId: string };
  MatingCheck: { damId: string };
  MatingResult: { damId: string; sireId: string };
  MatingForm: { damId: string; matingId?: string; sireId?: string };
  Breeding: { part: 'toMate' | 'toCheck' | 'due'; flock?: string | null } | undefined;
  /** With dams, only those start ticked. */
  NewPlan: { damIds: string[] } | undefined;
  SavedPlan: undefined;
  Shearing: { flock: string | null } | undefined;
  Report: undefined;
  Import: undefined;
  Backup: undefined;
  Settings: undefined;
};
