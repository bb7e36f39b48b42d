import type { ReactElement } from 'react';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { AnimalLink } from '@/components/animal/AnimalLink';
import { DamNotice } from '@/components/animal/DamNotice';
import { InbreedingCard } from '@/components/animal/InbreedingCard';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useOffspringFigures } from '@/hooks/mating-check/useOffspringFigures';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';
import { unfitnessOf } from '@/models/fitness';
import { matingRisk } from '@/models/pedigree/risk';
import { pairingOf } from '@/selectors/pairing';

import { ExpectedCria } from './mating-check/ExpectedCria';
import { PairWarnings } from './mating-check/PairWarnings';
import type { ScreenProps } from './screenProps';

export function MatingResultScreen({ navigation, route }: ScreenProps<'MatingResult'>): ReactElement {
  const { t, format } = useLocale();
  const herd = useHerd();
  const { damId, sireId } = route.params;
  const pairing = pairingOf(herd, damId, sireId);
  const figures = useOffspringFigures(sireId, damId);
  if ('code' in pairing) return <AnimalGone issue={pairing} onBack={navigation.goBack} />;
  const { dam, sire } = pairing;
  const commonAncestors = figures && herd.pedigree.commonAncestors(damId, sireId);
  const isAdvised =
    !unfitnessOf(sire, currentDay()) &&
    sire.breed === dam.breed &&
    !(figures && matingRisk(figures.inbreeding) === 'warning');

  const open = (animalId: string) => navigation.push('AnimalDetail', { animalId });

  return (
    <Page
      title={t.breeding.matingCheck}
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button
            variant={isAdvised ? 'secondary' : 'primary'}
            label={t.breeding.anotherSire}
            onPress={navigation.goBack}
          />
          <Button
            variant={isAdvised ? 'primary' : 'secondary'}
            label={t.mating.record}
            onPress={() => navigation.navigate('MatingForm', route.params)}
          />
        </ButtonRow>
      }
    >
      <PageScrollView>
        <PairWarnings dam={dam} sire={sire} />
        <DamNotice dam={dam} />
        <InbreedingCard title={t.breeding.offspringInbreeding} figures={figures} />
        <ExpectedCria dam={dam} sire={sire} />
        <Card title={t.detail.parents}>
          {PARENT_ROLES.map((role) => (
            <AnimalLink key={role} caption={t.field[role]} animal={pairing[role]} onOpen={open} />
          ))}
        </Card>
        {commonAncestors && (
          <Card title={t.breeding.commonAncestors}>
            <AppText variant="small">
              {commonAncestors.length > 0 ? t.breeding.sharesKey : t.breeding.noCommonAncestors}
            </AppText>
            {commonAncestors.map(({ id, share }) => (
              <LinkRow key={id} onPress={() => open(id)}>
                <Fact label={animalLabel(herd.get(id)!)} value={format.percent(share)} />
              </LinkRow>
            ))}
          </Card>
        )}
      </PageScrollView>
    </Page>
  );
}
