import { useState, type ReactElement } from 'react';

import { DamNotice } from '@/components/animal/DamNotice';
import { InbreedingCard } from '@/components/animal/InbreedingCard';
import { CheckboxField } from '@/components/form/CheckboxField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { DayOrMonthField } from '@/components/form/DayOrMonthField';
import { Field } from '@/components/form/Field';
import { PendingPage } from '@/components/form/PendingPage';
import { PickerBox } from '@/components/form/PickerBox';
import { RecordFormPage } from '@/components/form/RecordFormPage';
import { Button } from '@/components/ui/Button';
import { useMatingForm, useMatingStart, type MatingStart } from '@/hooks/breeding/useMatingForm';
import { useOffspringFigures } from '@/hooks/mating-check/useOffspringFigures';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { MATING_RESULTS, type ParentRole } from '@/models/enums';
import type { Animal } from '@/models/types';

import { PairWarnings } from './mating-check/PairWarnings';
import { SirePicker } from './mating-check/SirePicker';
import type { ScreenProps } from './screenProps';

function PairFigure({ dam, sire }: Record<ParentRole, Animal>): ReactElement {
  const { t } = useLocale();
  return (
    <InbreedingCard title={t.breeding.offspringInbreeding} figures={useOffspringFigures(sire.id, dam.id)} />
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

  function chooseUnknown(): void {
    setPicking(false);
    form.change({ sireId: null, isSireUnknown: true });
  }

  return (
    <RecordFormPage title={title} animal={dam} form={form}>
      {!stored && <DamNotice dam={dam} />}
      <Field
        isRequired
        label={t.mating.sire}
        issue={form.issues.sireId}
        hint={start.hasLastUsedSire && draft.sireId === start.sireId ? t.form.lastUsedSire : undefined}
      >
        <PickerBox
          label={t.mating.sire}
          icon="gender-male"
          value={sire ? animalLabel(sire) : draft.isSireUnknown ? t.unknown : null}
          placeholder={t.mating.chooseSire}
          onOpen={() => setPicking(true)}
        />
      </Field>
      {sire && sire.id !== stored?.sireId && <PairWarnings dam={dam} sire={sire} />}
      <DateField
        isRequired
        label={t.field.bredDate}
        hint={form.hasLastUsedDate ? t.form.lastUsedDate : undefined}
        {...form.bind('date')}
      />
      <CheckboxField label={t.mating.staysLonger} {...form.bind('isRange')} />
      {draft.isRange && (
        <DateField isRequired allowsFuture label={t.field.lastDate} {...form.bind('lastDate')} />
      )}
      {stored && (
        <ChoiceField
          label={t.field.result}
          choices={MATING_RESULTS}
          labelOf={(result) => (result === 'born' ? t.mating.bornUnregistered : t.matingFate[result])}
          value={draft.result}
          onChange={(result) =>
            form.change({ result, resultDate: result === stored.result ? stored.resultDate : currentDay() })
          }
        />
      )}
      {draft.result !== 'unchecked' && (
        <DayOrMonthField key={draft.result} label={t.field.resultDate} {...form.bind('resultDate')} />
      )}
      {sire && <PairFigure dam={dam} sire={sire} />}
      {isPicking && (
        <SirePicker
          dam={dam}
          onPick={({ animal }) => form.change({ sireId: animal.id })}
          onClose={() => setPicking(false)}
          footer={<Button label={t.mating.unknownSire} onPress={chooseUnknown} />}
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
    const below = navigation.getState().routes.slice(0, -1).reverse();
    navigation.pop(1 + (sireId ? below.findIndex(({ name }) => name === 'MatingCheck') + 1 : 0));
  };
  return <MatingFields title={title} start={start} onDone={leave} />;
}
