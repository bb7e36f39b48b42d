import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Working } from '@/components/ui/Working';
import { WrapRow } from '@/components/ui/WrapRow';
import type { OffspringFigures } from '@/hooks/mating-check/useOffspringFigures';
import { useLocale } from '@/hooks/useLocale';
import { describeCompleteness } from '@/i18n/pedigreeNotes';
import { figuresDiffer } from '@/models/pedigree/risk';

/** `figures` are undefined while they are being worked out. */
export function InbreedingCard({
  title,
  figures,
}: {
  title: string;
  figures: OffspringFigures | undefined;
}): ReactElement {
  const { t, format } = useLocale();
  if (!figures)
    return (
      <Card title={title}>
        <Working label={t.breeding.workingOut} />
      </Card>
    );
  const { inbreeding, completeness } = figures;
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
