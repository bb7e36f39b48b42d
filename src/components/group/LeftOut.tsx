import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { firstNames } from '@/i18n/phrases';
import { animalLabel } from '@/models/earTag';
import type { GroupDoubt, Screening } from '@/models/group/suitability';
import type { Animal } from '@/models/types';
import { palette, radius, space } from '@/theme';

import { CheckboxField } from '../form/CheckboxField';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { useRevealed } from '../ui/reveal';

function Names({ animals }: { animals: readonly Animal[] }): ReactElement {
  const { group } = useLocale().t;
  const [showsAll, setShowsAll] = useState(false);
  const names = animals.map(animalLabel);
  const [all, first] = [names.join(', '), firstNames(names)];
  return (
    <>
      <AppText variant="small" color={palette.onCaution}>
        {showsAll ? all : first}
      </AppText>
      {!showsAll && first !== all && <TextButton label={group.nameAll} onPress={() => setShowsAll(true)} />}
    </>
  );
}

interface Props {
  screening: Screening;
  insistsOn: readonly GroupDoubt[];
  onInsist(doubts: GroupDoubt[]): void;
  /** It scrolls into view whenever this changes. */
  news: number;
}

/** Names the animals that an action leaves out, by reason. Those under a doubt can be taken in. */
export function LeftOut({
  screening: { doubted, unsuited },
  insistsOn,
  onInsist,
  news,
}: Props): ReactElement | null {
  const { group } = useLocale().t;
  const frame = useRevealed(news);
  if (doubted.length + unsuited.length === 0) return null;
  const reason = (label: string, animals: readonly Animal[]) => (
    <>
      <AppText variant="strong" color={palette.onCaution}>{`${label}: ${animals.length}`}</AppText>
      <Names animals={animals} />
    </>
  );
  return (
    <View ref={frame} collapsable={false} testID="left-out" style={styles.frame}>
      {doubted.map(([doubt, animals]) => (
        <View key={doubt}>
          {reason(group.doubt[doubt], animals)}
          <CheckboxField
            label={group.includeAnyway}
            spokenLabel={`${group.includeAnyway}: ${group.doubt[doubt]}`}
            value={insistsOn.includes(doubt)}
            onChange={(isOn) =>
              onInsist(isOn ? [...insistsOn, doubt] : insistsOn.filter((other) => other !== doubt))
            }
          />
        </View>
      ))}
      {unsuited.map(([why, animals]) => (
        <View key={why}>{reason(group.unsuited[why], animals)}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, padding: space.md, borderRadius: radius.field, backgroundColor: palette.caution },
});
