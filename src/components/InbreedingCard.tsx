import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { describeCompleteness } from '@/i18n/pedigreeNotes';
import type { Completeness } from '@/models/pedigree/completeness';
import { figuresDiffer, type Inbreeding } from '@/models/pedigree/risk';

import { Card } from './Card';
import { PillRow } from './Pill';
import { Words } from './Words';

interface Props {
  title: string;
  inbreeding: Inbreeding;
  completeness: Completeness;
}

export function InbreedingCard({ title, inbreeding, completeness }: Props): ReactElement {
  const { t, format } = useLocale();
  return (
    <Card title={title}>
      <View>
        <PillRow>
          <Words kind="figure">{format.percent(inbreeding.sixGenerations)}</Words>
          <Words kind="small">{t.breeding.sixGenerations}</Words>
        </PillRow>
        {figuresDiffer(inbreeding) && (
          <Words kind="strong">{t.breeding.allGenerations(format.percent(inbreeding.allGenerations))}</Words>
        )}
      </View>
      <Words>{describeCompleteness(completeness, t)}</Words>
    </Card>
  );
}
