import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { DayOrMonthField } from '@/components/form/DayOrMonthField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useCriaForm } from '@/hooks/breeding/useCriaForm';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { animalLabel } from '@/models/earTag';
import { BIRTH_OUTCOMES } from '@/models/enums';
import type { Animal } from '@/models/types';
import { size, space } from '@/theme';

import { ColorPicker } from './animal-form/ColorPicker';
import { ParentField } from './animal-form/ParentField';
import { SexField } from './animal-form/SexField';
import type { ScreenProps } from './screenProps';

function CriaFields({ dam, onDone }: { dam: Animal; onDone(): void }): ReactElement {
  const { t } = useLocale();
  const toast = useToast();
  const form = useCriaForm(dam, (cria) => {
    toast(cria ? t.mating.criaRegistered(animalLabel(cria)) : t.mating.stillbirthRecorded(animalLabel(dam)));
    onDone();
  });
  const { bind, draft } = form;
  const isAnimal = draft.outcome !== 'stillborn';

  return (
    <FormPage title={t.mating.registerCria} form={form}>
      <View style={styles.fields}>
        <AppText variant="title">{t.mating.criaOf(animalLabel(dam))}</AppText>
        <ChoiceField
          label={t.mating.howItWent}
          choices={BIRTH_OUTCOMES}
          labelOf={(outcome) => t.mating.outcome[outcome]}
          {...bind('outcome')}
        />
        {isAnimal && (
          <>
            <TextField
              isRequired
              label={t.field.earTag}
              keyboard="code"
              beside={<Chip role="button" label={t.mating.noTagYet} onPress={form.fillProvisionalTag} />}
              {...bind('earTag')}
            />
            <SexField {...bind('sex')} />
          </>
        )}
        <DayOrMonthField
          isRequired
          label={t.field.birthDate}
          hint={form.hasLastUsedDate ? t.form.lastUsedDate : undefined}
          {...bind('birthDate')}
        />
        {draft.outcome === 'died' && (
          <DateField label={t.mating.deathDate} {...bind('leftDate')} value={form.deathDate} />
        )}
        {isAnimal && (
          <>
            <ParentField
              role="sire"
              parentage={form.parentage}
              breed={dam.breed}
              issue={form.issues.sireId ?? form.issues.damId}
            />
            <View style={styles.pair}>
              <View style={styles.half}>
                <ColorPicker {...bind('fiberColor')} />
              </View>
              <View style={styles.half}>
                <TextField
                  label={`${t.field.birthWeightKg} (kg)`}
                  keyboard="number"
                  {...bind('birthWeightKg')}
                />
              </View>
            </View>
          </>
        )}
      </View>
    </FormPage>
  );
}

/** Short enough to be seen whole on a small phone. The rest is in the animal's own form. */
export function CriaFormScreen({ navigation, route }: ScreenProps<'CriaForm'>): ReactElement {
  const dam = useHerd().get(route.params.damId);
  return dam ? (
    <CriaFields dam={dam} onDone={navigation.goBack} />
  ) : (
    <AnimalGone onBack={navigation.goBack} />
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, marginBottom: -space.xl },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  half: { flexGrow: 1, flexBasis: size.halfField },
});
