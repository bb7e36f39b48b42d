import type { Locale } from '@/i18n/locale';
import { roundTo } from '@/models/units';
import { fonts, palette } from '@/theme';

export const PLOT_SIZE = { width: 260, height: 160 };
const FRAME = { left: 40, right: 240, top: 26, bottom: 136 };
const FONT_SIZE = 14;
const MOST_TICKS = 4;
/** So that a tenth of a micron does not look like a leap. */
const LEAST_MICRONS = 2;

export interface PlotPoint {
  /** A whole number is the middle of that year. */
  year: number;
  micron: number;
}

const stepFor = (span: number): number =>
  [1, 2, 5, 10, 20, 50].find((step) => span <= step * MOST_TICKS) ?? 100;

const multiplesOf = (step: number, from: number, to: number): number[] =>
  Array.from(
    { length: Math.floor(to / step) - Math.ceil(from / step) + 1 },
    (_, index) => (Math.ceil(from / step) + index) * step,
  );

/**
 * Microns over the years as SVG, for the screen and the PDF. It holds no typed text, since the screen's parser decodes
 * no entities. `points` are oldest first.
 */
export function yearPlot(points: readonly PlotPoint[]): string {
  const microns = points.map(({ micron }) => micron);
  const [lowest, highest] = [Math.min(...microns), Math.max(...microns)];
  const spare = Math.max(0, LEAST_MICRONS - (highest - lowest)) / 2;
  const step = stepFor(highest - lowest);
  const [low, high] = [
    Math.floor((lowest - spare) / step) * step,
    Math.ceil((highest + spare) / step) * step,
  ];
  const ends = [points[0].year, points[points.length - 1].year].flatMap((year) => [year, Math.round(year)]);
  const [first, last] = [Math.min(...ends), Math.max(...ends)];

  const along = (share: number, from: number, to: number) => (from + share * (to - from)).toFixed(1);
  const x = (year: number) =>
    along(last > first ? (year - first) / (last - first) : 0.5, FRAME.left + 8, FRAME.right);
  const y = (micron: number) => along((micron - low) / (high - low), FRAME.bottom, FRAME.top);
  const text = (at: number | string, line: number | string, anchor: string, words: string) =>
    `<text x="${at}" y="${line}" text-anchor="${anchor}" fill="${palette.secondaryText}" font-size="${FONT_SIZE}" font-family="${fonts.regular}, Inter, Roboto, sans-serif">${words}</text>`;

  const scale = multiplesOf(step, low, high).map(
    (micron) =>
      `<path d="M${FRAME.left} ${y(micron)}H${FRAME.right + 8}" stroke="${micron === 0 ? palette.border : palette.hairline}"/>` +
      text(FRAME.left - 6, Number(y(micron)) + 5, 'end', String(micron).replace('-', '−')),
  );
  const yearStep = stepFor(last - first);
  const years = multiplesOf(yearStep, first, last).map((year) =>
    text(x(year), PLOT_SIZE.height - 3, 'middle', String(year)),
  );
  const line = points.map(({ year, micron }) => `${x(year)},${y(micron)}`).join(' ');
  const dots = points.map(
    ({ year, micron }) => `<circle cx="${x(year)}" cy="${y(micron)}" r="4" fill="${palette.action}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PLOT_SIZE.width} ${PLOT_SIZE.height}">`,
    text(FRAME.left - 6, 12, 'end', 'µm'),
    ...scale,
    ...years,
    `<polyline points="${line}" fill="none" stroke="${palette.action}" stroke-width="2"/>`,
    ...dots,
    '</svg>',
  ].join('');
}

/** The first and the last point in words, for under the plot and for a screen reader. */
export function describeEnds(points: readonly PlotPoint[], { format }: Locale): string[] {
  return [...new Set([points[0], points[points.length - 1]])].map(
    ({ year, micron }) => `${Math.round(year)}: ${format.micron(roundTo(micron, 1)).replace('-', '−')}`,
  );
}
