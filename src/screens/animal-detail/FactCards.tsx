import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card, Fact } from '@/components/ui/Card';
import { useLocale } from '@/hooks/useLocale';
import { animalFacts, type AnimalFact } from '@/i18n/animalFacts';
import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';

export function FactCards({ animal }: { animal: Animal }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const facts = animalFacts(animal, locale, currentDay());
  const always = ({ label, value }: AnimalFact) => <Fact label={label} value={value ?? t.notRecorded} />;
  const ifKnown = (fact: AnimalFact) => fact.value !== null && always(fact);
  return (
    <>
      <Card title={t.detail.facts}>
        {always(facts.birthDate)}
        {ifKnown(facts.birthWeightKg)}
        {ifKnown(facts.leftDate)}
        {always(facts.fiberColor)}
        {always(facts.valueAmount)}
      </Card>
      {animal.notes ? (
        <Card title={t.field.notes}>
          <AppText>{animal.notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
