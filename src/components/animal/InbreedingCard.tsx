import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { describeCompleteness } from '@/i18n/pedigreeNotes';
import type { Completeness } from '@/models/pedigree/completeness';
import { figuresDiffer, type Inbreeding } from '@/models/pedigree/risk';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { WrapRow } from '../ui/WrapRow';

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
        <WrapRow>
          <AppText variant="figure">{format.percent(inbreeding.sixGenerations)}</AppText>
          <AppText variant="small">{t.breeding.sixGenerations}</AppText>
        </WrapRow>
        {figuresDiffer(inbreeding) && (
          <AppText variant="strong">
            {t.breeding.allGenerations(format.percent(inbreeding.allGenerations))}
          </AppText>
        )}
      </View>
      <AppText>{describeCompleteness(completeness, t)}</AppText>
    </Card>
  );
}
