import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { SearchableList } from '@/components/animal/SearchableList';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { useLocale } from '@/hooks/useLocale';
import { useSireRanking } from '@/hooks/useMatingCheck';
import { animalLabel } from '@/models/earTag';
import { palette, space } from '@/theme';

import { SireRow } from './mating-check/SireRow';
import type { ScreenProps } from './screenProps';

export function MatingCheckScreen({ navigation, route }: ScreenProps<'MatingCheck'>): ReactElement {
  const { t } = useLocale();
  const { damId } = route.params;
  const ranking = useSireRanking(damId);
  if (!ranking) return <AnimalGone onBack={navigation.goBack} />;

  function showResult(sireId: string): void {
    Keyboard.dismiss();
    navigation.navigate('MatingResult', { damId, sireId });
  }

  return (
    <Page title={t.breeding.matingCheck} onBack={navigation.goBack}>
      <SearchableList
        entries={ranking.sires}
        emptyText={t.form.noCandidates.sire}
        header={<AppText>{t.breeding.chooseSire(animalLabel(ranking.dam))}</AppText>}
        renderEntry={(sire, previous) => (
          <>
            {sire.group !== previous?.group && (
              <AppText
                variant="strong"
                role="heading"
                aria-level={2}
                color={palette.action}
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

const styles = StyleSheet.create({ group: { paddingTop: space.md, paddingBottom: space.sm } });
