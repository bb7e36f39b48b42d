import type { Currency } from '@/models/enums';
import type { Refusal } from '@/models/importIssues';
import { singleLine, wordKey } from '@/models/text';

import { signPattern } from './currencySigns';

export const TEMPLATE_COLUMNS = [
  'ear_tag',
  'name',
  'breed',
  'sex',
  'fiber_color',
  'birth_date',
  'status',
  'category',
  'sire_tag',
  'dam_tag',
  'repro_status',
  'value',
] as const;
const REQUIRED_COLUMNS = ['ear_tag', 'breed', 'sex'] as const;

export type Column = (typeof TEMPLATE_COLUMNS)[number] | 'notes';

const tagOf = (parent: string, of: string) =>
  ['arete', 'N° arete', 'código'].flatMap((tag) => [
    `${tag} ${parent}`,
    `${tag} ${of} ${parent}`,
    `${tag} de ${parent}`,
  ]);
const numbered = ['N°', 'No.', 'Nro.', 'Núm.', 'Número'].flatMap((number) => [
  `${number} arete`,
  `${number} de arete`,
]);

/** Other names for each column. Of two columns for one field, the earlier name wins. */
const OTHER_NAMES: Record<Column, readonly string[]> = {
  ear_tag: ['arete', ...numbered, 'código', 'tag', 'caravana'],
  name: ['nombre'],
  breed: ['raza'],
  sex: ['sexo'],
  fiber_color: ['color', 'color de fibra', 'color fibra', 'color de vellón', 'fibre colour', 'colour'],
  birth_date: [
    'fecha de nacimiento',
    'fecha nacimiento',
    'F. Nac.',
    'fecha nac.',
    'fecha de nac.',
    'F. nacimiento',
    'F. de nacimiento',
    'nacimiento',
    'date of birth',
    'DOB',
  ],
  status: ['estado', 'situación'],
  category: ['categoría', 'clase'],
  sire_tag: ['sire', 'padre', ...tagOf('padre', 'del'), 'padrillo', 'father'],
  dam_tag: ['dam', 'madre', ...tagOf('madre', 'de la'), 'mother'],
  repro_status: ['estado reproductivo', 'reproductive status'],
  value: ['valor', 'precio', 'price'],
  notes: ['observaciones', 'notas', 'observación', 'obs.'],
};

const KNOWN_HEADINGS = new Map(
  Object.entries(OTHER_NAMES).flatMap(([column, names]) =>
    [column, ...names].map((name, rank) => [wordKey(name), { column: column as Column, rank }] as const),
  ),
);

const MAX_HEADING_LENGTH = 80;
const WITH_REMARK = /^([^(]*)\(([^)]*)\)$/;
/** Ranks "Madre (arete)" just below "Madre". */
const REMARK_RANK = 0.5;

function recognize(heading: string, currency: Currency): { column: Column; rank: number } | undefined {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return undefined;
  const plain = KNOWN_HEADINGS.get(wordKey(heading));
  if (plain) return plain;

  // "Sexo (M/H)" is the sex, but "Valor (USD)" and "Madre (raza)" are not the value and the dam.
  const ownSign = signPattern(currency);
  const withoutSign = KNOWN_HEADINGS.get(wordKey(heading.replace(/[()]/g, '').trim().replace(ownSign, '')));
  if (withoutSign?.column === 'value') return { column: 'value', rank: withoutSign.rank + REMARK_RANK };
  const [, name = '', remark = ''] = WITH_REMARK.exec(heading) ?? [];
  const known = KNOWN_HEADINGS.get(wordKey(name));
  if (!known || known.column === 'value') return undefined;
  const remarked = recognize(remark, currency);
  if (remarked && remarked.column !== 'ear_tag') return undefined;
  return { column: known.column, rank: known.rank + REMARK_RANK };
}

export interface Header {
  headings: string[];
  /** Where each column that the file has stands. */
  positions: Partial<Record<Column, number>>;
  /** Why this row can't be the file's header. */
  refusal?: Refusal;
}

export function readHeader(cells: readonly string[], currency: Currency): Header {
  const headings = cells.map((cell) => singleLine(cell.trim()));
  const positions: Header['positions'] = {};
  const ranks: Partial<Record<Column, number>> = {};
  const seen = new Set<string>();
  let repeated: string | undefined;
  headings.forEach((heading, position) => {
    const known = recognize(heading, currency);
    if (!known) return;
    if (seen.has(wordKey(heading))) repeated ??= heading;
    seen.add(wordKey(heading));
    if (known.rank >= (ranks[known.column] ?? Infinity)) return;
    ranks[known.column] = known.rank;
    positions[known.column] = position;
  });
  // Beside both "Código" and "Arete", "Código padre" holds codes, which would match other animals' tags.
  const isCode = (heading = '') => wordKey(heading).includes('codigo');
  const hasCodes = headings.some(
    (heading) => isCode(heading) && recognize(heading, currency)?.column === 'ear_tag',
  );
  if (hasCodes && !isCode(headings[positions.ear_tag!])) {
    for (const column of ['sire_tag', 'dam_tag'] as const)
      if (isCode(headings[positions[column]!])) delete positions[column];
  }
  const columns = REQUIRED_COLUMNS.filter((column) => positions[column] === undefined);
  if (columns.length > 0) return { headings, positions, refusal: { code: 'missingColumns', columns } };
  return {
    headings,
    positions,
    refusal: repeated ? { code: 'repeatedColumn', heading: repeated } : undefined,
  };
}
