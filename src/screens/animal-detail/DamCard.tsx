import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { ResultButtons } from '@/components/animal/ResultButtons';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useHerd } from '@/hooks/useBook';
import { useDamMatings } from '@/hooks/useDamMatings';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { describeDue, describeMating } from '@/i18n/matingNotes';
import { isOnFarm } from '@/models/animalRules';
import { openMatings } from '@/models/breeding/matings';
import { planOfDam } from '@/models/breeding/plannedSire';
import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { isLongOverdue } from '@/selectors/breedingWork';
import { usableSire } from '@/selectors/savedPlan';

import { MatingHistory } from './MatingHistory';

interface Props {
  dam: Animal;
  /** Without an id, opens the form for a new mating. */
  onOpenMating(matingId?: string): void;
  onRegisterCria(): void;
  onCheck(): void;
}

/** What is happening to a female now, what can be done next, and her matings. */
export function DamCard({ dam, onOpenMating, onRegisterCria, onCheck }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const herd = useHerd();
  const today = currentDay();
  const { records: matings = [], failure } = useDamMatings(dam);
  const planned = herd.get(planOfDam(dam.id, useRecords('plannedSires', dam.id).records)?.sireId ?? null);
  const open = isOnFarm(dam) ? openMatings(matings).reverse() : [];
  const isBreeding = isOnFarm(dam) && categoryOn(dam, today) !== 'Cria';
  const pregnancy = open.find(({ result }) => result === 'pregnant');
  const registerCria = (
    <Button
      variant={pregnancy ? 'primary' : 'secondary'}
      label={t.mating.registerCria}
      onPress={onRegisterCria}
    />
  );

  return (
    <Card title={t.detail.reproduction}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      <Fact label={t.field.reproStatus} value={t.reproStatus[dam.reproStatus]} />
      {planned && isOnFarm(dam) && <Fact label={t.mating.plannedSire} value={animalLabel(planned)} />}
      {planned && isOnFarm(dam) && !usableSire(herd, planned.id, today) && (
        <Notice tone="caution" text={t.plan.stale.sireGone} />
      )}
      {open.map((mating) => (
        <Fragment key={mating.id}>
          <View>
            <AppText>{describeMating(mating, herd, locale)}</AppText>
            <AppText variant="strong">{describeDue(mating, today, locale)}</AppText>
          </View>
          {isLongOverdue(mating, today) && <Notice tone="caution" text={t.mating.whatHappened} />}
          {mating === pregnancy && registerCria}
          <ResultButtons
            dam={dam}
            mating={mating}
            results={mating.result === 'pregnant' ? ['aborted', 'empty'] : ['pregnant', 'empty']}
          />
        </Fragment>
      ))}
      <ButtonRow>
        {isBreeding && (
          <Button
            variant={open.length === 0 ? 'primary' : 'secondary'}
            label={t.mating.record}
            onPress={() => onOpenMating()}
          />
        )}
        <Button label={t.breeding.matingCheck} onPress={onCheck} />
        {isBreeding && !pregnancy && registerCria}
      </ButtonRow>
      <MatingHistory matings={matings} mate="sire" onOpen={({ id }) => onOpenMating(id)} />
    </Card>
  );
}
