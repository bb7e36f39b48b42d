import { backup, workbook } from './backup';
import { breeding } from './breeding';
import { csv } from './csv';
import { csvIssues } from './csvIssues';
import { erase } from './erase';
import { errors } from './errors';
import { group } from './group';
import { detail, form, history, list, pdf } from './herd';
import { issues } from './issues';
import { mating, plan } from './mating';
import { passedOn } from './passedOn';
import { pedigree } from './pedigree';
import { report } from './report';
import { demo, settings } from './settings';
import { shearing } from './shearing';
import { terms } from './terms';
import { undo } from './undo';

export const english = {
  ...terms,
  issues,
  csv,
  csvIssues,
  backup,
  workbook,
  mating,
  plan,
  shearing,
  report,
  passedOn,
  group,
  undo,
  list,
  form,
  detail,
  history,
  breeding,
  pedigree,
  pdf,
  settings,
  demo,
  erase,
  errors,
};

export type Messages = typeof english;
