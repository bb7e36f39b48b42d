import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { palette, size, space } from '@/theme';

import { AppText } from './AppText';

interface Props {
  title: string;
  text?: string;
  hasPicture?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show. */
export function EmptyState({ title, text, hasPicture, children }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      {hasPicture && (
        <Image source={require('../../../assets/splash.png')} alt="" aria-hidden style={styles.picture} />
      )}
      <AppText variant="heading" role="heading" aria-level={2} style={styles.centered}>
        {title}
      </AppText>
      {text && (
        <AppText color={palette.secondaryText} style={styles.centered}>
          {text}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.md, paddingTop: space.xl },
  picture: { width: size.picture, height: size.picture, alignSelf: 'center' },
  centered: { textAlign: 'center' },
  actions: { gap: space.md, paddingTop: space.sm },
});
