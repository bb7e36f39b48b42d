import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, space } from '@/theme';

import { AppText } from './AppText';

export function ListHeading({ text, isWarning }: { text: string; isWarning?: boolean }): ReactElement {
  return (
    <AppText
      variant="strong"
      role="heading"
      aria-level={2}
      color={isWarning ? palette.onErrorGround : palette.action}
      style={styles.heading}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md, paddingBottom: space.sm } });
