import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Sex } from '@/models/enums';
import { palette, radius, size } from '@/theme';

import { Icon } from '../ui/Icon';

export function SexAvatar({ sex }: { sex: Sex }): ReactElement {
  const { t } = useLocale();
  const backgroundColor = sex === 'F' ? palette.action : palette.onCaution;
  return (
    <View role="img" aria-label={t.sex[sex]} style={[styles.avatar, { backgroundColor }]}>
      <Icon
        name={sex === 'F' ? 'gender-female' : 'gender-male'}

        color={palette.onAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
