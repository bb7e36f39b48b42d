export const TRAITS = ['micron', 'fleeceWeightKg'] as const;
export type Trait = (typeof TRAITS)[number];

export type ByTrait<Value> = Record<Trait, Value>;

/** As shares of a trait's variance. docs/breeding-values.md says where they come from. */
const SHARES: ByTrait<{ heritability: number; repeatability: number }> = {
  micron: { heritability: 0.35, repeatability: 0.55 },
  fleeceWeightKg: { heritability: 0.25, repeatability: 0.45 },
};

/** The residual's variance over each effect's: how strongly that effect is pulled towards nothing. */
export interface Shrinkage {
  inherited: number;
  lasting: number;
  ofClass: number;
}

export function shrinkageOf(trait: Trait): Shrinkage {
  const { heritability, repeatability } = SHARES[trait];
  const residual = 1 - repeatability;
  return {
    inherited: residual / heritability,
    lasting: residual / (repeatability - heritability),
    ofClass: 0.1,
  };
}
