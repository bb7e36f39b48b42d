import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DamNotice } from '@/components/animal/DamNotice';
import { SearchableList } from '@/components/animal/SearchableList';
import { AppText } from '@/components/ui/AppText';
import { ListHeading } from '@/components/ui/ListHeading';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import type { RankedSire } from '@/selectors/sireRanking';
import { space } from '@/theme';

import { SireRow } from './SireRow';

/** The herd's males for one dam, in their groups. */
export function SireList({
  dam,
  sires,
  onChoose,
}: {
  dam: Animal;
  sires: readonly RankedSire[];
  onChoose(sireId: string): void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <SearchableList
      entries={sires}
      emptyText={t.form.noCandidates.sire}
      header={
        <View style={styles.header}>
          <DamNotice dam={dam} />
          <AppText>{t.breeding.chooseSire(animalLabel(dam))}</AppText>
        </View>
      }
      renderEntry={(sire, previous) => (
        <>
          {sire.group !== previous?.group && (
            <ListHeading
              text={t.breeding.group[sire.group]}
              isWarning={sire.group === 'tooClose' || sire.group === 'unfit'}
            />
          )}
          <SireRow sire={sire} onPress={onChoose} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
