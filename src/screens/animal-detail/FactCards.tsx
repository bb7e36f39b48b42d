import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card, Fact } from '@/components/ui/Card';
import { useLocale } from '@/hooks/useLocale';
import { animalFacts, factsIn, type FactName } from '@/i18n/animalFacts';
import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';

/** Where the animal's screen shows each fact. The last two places are this card. */
const LAYOUT: Record<FactName, 'header' | 'reproduction' | 'notes' | 'always' | 'ifKnown'> = {
  earTag: 'header',
  name: 'header',
  breed: 'header',
  sex: 'header',
  age: 'header',
  status: 'header',
  isAncestorOnly: 'header',
  category: 'header',
  flock: 'header',
  reproStatus: 'reproduction',
  bredDate: 'reproduction',
  formerTags: 'ifKnown',
  birthDate: 'always',
  birthWeightKg: 'ifKnown',
  arrivalDate: 'ifKnown',
  leftDate: 'header',
  cause: 'header',
  buyer: 'header',
  salePrice: 'header',
  fiberColor: 'always',
  valueAmount: 'always',
  notes: 'notes',
};

export function FactCards({ animal }: { animal: Animal }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const facts = animalFacts(animal, locale, currentDay());
  return (
    <>
      <Card title={t.detail.facts}>
        {factsIn(LAYOUT, 'always', 'ifKnown')
          .filter((name) => facts[name].value !== null || LAYOUT[name] === 'always')
          .map((name) => (
            <Fact key={name} label={facts[name].label} value={facts[name].value ?? t.notRecorded} />
          ))}
      </Card>
      {animal.notes ? (
        <Card title={t.field.notes}>
          <AppText>{animal.notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
