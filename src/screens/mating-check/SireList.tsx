import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DamNotice } from '@/components/animal/DamNotice';
import { SearchableList } from '@/components/animal/SearchableList';
import { AppText } from '@/components/ui/AppText';
import { ListHeading } from '@/components/ui/ListHeading';
import { PageScrollView } from '@/components/ui/Page';
import { Working } from '@/components/ui/Working';
import { useSireRanking } from '@/hooks/mating-check/useSireRanking';
import { usePassedOn } from '@/hooks/report/usePassedOn';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import type { RankedSire } from '@/selectors/sireRanking';
import { space } from '@/theme';

import { SireRow } from './SireRow';

interface Props {
  dam: Animal;
  /** Without it, every male is listed. */
  among?: ReadonlySet<string>;
  onChoose(sire: RankedSire): void;
}

/** The herd's males for one dam, in their groups. */
export function SireList({ dam, among, onChoose }: Props): ReactElement {
  const { t } = useLocale();
  const ranked = useSireRanking(dam);
  const { records: passedOn } = usePassedOn();
  if (!ranked)
    return (
      <PageScrollView>
        <Working label={t.breeding.workingOut} />
      </PageScrollView>
    );
  const sires = among ? ranked.filter(({ animal }) => among.has(animal.id)) : ranked;
  return (
    <SearchableList
      entries={sires}
      emptyText={t.form.noCandidates.sire}
      header={() => (
        <View style={styles.header}>
          <DamNotice dam={dam} />
          <AppText>{t.breeding.chooseSire(animalLabel(dam))}</AppText>
        </View>
      )}
      renderEntry={(sire, previous) => (
        <>
          {sire.group !== previous?.group && (
            <ListHeading
              text={t.breeding.group[sire.group]}
              isWarning={sire.group === 'tooClose' || sire.group === 'unfit'}
            />
          )}
          <SireRow sire={sire} passedOn={passedOn} onPress={() => onChoose(sire)} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
