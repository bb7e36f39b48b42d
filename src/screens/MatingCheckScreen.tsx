import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { DamNotice } from '@/components/animal/DamNotice';
import { SearchableList } from '@/components/animal/SearchableList';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { useLocale } from '@/hooks/useLocale';
import { useSireRanking } from '@/hooks/useSireRanking';
import { animalLabel } from '@/models/earTag';
import { checkParent } from '@/models/parentRules';
import { palette, space } from '@/theme';

import { SireRow } from './mating-check/SireRow';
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
      <SearchableList
        entries={ranking.sires}
        emptyText={t.form.noCandidates.sire}
        header={
          <View style={styles.header}>
            <DamNotice dam={ranking.dam} />
            <AppText>{t.breeding.chooseSire(animalLabel(ranking.dam))}</AppText>
          </View>
        }
        renderEntry={(sire, previous) => (
          <>
            {sire.group !== previous?.group && (
              <AppText
                variant="strong"
                role="heading"
                aria-level={2}
                color={
                  sire.group === 'fit' || sire.group === 'otherBreed' ? palette.action : palette.onErrorGround
                }
                style={styles.group}
              >
                {t.breeding.group[sire.group]}
              </AppText>
            )}
            <SireRow sire={sire} onPress={showResult} />
          </>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  group: { paddingTop: space.md, paddingBottom: space.sm },
});
