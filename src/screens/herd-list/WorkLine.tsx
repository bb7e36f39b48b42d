import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useWorkCounts } from '@/hooks/herd-list/useWorkCounts';
import { useLocale } from '@/hooks/useLocale';
import { WORK_PARTS } from '@/models/breeding/workPlaces';
import { palette, radius, space } from '@/theme';

import type { ScreenProps } from '../screenProps';

function Entry({
  label,
  spokenLabel = label,
  onPress,
  children,
}: {
  label: string;
  spokenLabel?: string;
  onPress(): void;
  children: ReactNode;
}): ReactElement {
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.entry}>
      {children}
      <AppText variant="label" color={palette.action}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Leads to the day's work, for the flock that the list shows. */
export const WorkLine = memo(function WorkLine({
  flock,
  isShown,
}: {
  flock: string | null;
  isShown: boolean;
}): ReactElement | null {
  const { mating, shearing } = useLocale().t;
  const navigation = useNavigation<ScreenProps<'HerdList'>['navigation']>();
  const counts = useWorkCounts(flock);
  if (!isShown) return null;
  return (
    <View style={styles.line}>
      {WORK_PARTS.map((part) => (
        <Entry
          key={part}
          label={mating.part[part]}
          spokenLabel={counts && `${counts[part]} ${mating.part[part]}`}
          onPress={() => navigation.navigate('Breeding', { part, flock })}
        >
          <AppText variant="title">{counts?.[part] ?? '…'}</AppText>
        </Entry>
      ))}
      <Entry label={shearing.title} onPress={() => navigation.navigate('Shearing', { flock })}>
        <Icon name="content-cut" />
      </Entry>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.field, backgroundColor: palette.hero },
  entry: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
});
