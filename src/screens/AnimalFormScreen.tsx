import type { ReactElement } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { useAnimalForm } from '@/hooks/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { animalLabel } from '@/models/earTag';
import { BREEDS, SEXES } from '@/models/enums';

import { BirthDateField } from './animal-form/BirthDateField';
import { ColorField } from './animal-form/ColorField';
import { ParentField } from './animal-form/ParentField';
import { StandingFields } from './animal-form/StandingFields';
import { TodaysScoreField } from './animal-form/TodaysScoreField';
import type { ScreenProps } from './screenProps';

export function AnimalFormScreen({ navigation, route }: ScreenProps<'AnimalForm'>): ReactElement {
  const { t } = useLocale();
  const isNew = route.params.animalId === undefined;
  const isCria = route.params.damId !== undefined;
  const toast = useToast();
  const form = useAnimalForm(route.params, (animal) => {
    if (isCria) toast(t.mating.criaRegistered(animalLabel(animal)));
    if (isNew && !isCria) navigation.replace('AnimalDetail', { animalId: animal.id });
    else navigation.goBack();
  });
  const { draft, issues, bind } = form;
  // A field that can stop the save is never hidden.
  const showsStanding = !draft.isAncestorOnly || Boolean(issues.leftDate ?? issues.bredDate);

  const dam = form.parent('dam');
  const name = <TextField label={t.field.name} keyboard="name" {...bind('name')} />;
  const breed = (
    <ChoiceField isRequired label={t.field.breed} choices={BREEDS} labelOf={String} {...bind('breed')} />
  );
  const birthWeight = (
    <TextField label={`${t.field.birthWeightKg} (kg)`} keyboard="number" {...bind('birthWeightKg')} />
  );
  const newTitle = isCria ? t.mating.registerCria : t.list.addAnimal;

  // For a newborn, the date and the sire that follows from it must be on the first screen.
  return (
    <FormPage title={isNew ? newTitle : t.form.editAnimal} form={form}>
      {isCria && dam && dam !== 'damaged' && (
        <AppText variant="title">{t.mating.criaOf(animalLabel(dam))}</AppText>
      )}
      <TextField isRequired label={t.field.earTag} keyboard="code" {...bind('earTag')} />
      {!isCria && name}
      <ChoiceField
        isRequired
        label={t.field.sex}
        choices={SEXES}
        labelOf={(sex) => t.sex[sex]}
        {...bind('sex')}
      />
      {!isCria && breed}
      <BirthDateField
        {...bind('birthDate')}
        warning={form.warnings.birthDate}
        onChange={(birthDate) => form.change({ birthDate, category: null })}
      />
      <ParentField role="sire" form={form} />
      {isCria && (
        <>
          {birthWeight}
          {name}
          {breed}
        </>
      )}
      <ParentField role="dam" form={form} />
      <ColorField form={form} />
      {showsStanding && <StandingFields form={form} />}
      {!draft.isAncestorOnly && <TodaysScoreField form={form} />}
      {!isCria && birthWeight}
      <TextField
        label={`${t.field.valueAmount} (${draft.valueCurrency})`}
        keyboard="number"
        {...bind('valueAmount')}
      />
      <TextField label={t.field.notes} keyboard="prose" {...bind('notes')} />
      <CheckboxField label={t.field.isAncestorOnly} hint={t.form.ancestorHint} {...bind('isAncestorOnly')} />
    </FormPage>
  );
}
