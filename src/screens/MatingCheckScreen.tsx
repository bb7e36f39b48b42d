import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { Page } from '@/components/ui/Page';
import { useLocale } from '@/hooks/useLocale';
import { useSireRanking } from '@/hooks/useSireRanking';
import { checkParent } from '@/models/parentRules';

import { SireList } from './mating-check/SireList';
import type { ScreenProps } from './screenProps';

export function MatingCheckScreen({ navigation, route }: ScreenProps<'MatingCheck'>): ReactElement {
  const { t } = useLocale();
  const { damId } = route.params;
  const ranking = useSireRanking(damId);
  if (!ranking) return <AnimalGone onBack={navigation.goBack} />;

  const wrongSex = checkParent('dam', ranking.dam, null);
  if (wrongSex) return <AnimalGone issue={wrongSex} onBack={navigation.goBack} />;

  function showResult(sireId: string): void {
    Keyboard.dismiss();
    navigation.navigate('MatingResult', { damId, sireId });
  }

  return (
    <Page title={t.breeding.matingCheck} onBack={navigation.goBack}>
      <SireList {...ranking} onChoose={showResult} />
    </Page>
  );
}
