import { useState, type ReactElement } from 'react';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { ActionChooser } from '@/components/group/ActionChooser';
import { Button, IconButton } from '@/components/ui/Button';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useAnimalDetail } from '@/hooks/animal-detail/useAnimalDetail';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { animalLabel, shownTag } from '@/models/earTag';
import type { GroupAction } from '@/models/enums';
import { actionsForOne } from '@/models/group/suitability';

import { AnimalActions, canHaveFleece } from './animal-detail/AnimalActions';
import { ConditionCard } from './animal-detail/ConditionCard';
import { DamCard } from './animal-detail/DamCard';
import { DeleteAnimalDialog } from './animal-detail/DeleteAnimalDialog';
import { DetailHeader } from './animal-detail/DetailHeader';
import { FactCards } from './animal-detail/FactCards';
import { FamilyCards } from './animal-detail/FamilyCards';
import { FiberCard } from './animal-detail/FiberCard';
import { OwnInbreeding } from './animal-detail/OwnInbreeding';
import { SireCard } from './animal-detail/SireCard';
import { Toolbar } from './animal-detail/Toolbar';
import { TreatmentCard } from './animal-detail/TreatmentCard';
import type { ScreenProps } from './screenProps';

export function AnimalDetailScreen({ navigation, route }: ScreenProps<'AnimalDetail'>): ReactElement {
  const { t } = useLocale();
  const { animalId } = route.params;
  const detail = useAnimalDetail(animalId);
  const [isDeleting, setDeleting] = useState(false);
  const [offered, setOffered] = useState<GroupAction[] | null>(null);
  if (!detail) return <AnimalGone onBack={navigation.goBack} />;
  const { animal } = detail;
  const toList = () => navigation.popToTop();

  return (
    <Page
      title={shownTag(animal) ?? t.detail.title}
      onBack={navigation.goBack}
      headerRight={<IconButton icon="home-outline" label={t.detail.toList} onPress={toList} />}
      footer={
        canHaveFleece(animal) && (
          <AnimalActions animal={animal} onMore={() => setOffered(actionsForOne(animal, currentDay()))} />
        )
      }
    >
      <PageScrollView>
        <DetailHeader animal={animal} />
        <Toolbar
          animal={animal}
          onEdit={() => navigation.navigate('AnimalForm', { animalId })}
          onPedigree={() => navigation.navigate('Pedigree', { animalId })}
        />
        {animal.sex === 'F' && !animal.isAncestorOnly && (
          <DamCard dam={animal} onCheck={() => navigation.navigate('MatingCheck', { damId: animalId })} />
        )}
        {animal.sex === 'M' && !animal.isAncestorOnly && <SireCard sire={animal} />}
        <FiberCard
          animal={animal}
          onOpen={(recordId) => navigation.navigate('FiberForm', { animalId, recordId })}
        />
        <ConditionCard
          animalId={animalId}
          onOpen={(recordId) => navigation.navigate('ConditionForm', { animalId, recordId })}
        />
        <TreatmentCard
          animalId={animalId}
          onOpen={(recordId) => navigation.navigate('TreatmentForm', { animalId, recordId })}
        />
        <OwnInbreeding animal={animal} />
        <FamilyCards
          detail={detail}
          onOpen={(relativeId) => navigation.push('AnimalDetail', { animalId: relativeId })}
        />
        <FactCards animal={animal} />
        <Button
          variant="danger"
          icon="delete-outline"
          label={t.action.delete}
          onPress={() => setDeleting(true)}
        />
      </PageScrollView>
      {offered && (
        <ActionChooser
          title={animalLabel(animal)}
          animals={[animal]}
          actions={offered}
          onClose={() => setOffered(null)}
          onSaved={() => setOffered(null)}
        />
      )}
      {isDeleting && (
        <DeleteAnimalDialog detail={detail} onDeleted={toList} onClose={() => setDeleting(false)} />
      )}
    </Page>
  );
}
