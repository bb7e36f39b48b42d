import type { Locale } from '@/i18n/locale';
import { describeAncestor, describeCompleteness } from '@/i18n/pedigreeNotes';
import { animalLabel } from '@/models/earTag';
import { FIBER_MEASURES } from '@/models/enums';
import type { Herd } from '@/models/herd';
import { figuresDiffer } from '@/models/pedigree/risk';
import type { Animal, CalendarDay, History } from '@/models/types';
import { ancestorTree, type TreeNode } from '@/selectors/ancestorTree';
import { conditionNewestFirst, fiberNewestFirst } from '@/selectors/history';

import { markup, type Html } from './html';
import { SHEET_STYLE } from './sheetStyle';

const GENERATIONS = 3;
const BLANK = '–';

export interface SheetSource {
  animal: Animal;
  herd: Herd;
  history: History;
  farmName: string | null;
  today: CalendarDay;
  locale: Locale;
}

/** The sheet goes to buyers, so the owner's value and notes stay off it. */
function facts({ animal, history, today, locale }: SheetSource): Html {
  const { t, format } = locale;
  const [condition] = conditionNewestFirst(history);
  const rows: [label: string, value: string | null | undefined][] = [
    [t.field.breed, animal.breed],
    [t.field.sex, t.sex[animal.sex]],
    [t.field.birthDate, animal.birthDate ? format.day(animal.birthDate) : BLANK],
    [t.field.age, locale.ageOf(animal, today)],
    [t.field.fiberColor, locale.color(animal.fiberColor) || BLANK],
    [t.field.category, t.category[animal.category]],
    [t.field.status, t.status[animal.status]],
    [t.field.reproStatus, t.reproStatus[animal.reproStatus]],
    [t.field.bredDate, animal.bredDate && format.day(animal.bredDate)],
    [
      t.history.condition,
      condition && t.history.scoreOn(format.number(condition.score), format.day(condition.date)),
    ],
  ];
  const shown = rows.map(([label, value]) =>
    value ? markup`<div><dt>${label}</dt><dd>${value}</dd></div>` : null,
  );
  return markup`<dl class="facts">${shown}</dl>`;
}

function branch(node: TreeNode, locale: Locale): Html {
  const { animal, isRepeated, parents } = node;
  const { t } = locale;
  const note = describeAncestor(node, t);
  const kind = animal ? (isRepeated ? 'repeated' : '') : 'unknown';
  const above = parents.map((parent) => branch(parent, locale));
  return markup`<div class="branch">
    <div class="box ${kind}"><span class="note">${note}</span><b>${animal ? animalLabel(animal) : t.unknown}</b></div>
    ${above.length > 0 && markup`<div class="stub"></div><div class="parents">${above}</div>`}
  </div>`;
}

function pedigree({ animal, herd, locale }: SheetSource): Html {
  const { title, generation } = locale.t.pedigree;
  const headings = generation.map((name) => markup`<span>${name}</span>`);
  return markup`<section class="whole">
    <h2>${title}</h2>
    <div class="generations note">${headings}</div>
    ${ancestorTree(herd, animal, GENERATIONS).parents.map((parent) => branch(parent, locale))}
  </section>`;
}

function inbreeding({ animal, herd, locale: { t, format } }: SheetSource): Html {
  const figures = herd.pedigree.inbreedingOf(animal.id);
  const allGenerations = t.breeding.allGenerations(format.percent(figures.allGenerations));
  return markup`<section class="whole">
    <h2>${t.breeding.inbreeding}</h2>
    <div class="inbreeding">
      <p class="figure">${format.percent(figures.sixGenerations)}</p>
      <div>
        <p>${t.breeding.sixGenerations}${figuresDiffer(figures) && markup` · <b>${allGenerations}</b>`}</p>
        <p class="note">${describeCompleteness(herd.pedigree.completeness(animal.sireId, animal.damId), t)}</p>
      </div>
    </div>
  </section>`;
}

function fiber({ history, locale: { t, format } }: SheetSource): Html {
  const rows = fiberNewestFirst(history).map((record) => {
    const values = FIBER_MEASURES.map((measure) => record[measure]);
    const cells = values.map((value) => markup`<td>${value === null ? BLANK : format.number(value)}</td>`);
    return markup`<tr><td>${format.day(record.shearDate)}</td>${cells}</tr>`;
  });
  const headings = [t.field.shearDate, ...FIBER_MEASURES.map((measure) => t.measure[measure])];
  const table = markup`<table>
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
  return markup`<h2>${t.history.fiber}</h2>${rows.length > 0 ? table : markup`<p>${t.history.noFiber}</p>`}`;
}

/** The A4 sheet as a page to print, with its file name. A tag holds only letters, digits and hyphens. */
export function animalSheet(source: SheetSource): { name: string; html: string } {
  const { animal, farmName, today, locale } = source;
  const { t, format } = locale;
  const page = markup`<!DOCTYPE html>
<html lang="${locale.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${animal.earTag}</title>
  <style>${SHEET_STYLE}</style>
</head>
<body>
  <header>
    <p class="farm">${farmName ?? t.sheet.title}</p>
    <p class="issued">${farmName !== null && markup`${t.sheet.title}<br>`}${t.sheet.issued(format.day(today))}</p>
  </header>
  <h1>${animalLabel(animal)}</h1>
  ${[facts(source), pedigree(source), inbreeding(source), fiber(source)]}
  <footer>${t.sheet.footer}</footer>
</body>
</html>`;
  return { name: `${animal.earTag}.pdf`, html: page.markup };
}
