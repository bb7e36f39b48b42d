import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card, Fact } from '@/components/ui/Card';
import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';

export function FactCards({ animal }: { animal: Animal }): ReactElement {
  const { t, format, color } = useLocale();
  const { birthDate, bredDate, valueAmount, notes } = animal;
  return (
    <>
      <Card title={t.detail.reproduction}>
        <Fact label={t.field.reproStatus} value={t.reproStatus[animal.reproStatus]} />
        {bredDate && <Fact label={t.field.bredDate} value={format.day(bredDate)} />}
      </Card>
      <Card title={t.detail.facts}>
        <Fact label={t.field.birthDate} value={birthDate ? format.day(birthDate) : t.notRecorded} />
        <Fact label={t.field.fiberColor} value={color(animal.fiberColor) || t.notRecorded} />
        <Fact
          label={t.field.value}
          value={valueAmount === null ? t.notRecorded : format.money(valueAmount, animal.valueCurrency)}
        />
      </Card>
      {notes ? (
        <Card title={t.field.notes}>
          <AppText>{notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
