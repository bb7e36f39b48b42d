import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action, ActionRow, IconAction } from '@/components/Actions';
import { AnimalGone } from '@/components/AnimalGone';
import { InbreedingCard } from '@/components/InbreedingCard';
import { Page, Scroller } from '@/components/Page';
import { useAnimalDetail } from '@/hooks/useAnimalDetail';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/theme';

import { DeletePrompt } from './animal-detail/DeletePrompt';
import { DetailHeader } from './animal-detail/DetailHeader';
import { FactCards } from './animal-detail/FactCards';
import { FamilyCards } from './animal-detail/FamilyCards';
import { HistoryCards } from './animal-detail/HistoryCards';
import { SheetActions } from './animal-detail/SheetActions';
import type { ScreenProps } from './screenProps';

export function AnimalDetailScreen({ navigation, route }: ScreenProps<'AnimalDetail'>): ReactElement {
  const { t } = useLocale();
  const { animalId } = route.params;
  const detail = useAnimalDetail(animalId);
  const [isDeleting, setDeleting] = useState(false);
  if (!detail) return <AnimalGone onBack={navigation.goBack} />;
  const { animal } = detail;
  const toList = () => navigation.popToTop();

  return (
    <Page
      title={t.detail.title}
      onBack={navigation.goBack}
      headerAction={<IconAction icon="home-outline" label={t.detail.toList} onPress={toList} />}
    >
      <Scroller>
        <DetailHeader animal={animal} />
        <View style={styles.actions}>
          {animal.sex === 'F' && (
            <Action
              look="main"
              icon="gender-male-female"
              label={t.breeding.matingCheck}
              onPress={() => navigation.navigate('MatingCheck', { damId: animalId })}
            />
          )}
          <ActionRow>
            <Action
              icon="pencil-outline"
              label={t.action.edit}
              onPress={() => navigation.navigate('AnimalForm', { animalId })}
            />
            <Action
              icon="family-tree"
              label={t.breeding.pedigree}
              onPress={() => navigation.navigate('Pedigree', { animalId })}
            />
          </ActionRow>
          <SheetActions animal={animal} />
        </View>
        <InbreedingCard
          title={t.breeding.inbreeding}
          inbreeding={detail.inbreeding}
          completeness={detail.completeness}
        />
        <FamilyCards
          detail={detail}
          onOpen={(relativeId) => navigation.push('AnimalDetail', { animalId: relativeId })}
        />
        <FactCards animal={animal} />
        <HistoryCards
          animalId={animalId}
          onOpen={(form, recordId) => navigation.navigate(form, { animalId, recordId })}
        />
        <Action
          look="risky"
          icon="delete-outline"
          label={t.action.delete}
          onPress={() => setDeleting(true)}
        />
      </Scroller>
      {isDeleting && <DeletePrompt detail={detail} onDeleted={toList} onClose={() => setDeleting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
