import { animalFacts, factsIn, type FactName } from '@/i18n/animalFacts';
import { measureLabel } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import { describeAwaited, describeDue } from '@/i18n/matingNotes';
import { describeAgainstHerd, describeEvidence } from '@/i18n/passedOnNotes';
import { describeAncestor, describeCompleteness } from '@/i18n/pedigreeNotes';
import { endsReproduction } from '@/models/animalRules';
import type { DamHistory } from '@/models/breeding/damHistory';
import { sireState } from '@/models/breeding/sireState';
import { isLongOverdue } from '@/models/breeding/workPlaces';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import { dayNumber } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { FIBER_MEASURES } from '@/models/enums';
import { finenessOf } from '@/models/fineness';
import type { Herd } from '@/models/herd';
import { decimalsToShow } from '@/models/numbers';
import { figuresDiffer } from '@/models/pedigree/risk';
import { recordOf } from '@/models/recordOf';
import type { Animal, CalendarDay, ConditionEntry, FiberRecord, Mating, Preferences } from '@/models/types';
import { shownMeasure } from '@/models/units';
import { ancestorTree, type TreeNode } from '@/selectors/ancestorTree';
import { datedNewestFirst, fiberNewestFirst } from '@/selectors/history';

import { markup, unbroken, type Html } from './html';
import { printedPage } from './printedPage';

const GENERATIONS = 3;
const BLANK = '–';

export interface AnimalPdfSource {
  animal: Animal;
  herd: Herd;
  conditionEntries: readonly ConditionEntry[];
  fiberRecords: readonly FiberRecord[];
  /** Undefined for a male. */
  history: DamHistory | undefined;
  /** Those that name it. */
  matings: readonly Mating[];
  passedOn: PassedOn | undefined;
  settings: Preferences;
  today: CalendarDay;
  locale: Locale;
}

/** The sheet goes to buyers, so the owner's prices, notes and own arrangements stay off it. */
const LAYOUT: Record<FactName, 'title' | 'fact' | 'off'> = {
  earTag: 'title',
  name: 'title',
  breed: 'fact',
  sex: 'fact',
  birthDate: 'fact',
  age: 'fact',
  birthWeightKg: 'fact',
  fiberColor: 'fact',
  category: 'fact',
  status: 'fact',
  leftDate: 'fact',
  reproStatus: 'fact',
  bredDate: 'fact',
  formerTags: 'fact',
  flock: 'off',
  arrivalDate: 'off',
  buyer: 'off',
  salePrice: 'off',
  cause: 'off',
  valueAmount: 'off',
  notes: 'off',
  isAncestorOnly: 'off',
};

function facts({ animal, history, matings, conditionEntries, today, locale }: AnimalPdfSource): Html {
  const { t, format } = locale;
  const all = animalFacts(animal, locale, today, history ?? sireState(animal, matings, today));
  all.birthDate.value ??= BLANK;
  all.fiberColor.value ??= BLANK;
  if (endsReproduction(animal.status)) all.reproStatus.value = null;
  const [latest] = datedNewestFirst(conditionEntries, today);
  const condition = {
    label: t.history.condition,
    value: latest ? t.history.scoreOn(format.number(latest.score), format.day(latest.date)) : null,
  };
  const shown = [...factsIn(LAYOUT, 'fact').map((name) => all[name]), condition].map(({ label, value }) =>
    value ? markup`<div><dt>${label}</dt><dd>${unbroken(value)}</dd></div>` : null,
  );
  return markup`<dl class="facts">${shown}</dl>`;
}

/** Also once she is sold, since the buyer gets the pregnancy with her. */
function pregnancy({ animal, history, herd, today, locale }: AnimalPdfSource): Html[] {
  const awaited = history && animal.status !== 'Dead' ? history.awaited : [];
  return awaited
    .filter((span) => !isLongOverdue(span, dayNumber(today)))
    .map(
      (span) =>
        markup`<p class="key">${unbroken(describeAwaited(span, history!, herd, locale))}. <b>${describeDue(span, locale)}</b></p>`,
    );
}

function branch(node: TreeNode, locale: Locale): Html {
  const { animal, isRepeated, parents } = node;
  const { t } = locale;
  const note = describeAncestor(node, t);
  const kind = animal ? (isRepeated ? 'repeated' : '') : 'unknown';
  // A line ends where neither parent is known.
  const above = (parents.some((parent) => parent.animal) ? parents : []).map((parent) =>
    branch(parent, locale),
  );
  return markup`<div class="branch">
    <div class="box ${kind}"><span class="note">${note}</span><b>${animal ? animalLabel(animal) : t.unknown}</b></div>
    ${above.length > 0 && markup`<div class="stub"></div><div class="parents">${above}</div>`}
  </div>`;
}

/** How many generations have a known animal. */
const depthOf = (nodes: readonly TreeNode[]): number =>
  Math.max(0, ...nodes.map(({ animal, parents }) => (animal ? 1 + depthOf(parents) : 0)));

function pedigree({ animal, herd, locale }: AnimalPdfSource): Html | false {
  const { title, generation, repeated, repeatedKey } = locale.t.pedigree;
  const { parents, hasRepeats } = ancestorTree(herd, animal, GENERATIONS);
  if (depthOf(parents) === 0) return false;
  const headings = generation
    .slice(0, GENERATIONS)
    .map((name, index) => markup`<span>${index < depthOf(parents) && name}</span>`);
  return markup`<section class="whole">
    <h2>${title}</h2>
    <div class="generations note">${headings}</div>
    ${parents.map((parent) => branch(parent, locale))}
    ${hasRepeats && markup`<p class="note key">${repeated}: ${repeatedKey}</p>`}
  </section>`;
}

function inbreeding({ animal, herd, locale: { t, format } }: AnimalPdfSource): Html {
  const figures = herd.pedigree.ofPair(animal.sireId, animal.damId);
  const allGenerations = t.breeding.allGenerations(format.percent(figures.allGenerations));
  return markup`<section class="whole">
    <h2>${t.breeding.inbreeding}</h2>
    <div class="inbreeding">
      <p class="figure">${format.percent(figures.sixGenerations)}</p>
      <div>
        <p>${t.breeding.sixGenerations}${figuresDiffer(figures) && markup` · <b>${allGenerations}</b>`}</p>
        <p class="note">${describeCompleteness(herd.pedigree.completeness(animal.sireId, animal.damId), t)}</p>
        <p class="note">${t.pdf.source}</p>
      </div>
    </div>
  </section>`;
}

function passesOn({ animal, herd, passedOn, settings, locale }: AnimalPdfSource): Html | false {
  const { t } = locale;
  const figure = passedOn?.of(animal);
  const born = herd.offspringOf(animal.id).length;
  const offspring = born > 0 && markup`<p>${t.detail.offspringCount(born)}.</p>`;
  if (!figure)
    return offspring && markup`<section class="whole"><h2>${t.detail.offspring}</h2>${offspring}</section>`;
  return markup`<section class="whole">
<h2>${t.passedOn.title}</h2>
<p><b>${describeAgainstHerd(figure, settings.fleeceUnit, locale)}.</b></p>
<p class="note">${describeEvidence(passedOn!.evidenceOf(animal), t)}. ${t.passedOn.onlyHere}</p>
${offspring}
</section>`;
}

function fiber({
  fiberRecords,
  today,
  settings: { fleeceUnit },
  locale: { t, format },
}: AnimalPdfSource): Html | false {
  if (fiberRecords.length === 0) return false;
  const measures = FIBER_MEASURES.filter((measure) =>
    fiberRecords.some((record) => record[measure] !== null),
  );
  const hasClass = measures.includes('micron');
  const decimals = recordOf(FIBER_MEASURES, (measure) =>
    decimalsToShow(fiberRecords.map((record) => shownMeasure(record, measure, fleeceUnit))),
  );
  const rows = fiberNewestFirst(fiberRecords, today).map((record) => {
    const cells = measures.map((measure) => {
      const value = shownMeasure(record, measure, fleeceUnit);
      return markup`<td>${value === null ? BLANK : format.fixed(value, decimals[measure])}</td>`;
    });
    return markup`<tr><td>${format.day(record.shearDate)}</td>${cells}${hasClass && markup`<td>${record.micron === null ? BLANK : finenessOf(record.micron)}</td>`}</tr>`;
  });
  const headings = [
    t.field.shearDate,
    ...measures.map((measure) => measureLabel(measure, fleeceUnit, t)),
    ...(hasClass ? [t.history.fineness] : []),
  ];
  const table = markup`<table class="data">
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
  return markup`<h2>${t.history.fiber}</h2>${table}`;
}

/** The A4 sheet as a page to print, with its file name. A tag holds only letters, digits and hyphens. */
export function animalPdf(source: AnimalPdfSource): { name: string; html: string } {
  const { animal, locale } = source;
  const html = printedPage(source, {
    title: locale.t.pdf.title,
    subject: animalLabel(animal),
    fileName: animal.earTag,
    body: markup`<h1>${animalLabel(animal)}</h1>${[facts(source), pregnancy(source), pedigree(source), inbreeding(source), passesOn(source), fiber(source)]}`,
  });
  return { name: `${animal.earTag}.pdf`, html };
}
