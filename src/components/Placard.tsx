import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { palette, size, space } from '@/theme';

import { Words } from './Words';

interface Props {
  title: string;
  text?: string;
  hasPicture?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show. */
export function Placard({ title, text, hasPicture, children }: Props): ReactElement {
  return (
    <View style={styles.placard}>
      {hasPicture && (
        <Image source={require('../../assets/splash.png')} alt="" aria-hidden style={styles.picture} />
      )}
      <Words kind="heading" role="heading" aria-level={2} style={styles.centered}>
        {title}
      </Words>
      {text && (
        <Words color={palette.secondaryText} style={styles.centered}>
          {text}
        </Words>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  placard: { gap: space.md, paddingTop: space.xl },
  picture: { width: size.picture, height: size.picture, alignSelf: 'center' },
  centered: { textAlign: 'center' },
  actions: { gap: space.md, paddingTop: space.sm },
});
