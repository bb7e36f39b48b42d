import type { ReactElement } from 'react';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { AnimalLink } from '@/components/animal/AnimalLink';
import { DamNotice } from '@/components/animal/DamNotice';
import { InbreedingCard } from '@/components/animal/InbreedingCard';
import { RiskNotice } from '@/components/animal/RiskNotice';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useLocale } from '@/hooks/useLocale';
import { usePairing } from '@/hooks/usePairing';
import { animalLabel } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';

import { UnfitSireNote } from './mating-check/UnfitSireNote';
import type { ScreenProps } from './screenProps';

export function MatingResultScreen({ navigation, route }: ScreenProps<'MatingResult'>): ReactElement {
  const { t, format } = useLocale();
  const pairing = usePairing(route.params.damId, route.params.sireId);
  if ('code' in pairing) return <AnimalGone issue={pairing} onBack={navigation.goBack} />;
  const { inbreeding, commonAncestors, dam, sire } = pairing;

  const open = (animalId: string) => navigation.push('AnimalDetail', { animalId });

  return (
    <Page
      title={t.breeding.matingCheck}
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button label={t.breeding.anotherSire} onPress={navigation.goBack} />
          <Button
            variant="primary"
            label={t.mating.record}
            onPress={() => navigation.navigate('MatingForm', route.params)}
          />
        </ButtonRow>
      }
    >
      <PageScrollView>
        <RiskNotice inbreeding={inbreeding} />
        <DamNotice dam={dam} />
        <InbreedingCard
          title={t.breeding.offspringInbreeding}
          inbreeding={inbreeding}
          completeness={pairing.completeness}
        />
        <Card title={t.detail.parents}>
          {PARENT_ROLES.map((role) => (
            <AnimalLink key={role} caption={t.field[role]} animal={pairing[role]} onOpen={open} />
          ))}
          <UnfitSireNote sire={sire} />
        </Card>
        <Card title={t.breeding.commonAncestors}>
          <AppText variant="small">
            {commonAncestors.length > 0 ? t.breeding.sharesKey : t.breeding.noCommonAncestors}
          </AppText>
          {commonAncestors.map(({ animal, share }) => (
            <LinkRow key={animal.id} onPress={() => open(animal.id)}>
              <Fact label={animalLabel(animal)} value={format.percent(share)} />
            </LinkRow>
          ))}
        </Card>
      </PageScrollView>
    </Page>
  );
}
