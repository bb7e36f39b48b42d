import { english } from '@/i18n/en';
import { spanish } from '@/i18n/es';
import { columnLabels } from '@/i18n/labels';
import type { Currency } from '@/models/enums';
import type { Column } from '@/models/importColumns';
import { memoize } from '@/models/memoize';
import { fold, wordKey } from '@/models/text';

import { hasCurrencySign, signPattern } from './cells/currencySigns';
import { factorOf, hasUnits } from './cells/unitNames';
import { HARMLESS_REMARKS, HEADING_NAMES, namesIn, PASSED_OVER, type OtherNames } from './headingNames';

export interface KnownHeading {
  /** Null for a column that is passed over. */
  column: Column | null;
  /** Lowest wins. */
  rank: number;
  unit?: string;
}

const MAX_HEADING_LENGTH = 80;
const WITH_REMARK = /^([^(]*)\(([^)]*)\)$/;
const NUMBER_SIGN = /^(n[°º]|n\.º|no\.|nro\.?|num\.?|numero)\s*(de )?(?=\p{L}{2})/u;
const UNIT_AT_END = /[\s([_]+([a-z]+|[µμ]m?)\.?[)\]]?$|[\s([]*(%)[)\]]?$/;
/** Ranks "Madre (arete)" just below "Madre". */
const REMARK_RANK = 0.5;

function headingKey(heading: string): string {
  return wordKey(
    fold(heading)
      .replace('fibre', 'fiber')
      .replace(/(?<=\S) (de la|del|de) (?=\S)/g, ' '),
  );
}

const knownHeadings = memoize<void, Map<string, KnownHeading>>(() => {
  const known = new Map<string, KnownHeading>();
  const computed = [english, spanish].flatMap(({ workbook }) => [
    workbook.sixGenerations,
    workbook.allGenerations,
  ]);
  for (const name of [...namesIn(PASSED_OVER), ...computed])
    known.set(headingKey(name), { column: null, rank: 0 });
  const labels = [spanish, english].map(columnLabels);
  for (const [column, others] of Object.entries(HEADING_NAMES) as [Column, OtherNames][]) {
    [column, ...labels.map((label) => label[column]), ...others.flatMap(namesIn)].forEach((name, rank) => {
      if (!known.has(headingKey(name))) known.set(headingKey(name), { column, rank });
    });
  }
  return known;
});

const lookUp = (name: string) => knownHeadings().get(headingKey(name));
const below = (known: KnownHeading, unit?: string): KnownHeading => ({
  ...known,
  rank: known.rank + REMARK_RANK,
  unit,
});
const isAmount = ({ column }: KnownHeading) => column === 'value' || column === 'sale_price';
export const isParent = ({ column }: KnownHeading) =>
  column === 'sire_tag' || column === 'dam_tag' || column === 'genetic_dam';

/** "Sexo (M/H)" is the sex, but "Valor (USD)", "Madre (raza)" and "Dam (recipient)" are not the value and the dam. */
function withRemark(name: string, remark: string, currency: Currency): KnownHeading | undefined {
  const known = recognizeHeading(name.trim(), currency);
  const remarked = recognizeHeading(remark, currency)?.column;
  // A lab spells a measure out, and adds its short name.
  if (known && remarked === known.column) return below(known, known.unit);
  if (!known?.column || isAmount(known) || hasUnits(known.column)) return undefined;
  if (!isParent(known)) return remarked && remarked !== 'ear_tag' ? undefined : below(known);
  const isHarmless =
    remarked === 'ear_tag' || namesIn(HARMLESS_REMARKS).map(wordKey).includes(wordKey(remark));
  return isHarmless ? below(known) : lookUp(`${remark} ${name}`);
}

export function recognizeHeading(heading: string, currency: Currency): KnownHeading | undefined {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return undefined;
  // Looking up drops symbols, and "Valor ($)" and "DE (%)" are not the value and the standard deviation.
  const plain = /[$€£¥%]/.test(heading) ? undefined : lookUp(heading);
  if (plain) return plain;

  const folded = fold(heading);
  const numbered = NUMBER_SIGN.test(folded)
    ? recognizeHeading(folded.replace(NUMBER_SIGN, ''), currency)
    : undefined;
  if (numbered && (numbered.column === 'ear_tag' || isParent(numbered))) return below(numbered);

  const unit = UNIT_AT_END.exec(folded);
  const measured = unit ? recognizeHeading(folded.slice(0, unit.index), currency) : undefined;
  if (measured?.column === null && /^(%|[µμu]m?|anos|meses|years|months)$/.test(unit![1] ?? unit![2]))
    return measured;
  if (measured && factorOf(measured.column!, unit![1] ?? unit![2]))
    return below(measured, unit![1] ?? unit![2]);

  const withoutSign = heading.replace(/[()]/g, '').trim().replace(signPattern(currency), '');
  const priced = hasCurrencySign(withoutSign) ? undefined : lookUp(withoutSign);
  if (priced && isAmount(priced)) return below(priced);

  const [, name, remark] = WITH_REMARK.exec(heading) ?? [];
  return name ? withRemark(name, remark, currency) : undefined;
}
