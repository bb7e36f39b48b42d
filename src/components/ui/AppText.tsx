import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, textStyles } from '@/theme';

import { keepWhole } from './keepWhole';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export function AppText({ variant = 'body', color, style, children, ...props }: Props): ReactElement {
  const shade = color ?? (variant === 'small' ? palette.secondaryText : palette.text);
  return (
    <Text {...props} style={[styles.text, styles[variant], { color: shade }, style]}>
      {typeof children === 'string' ? keepWhole(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ ...textStyles, text: { flexShrink: 1, maxWidth: '100%' } });
