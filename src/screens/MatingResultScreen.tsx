import type { ReactElement } from 'react';

import { Action } from '@/components/Actions';
import { AnimalGone } from '@/components/AnimalGone';
import { Card, Fact } from '@/components/Card';
import { InbreedingCard } from '@/components/InbreedingCard';
import { AnimalLink, LinkRow } from '@/components/LinkRow';
import { Notice } from '@/components/Notice';
import { Page, Scroller } from '@/components/Page';
import { PillRow } from '@/components/Pill';
import { Words } from '@/components/Words';
import { useLocale } from '@/hooks/useLocale';
import { useMating } from '@/hooks/useMatingCheck';
import { animalLabel } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';
import { matingRisk, WARNING_LEVEL } from '@/models/pedigree/risk';

import { UnfitPill } from './mating-check/UnfitPill';
import type { ScreenProps } from './screenProps';

export function MatingResultScreen({ navigation, route }: ScreenProps<'MatingResult'>): ReactElement {
  const { t, format } = useLocale();
  const mating = useMating(route.params.damId, route.params.sireId);
  if (!mating) return <AnimalGone onBack={navigation.goBack} />;
  const { inbreeding, commonAncestors, unfitness } = mating;
  const risk = matingRisk(inbreeding);
  const open = (animalId: string) => navigation.push('AnimalDetail', { animalId });

  return (
    <Page
      title={t.breeding.matingCheck}
      onBack={navigation.goBack}
      footer={<Action label={t.breeding.anotherSire} onPress={navigation.goBack} />}
    >
      <Scroller>
        {risk !== 'none' && (
          <Notice
            tone={risk === 'warning' ? 'error' : 'caution'}
            text={t.breeding.risk[risk](format.percent(WARNING_LEVEL))}
          />
        )}
        <InbreedingCard
          title={t.breeding.offspringInbreeding}
          inbreeding={inbreeding}
          completeness={mating.completeness}
        />
        <Card title={t.detail.parents}>
          {PARENT_ROLES.map((role) => (
            <AnimalLink key={role} caption={t.field[role]} animal={mating[role]} onOpen={open} />
          ))}
          {unfitness && (
            <PillRow>
              <Words>{t.breeding.unfitSire}</Words>
              <UnfitPill unfitness={unfitness} />
            </PillRow>
          )}
        </Card>
        <Card title={t.breeding.commonAncestors}>
          <Words kind="small">
            {commonAncestors.length > 0 ? t.breeding.sharesKey : t.breeding.noCommonAncestors}
          </Words>
          {commonAncestors.map(({ animal, share }) => (
            <LinkRow key={animal.id} onPress={() => open(animal.id)}>
              <Fact label={animalLabel(animal)} value={format.percent(share)} />
            </LinkRow>
          ))}
        </Card>
      </Scroller>
    </Page>
  );
}
