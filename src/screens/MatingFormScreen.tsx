import { useState, type ReactElement } from 'react';

import { DamNotice } from '@/components/animal/DamNotice';
import { InbreedingCard } from '@/components/animal/InbreedingCard';
import { RiskNotice } from '@/components/animal/RiskNotice';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { PendingPage } from '@/components/form/PendingPage';
import { PickerBox } from '@/components/form/PickerBox';
import { RecordFormPage } from '@/components/form/RecordFormPage';
import { Notice } from '@/components/ui/Notice';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { useMatingForm, useMatingStart, type MatingStart } from '@/hooks/useMatingForm';
import { useOffspringFigures } from '@/hooks/useOffspringFigures';
import { useToast } from '@/hooks/useToast';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { MATING_RESULTS, type MatingResult, type ParentRole } from '@/models/enums';
import type { Animal } from '@/models/types';

import { SirePicker } from './mating-check/SirePicker';
import { UnfitSireNote } from './mating-check/UnfitSireNote';
import type { ScreenProps } from './screenProps';

const RESULTS = MATING_RESULTS.filter((result) => result !== 'born');

function PairPreview({ dam, sire }: Record<ParentRole, Animal>): ReactElement {
  const { t } = useLocale();
  const figures = useOffspringFigures(sire.id, dam.id);
  return (
    <>
      {figures && <RiskNotice inbreeding={figures.inbreeding} />}
      {sire.breed !== dam.breed && <Notice tone="caution" text={t.mating.otherBreed} />}
      <InbreedingCard title={t.breeding.offspringInbreeding} figures={figures} />
    </>
  );
}

function MatingFields({
  title,
  start,
  onDone,
}: {
  title: string;
  start: MatingStart;
  onDone(): void;
}): ReactElement {
  const { t } = useLocale();
  const { dam, stored } = start;
  const form = useMatingForm(start, onDone);
  const { draft } = form;
  const sire = useHerd().get(draft.sireId);
  const [isPicking, setPicking] = useState(false);

  return (
    <RecordFormPage title={title} animal={dam} form={form}>
      {!stored && <DamNotice dam={dam} />}
      <Field isRequired label={t.mating.sire} issue={form.issues.sireId}>
        <PickerBox
          label={t.mating.sire}
          icon="gender-male"
          value={sire ? animalLabel(sire) : null}
          placeholder={t.mating.chooseSire}
          onOpen={() => setPicking(true)}
        />
        {sire && !stored && <UnfitSireNote sire={sire} />}
        {stored?.criaId && draft.sireId !== stored.sireId && (
          <Notice tone="caution" text={t.mating.changesCriaSire} />
        )}
      </Field>
      <DateField isRequired label={t.field.bredDate} {...form.bind('date')} />
      {stored && stored.result !== 'born' && (
        <ChoiceField<MatingResult>
          label={t.field.result}
          choices={RESULTS}
          labelOf={(result) => t.matingResult[result]}
          value={draft.result}
          onChange={(result) =>
            form.change({ result, resultDate: result === stored.result ? stored.resultDate : currentDay() })
          }
        />
      )}
      {stored && !stored.criaId && draft.result !== 'unchecked' && (
        <DateField
          key={draft.result}
          isRequired={draft.result === 'born'}
          label={t.field.resultDate}
          {...form.bind('resultDate')}
        />
      )}
      {sire && <PairPreview dam={dam} sire={sire} />}
      {isPicking && (
        <SirePicker
          dam={dam}
          onPick={({ animal }) => form.change({ sireId: animal.id })}
          onClose={() => setPicking(false)}
        />
      )}
    </RecordFormPage>
  );
}

export function MatingFormScreen({ navigation, route }: ScreenProps<'MatingForm'>): ReactElement {
  const { mating } = useLocale().t;
  const toast = useToast();
  const { matingId, sireId } = route.params;
  const title = matingId ? mating.edit : mating.record;
  const start = useMatingStart(route.params);
  if (start === 'loading' || 'cause' in start) return <PendingPage title={title} state={start} />;

  const leave = () => {
    if (!matingId) toast(mating.recorded(animalLabel(start.dam)));
    // From a mating check, its list and result have done their job too.
    navigation.pop(sireId ? 3 : 1);
  };
  return <MatingFields title={title} start={start} onDone={leave} />;
}
