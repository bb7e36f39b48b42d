export interface Inbreeding {
  /** Wright's coefficient over six generations: the app's main figure. */
  sixGenerations: number;
  allGenerations: number;
}

/** The same for several animals. */
export type Figures = { [Kind in keyof Inbreeding]: ArrayLike<number> };

export function inbreedingAt({ sixGenerations, allGenerations }: Figures, index: number): Inbreeding {
  return { sixGenerations: sixGenerations[index], allGenerations: allGenerations[index] };
}

/** First cousins' offspring. */
export const WARNING_LEVEL = 0.0625;

/** A coefficient as displayed, in hundredths of a percent. Decisions use this, so they agree with the screen. */
export function asDisplayed(coefficient: number): number {
  return Math.round(coefficient * 10_000);
}

export function figuresDiffer({ sixGenerations, allGenerations }: Inbreeding): boolean {
  return asDisplayed(sixGenerations) !== asDisplayed(allGenerations);
}

const DISPLAYED_WARNING_LEVEL = asDisplayed(WARNING_LEVEL);

export function isAtWarningLevel(coefficient: number): boolean {
  return asDisplayed(coefficient) >= DISPLAYED_WARNING_LEVEL;
}

export type MatingRisk = 'warning' | 'caution' | 'none';

export function matingRisk({ sixGenerations, allGenerations }: Inbreeding): MatingRisk {
  if (isAtWarningLevel(sixGenerations)) return 'warning';
  return isAtWarningLevel(allGenerations) ? 'caution' : 'none';
}
