import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Menu';
import { Tappable } from '@/components/ui/Tappable';
import { useAnimalPdf } from '@/hooks/animal-detail/useAnimalPdf';
import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';
import { palette, space } from '@/theme';

function Tool({ icon, label, onPress, disabled }: MenuItem & { disabled?: boolean }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.tool}>
      <Icon name={icon} color={palette.action} />
      <AppText variant="label" color={palette.action}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function Toolbar({
  animal,
  onEdit,
  onPedigree,
}: {
  animal: Animal;
  onEdit(): void;
  onPedigree(): void;
}): ReactElement {
  const { t } = useLocale();
  const { isBusy, exportPdf, print } = useAnimalPdf(animal);
  return (
    <View style={styles.bar}>
      <Tool icon="pencil-outline" label={t.action.edit} onPress={onEdit} />
      <Tool icon="family-tree" label={t.pedigree.title} onPress={onPedigree} />
      <Tool icon="share-variant-outline" label={t.detail.exportPdf} onPress={exportPdf} disabled={isBusy} />
      <Tool icon="printer-outline" label={t.detail.print} onPress={print} disabled={isBusy} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    rowGap: space.sm,
    marginVertical: -space.xs,
  },
  tool: { flexGrow: 1, alignItems: 'center' },
});
