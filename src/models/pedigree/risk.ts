export interface Inbreeding {
  /** Wright's coefficient over six generations: the app's main figure. */
  sixGenerations: number;
  allGenerations: number;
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

export type MatingRisk = 'warning' | 'caution' | 'none';

export function matingRisk({ sixGenerations, allGenerations }: Inbreeding): MatingRisk {
  if (asDisplayed(sixGenerations) >= asDisplayed(WARNING_LEVEL)) return 'warning';
  return asDisplayed(allGenerations) >= asDisplayed(WARNING_LEVEL) ? 'caution' : 'none';
}
