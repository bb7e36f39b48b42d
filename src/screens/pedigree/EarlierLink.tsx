import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/hooks/useLocale';
import { palette, radius, space } from '@/theme';

/** Eight great-grandparents and their sixteen parents. */
const PLACES = 24;

export function EarlierLink({ known, onPress }: { known: number; onPress(): void }): ReactElement {
  const { pedigree } = useLocale().t;
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <View style={styles.text}>
        <AppText variant="strong" color={palette.onAction}>
          {pedigree.earlier}
        </AppText>
        <AppText variant="small" color={palette.onAction}>
          {pedigree.known(known, PLACES)}
        </AppText>
      </View>
      <Icon name="arrow-down" color={palette.onAction} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.action,
  },
  text: { flex: 1 },
});
