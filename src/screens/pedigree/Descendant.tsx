import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { palette, radius, space } from '@/theme';

/** Heads a chart with the animal whose ancestors it shows. */
export function Descendant({ animal, relation }: { animal: Animal; relation?: string }): ReactElement {
  return (
    <View accessible role="heading" aria-level={2} style={styles.band}>
      {relation && <AppText variant="small">{relation}</AppText>}
      <AppText variant="title" numberOfLines={2}>
        {animalLabel(animal)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.hero,
  },
});
