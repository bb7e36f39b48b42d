import type { ReactElement } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useAnimalForm } from '@/hooks/animal-form/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { BREEDS, PARENT_ROLES } from '@/models/enums';
import { PARENT_FIELD } from '@/models/parentRules';

import { BirthDateField } from './animal-form/BirthDateField';
import { ColorField } from './animal-form/ColorField';
import { FormerTagsField } from './animal-form/FormerTagsField';
import { ParentField } from './animal-form/ParentField';
import { SexField } from './animal-form/SexField';
import { STANDING_FIELDS, StandingFields } from './animal-form/StandingFields';
import { TodaysScoreField } from './animal-form/TodaysScoreField';
import type { ScreenProps } from './screenProps';

export function AnimalFormScreen({ navigation, route }: ScreenProps<'AnimalForm'>): ReactElement {
  const { t } = useLocale();
  const isNew = route.params.animalId === undefined;
  const form = useAnimalForm(route.params.animalId, (animalId) =>
    isNew ? navigation.replace('AnimalDetail', { animalId }) : navigation.goBack(),
  );
  const { draft, issues, bind } = form;
  // A field that can stop the save is never hidden.
  const showsStanding = !draft.isAncestorOnly || STANDING_FIELDS.some((field) => issues[field]);

  return (
    <FormPage title={isNew ? t.list.addAnimal : t.form.editAnimal} form={form}>
      <TextField
        isRequired={!form.draft.isAncestorOnly}
        label={t.field.earTag}
        hint={form.draft.isAncestorOnly ? t.form.tagFromName : undefined}
        keyboard="code"
        {...bind('earTag')}
      />
      <FormerTagsField form={form} />
      <TextField label={t.field.name} keyboard="name" {...bind('name')} />
      <SexField {...bind('sex')} />
      <ChoiceField isRequired label={t.field.breed} choices={BREEDS} labelOf={String} {...bind('breed')} />
      <BirthDateField {...bind('birthDate')} />
      {PARENT_ROLES.map((role) => (
        <ParentField
          key={role}
          role={role}
          parentage={form.parentage}
          breed={draft.breed}
          issue={issues[PARENT_FIELD[role]]}
        />
      ))}
      <ColorField form={form} />
      {showsStanding && <StandingFields form={form} />}
      {!draft.isAncestorOnly && <TodaysScoreField form={form} />}
      <TextField label={`${t.field.birthWeightKg} (kg)`} keyboard="number" {...bind('birthWeightKg')} />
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
