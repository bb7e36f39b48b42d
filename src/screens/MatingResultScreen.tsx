import type { ReactElement } from 'react';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { AnimalLink } from '@/components/animal/AnimalLink';
import { DamNotice } from '@/components/animal/DamNotice';
import { InbreedingCard } from '@/components/animal/InbreedingCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { WrapRow } from '@/components/ui/WrapRow';
import { useLocale } from '@/hooks/useLocale';
import { usePairing } from '@/hooks/usePairing';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';
import { unfitnessOf } from '@/models/fitness';
import { matingRisk, WARNING_LEVEL } from '@/models/pedigree/risk';

import { UnfitBadge } from './mating-check/UnfitBadge';
import type { ScreenProps } from './screenProps';

export function MatingResultScreen({ navigation, route }: ScreenProps<'MatingResult'>): ReactElement {
  const { t, format } = useLocale();
  const pairing = usePairing(route.params.damId, route.params.sireId);
  if ('code' in pairing) return <AnimalGone issue={pairing} onBack={navigation.goBack} />;
  const { inbreeding, commonAncestors, dam, sire } = pairing;
  const unfitness = unfitnessOf(sire, currentDay());
  const risk = matingRisk(inbreeding);
  const open = (animalId: string) => navigation.push('AnimalDetail', { animalId });

  return (
    <Page
      title={t.breeding.matingCheck}
      onBack={navigation.goBack}
      footer={<Button label={t.breeding.anotherSire} onPress={navigation.goBack} />}
    >
      <PageScrollView>
        {risk !== 'none' && (
          <Notice
            tone={risk === 'warning' ? 'error' : 'caution'}
            text={t.breeding.risk[risk](format.percent(WARNING_LEVEL))}
          />
        )}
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
          {unfitness && (
            <WrapRow>
              <AppText>{t.breeding.unfitSire}</AppText>
              <UnfitBadge unfitness={unfitness} />
            </WrapRow>
          )}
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
