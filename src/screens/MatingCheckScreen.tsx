import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { Page } from '@/components/ui/Page';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { checkParent } from '@/models/parentRules';
import type { RankedSire } from '@/selectors/sireRanking';

import { SireList } from './mating-check/SireList';
import type { ScreenProps } from './screenProps';

export function MatingCheckScreen({ navigation, route }: ScreenProps<'MatingCheck'>): ReactElement {
  const { t } = useLocale();
  const { damId } = route.params;
  const dam = useHerd().get(damId);
  if (!dam) return <AnimalGone onBack={navigation.goBack} />;

  const wrongSex = checkParent('dam', dam, null);
  if (wrongSex) return <AnimalGone issue={wrongSex} onBack={navigation.goBack} />;

  function showResult({ animal }: RankedSire): void {
    Keyboard.dismiss();
    navigation.navigate('MatingResult', { damId, sireId: animal.id });
  }

  return (
    <Page title={t.breeding.matingCheck} onBack={navigation.goBack}>
      <SireList dam={dam} onChoose={showResult} />
    </Page>
  );
}
