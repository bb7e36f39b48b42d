import { csv } from './csv';
import { breeding, detail, form, history, list, sheet } from './herd';
import { issues } from './issues';
import { terms } from './terms';
import { demo, erase, settings, trouble } from './upkeep';

export const english = {
  ...terms,
  issues,
  csv,
  list,
  form,
  detail,
  history,
  breeding,
  sheet,
  settings,
  demo,
  erase,
  trouble,
};

export type Messages = typeof english;
