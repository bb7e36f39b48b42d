import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { ReportLine } from '@/documents/report/reportLines';
import type { Animal } from '@/models/types';
import { palette, size, space } from '@/theme';

interface Props extends Omit<ReportLine, 'animals'> {
  icon?: IconName;
  /** Without it, there is nothing behind the number. */
  onPress?(): void;
}

export function NumberRow({
  label,
  value,
  note,
  partOf,
  icon = 'chevron-right',
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText>{label}</AppText>
          <AppText variant="strong" style={styles.value}>
            {value}
          </AppText>
        </View>
        {note && <AppText variant="small">{note}</AppText>}
      </View>
      <View style={styles.icon}>{onPress && <Icon name={icon} color={palette.action} />}</View>
    </>
  );
  const style = [styles.row, partOf !== undefined && styles.part];
  return onPress ? (
    <Tappable testID="number-row" onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View testID="number-row" style={style}>
      {content}
    </View>
  );
}

export type OpenAnimals = (label: string, animals: readonly Animal[]) => void;

export function NumberRows({
  lines,
  onOpen,
}: {
  lines: readonly ReportLine[];
  onOpen: OpenAnimals;
}): ReactElement {
  return (
    <View>
      {lines.map(({ animals, ...line }, index) => (
        <NumberRow
          key={index}
          {...line}
          onPress={
            animals.length > 0
              ? () => onOpen([line.partOf, line.label].filter(Boolean).join(' · '), animals)
              : undefined
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  part: { marginLeft: space.lg },
  text: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  value: { flexGrow: 1, textAlign: 'right' },
  icon: { minWidth: size.icon },
});
