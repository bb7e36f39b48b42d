import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, textStyles } from '@/theme';

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  color?: string;
}

export function Words({ kind = 'body', color, style, ...props }: Props): ReactElement {
  const shade = color ?? (kind === 'small' ? palette.secondaryText : palette.text);
  return <Text {...props} style={[styles.text, styles[kind], { color: shade }, style]} />;
}

const styles = StyleSheet.create({ ...textStyles, text: { flexShrink: 1, maxWidth: '100%' } });
